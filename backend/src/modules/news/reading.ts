import type { PageQuery } from '@citylife/contract/fields';
import {
  matchesFilter,
  type NewsCard,
  type NewsDetail,
  type NewsFilter,
  type NewsItem,
  type NewsMarks,
} from '@citylife/contract/news';
import { MAX_CHANGES } from '@citylife/contract/newsRoutes';
import { LRUCache } from 'lru-cache';
import {
  found,
  isEditor,
  RawAnswer,
  seqBelow,
  SharedBytes,
  toPage,
  type Database,
  type Store,
  type Viewer,
} from '../../platform';
import { cardJson, toCard, type CardRow } from './cardRows';
import { listSteps } from './history.repository';
import { findCard, findText } from './items.repository';
import {
  listChangedSince,
  listFeatured,
  listFeed,
  readFeedState,
  searchItems,
  type Slice,
} from './lists.repository';
import { findMarks } from './marks.repository';

/** An answer before any viewer's marks are added: lists of cards, and its other fields. */
interface Cards {
  lists: Record<string, CardRow[]>;
  rest: object;
}

function toJson({ lists, rest }: Cards, marks?: Map<number, NewsMarks>) {
  const itemJson = (row: CardRow) => {
    const mine = marks?.get(row.seq);
    return mine ? `${cardJson(row).slice(0, -1)},"mine":${JSON.stringify(mine)}}` : cardJson(row);
  };
  const fields = Object.entries(lists).map(
    ([name, rows]) => `"${name}":[${rows.map(itemJson).join()}],`,
  );
  return `{${fields.join('')}${JSON.stringify(rest).slice(1)}`;
}

type ReadRows<Row = CardRow> = (slice: Slice) => Promise<Row[]>;

async function readPage<Row extends CardRow>({ cursor, limit }: PageQuery, read: ReadRows<Row>) {
  const rows = await read({ below: seqBelow(cursor), limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => row,
    (row) => row.seq,
  );
}

export async function withMarks(
  store: Store,
  card: NewsCard,
  viewer: Viewer | null,
): Promise<NewsItem> {
  return { ...card, mine: (await findMarks(store, viewer?.id, [card])).get(card.seq) };
}

/** A published item, or a hidden one for its author and editors. */
export async function loadVisibleCard(store: Store, id: string, viewer: Viewer | null) {
  const card = found(await findCard(store, id));
  found(card.status === 'published' || card.authorId === viewer?.id || isEditor(viewer));
  return card;
}

export async function readDetail(
  store: Store,
  id: string,
  viewer: Viewer | null,
): Promise<NewsDetail> {
  const card = await loadVisibleCard(store, id, viewer);
  return {
    ...(await withMarks(store, card, viewer)),
    ...found(await findText(store, card.seq)),
    timeline: card.problem ? await listSteps(store, card.seq) : [],
  };
}

export function createReading(db: Database) {
  // Checked against the database's counters on each request, so never stale, whoever wrote.
  const firstPages = new LRUCache<
    string,
    { version: number; page: Promise<Cards & { bytes: SharedBytes }> }
  >({ max: 200 });

  async function answer(cards: Cards & { bytes?: SharedBytes }, viewer: Viewer | null) {
    const marks = await findMarks(
      db,
      viewer?.id,
      ([] as CardRow[]).concat(...Object.values(cards.lists)),
    );
    return new RawAnswer(
      marks.size === 0 && cards.bytes ? cards.bytes : Buffer.from(toJson(cards, marks)),
    );
  }

  async function readFeed(
    query: PageQuery & NewsFilter,
    viewer: Viewer | null,
    position: number,
  ): Promise<Cards> {
    const { items, nextCursor } = await readPage(query, (slice) =>
      listFeed(db, viewer, query, slice),
    );
    const featured = (query.cursor ? [] : await listFeatured(db, viewer))
      .map((row) => ({ row, card: toCard(row) }))
      .filter(({ card }) => matchesFilter(card, query))
      .sort((a, b) => b.row.seq - a.row.seq);
    const having = (field: keyof NewsCard) =>
      featured.filter(({ card }) => card[field]).map(({ row }) => row);
    return {
      lists: { items, pinned: having('pinnedUntil'), breaking: having('breakingUntil') },
      rest: { nextCursor, position },
    };
  }

  function sharedFirstPage(
    query: PageQuery & NewsFilter,
    { position, version }: { position: number; version: number },
  ) {
    const key = `${query.kind} ${query.neighbourhoodId ?? ''} ${query.limit}`;
    const cached = firstPages.get(key);
    if (cached?.version === version) return cached.page;
    const page = readFeed(query, null, position).then((cards) => ({
      ...cards,
      bytes: new SharedBytes(Buffer.from(toJson(cards))),
    }));
    firstPages.set(key, { version, page });
    page.catch(() => firstPages.delete(key));
    return page;
  }

  return {
    async feed({ q, ...query }: PageQuery & NewsFilter & { q?: string }, viewer: Viewer | null) {
      // Read first: the page then holds at least everything up to this position.
      const state = await readFeedState(db);
      if (q) {
        const { items, nextCursor } = await readPage(query, (slice) =>
          searchItems(db, viewer, q, query, slice),
        );
        const matching = items.filter((row) => !row.isPinned || matchesFilter(toCard(row), query));
        const lists = { items: matching, pinned: [], breaking: [] };
        return answer({ lists, rest: { nextCursor, position: state.position } }, viewer);
      }
      const isShared = !query.cursor && !viewer?.hasBlocks;
      return answer(
        await (isShared ? sharedFirstPage(query, state) : readFeed(query, viewer, state.position)),
        viewer,
      );
    },

    async list(query: PageQuery, viewer: Viewer | null, read: ReadRows) {
      const { items, nextCursor } = await readPage(query, read);
      return answer({ lists: { items }, rest: { nextCursor } }, viewer);
    },

    async changes(since: number, viewer: Viewer | null) {
      const { position } = await readFeedState(db);
      const rows = await listChangedSince(db, viewer, since, MAX_CHANGES + 1);
      // A position from the future means that the server was restored from a backup.
      const reload = rows.length > MAX_CHANGES || since > position;
      const changed = reload ? [] : rows;
      const removed = changed
        .filter(({ status }) => status !== 'published')
        .map(({ id, revision }) => ({ id, revision }));
      const items = changed.filter(({ status }) => status === 'published');
      return answer({ lists: { items }, rest: { removed, position, reload } }, viewer);
    },
  };
}
