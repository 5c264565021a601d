import { newsPath, type NewsCard } from '@citylife/contract/news';
import { townClock } from '@citylife/contract/time';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { Feed } from 'feed';
import type { Store, WebApp } from '../../platform';
import { readTown } from '../town';
import { toCard } from './cardRows';
import { findPublishedCard, findText } from './items.repository';
import { listSyndicated } from './lists.repository';

const ATOM_PATH = '/feed.atom';
const ATOM_ENTRIES = 50;

const publisherOf = ({ source, notice, author }: NewsCard) =>
  source?.name ?? (notice && author.officialTitle) ?? author.displayName;

async function atomFeed(store: Store, origin: string) {
  const entries = (await listSyndicated(store, ATOM_ENTRIES)).map((row) => ({
    card: toCard(row),
    body: row.body,
  }));
  const feed = new Feed({
    id: `${origin}/`,
    link: `${origin}/`,
    title: (await readTown(store)).name,
    language: 'tr',
    generator: 'Local City Life',
    feedLinks: { atom: origin + ATOM_PATH },
  });
  for (const { card, body } of entries) {
    // The library labels titles and content as HTML, so they are escaped to stay text.
    feed.addItem({
      link: origin + newsPath(card.id),
      title: escapeHtml(card.title),
      content: escapeHtml(body).replaceAll('\n', '<br>'),
      author: [{ name: publisherOf(card) }],
      published: new Date(card.createdAt),
      date: new Date(card.editedAt ?? card.createdAt),
    });
  }
  return feed.atom1();
}

/** The feed as the rest of the web sees it: a page for each item, and Atom. */
export function serveSharing(server: FastifyInstance, db: Store, webApp: WebApp) {
  webApp.share(server, newsPath(':id'), async (id) => {
    const card = await findPublishedCard(db, id);
    return (
      card && {
        title: card.title,
        text: (await findText(db, card.seq))?.body ?? '',
        byline: `${publisherOf(card)} · ${townClock(card.createdAt).format('DD.MM.YYYY HH:mm')}`,
        photoKey: card.photoKeys[0],
      }
    );
  });

  server.get(ATOM_PATH, { schema: { hide: true } }, async (request, reply) =>
    reply
      .type('application/atom+xml; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(await atomFeed(db, webApp.originOf(request))),
  );
}
