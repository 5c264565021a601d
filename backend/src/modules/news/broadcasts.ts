import { audienceOf, itemRoom, newsRoom, type NewsCard } from '@citylife/contract/news';
import type { Platform, Tx } from '../../platform';
import { listNeighbourhoods } from '../town';

// One emit to thousands of sockets takes tens of milliseconds, so counts go out at most this often.
const COUNTS_EVERY_MS = 400;

async function roomsOf(tx: Tx, card: NewsCard) {
  const places = audienceOf(card) ?? (await listNeighbourhoods(tx)).map(({ id }) => id);
  return [newsRoom(), itemRoom(card.id), ...places.map(newsRoom)];
}

/** Tells open screens of a change, once it is committed. */
export function createBroadcasts({ realtime }: Pick<Platform, 'realtime'>) {
  const resting = new Map<string, { latest?: () => void }>();

  /** Sends at once if `key` has been quiet, and otherwise only the latest when its rest ends. */
  function coalesce(key: string, send: () => void) {
    const slot = resting.get(key);
    if (slot) return void (slot.latest = send);
    const rest: { latest?: () => void } = {};
    resting.set(key, rest);
    send();
    setTimeout(() => {
      resting.delete(key);
      if (rest.latest) coalesce(key, rest.latest);
    }, COUNTS_EVERY_MS).unref();
  }

  /** What waits would repeat text that has just been corrected or removed. */
  function dropWaiting(id: string) {
    for (const key of [`card ${id}`, `poll ${id}`]) delete resting.get(key)?.latest;
  }

  return {
    async posted(tx: Tx, card: NewsCard) {
      const rooms = await roomsOf(tx, card);
      tx.afterCommit(() => realtime.emit(rooms, 'news:new', card));
    },

    async edited(tx: Tx, card: NewsCard, before = card) {
      const rooms = [...(await roomsOf(tx, card)), ...(audienceOf(before) ?? []).map(newsRoom)];
      tx.afterCommit(() => {
        dropWaiting(card.id);
        realtime.emit(rooms, 'news:update', card);
      });
    },

    async removed(tx: Tx, card: NewsCard, revision: number) {
      const rooms = await roomsOf(tx, card);
      tx.afterCommit(() => {
        dropWaiting(card.id);
        realtime.emit(rooms, 'news:removed', { id: card.id, revision });
      });
    },

    async counted(tx: Tx, card: NewsCard) {
      if (card.status !== 'published') return;
      const rooms = await roomsOf(tx, card);
      tx.afterCommit(() =>
        coalesce(`card ${card.id}`, () => realtime.emit(rooms, 'news:update', card)),
      );
    },

    async polled(tx: Tx, card: NewsCard) {
      const { id, poll } = card;
      if (!poll) return;
      const rooms = await roomsOf(tx, card);
      tx.afterCommit(() =>
        coalesce(`poll ${id}`, () => realtime.emit(rooms, 'poll:update', { id, ...poll })),
      );
    },
  };
}

export type Broadcasts = ReturnType<typeof createBroadcasts>;
