import { commentRoutes } from '@citylife/contract/comments';
import { mediaRoutes } from '@citylife/contract/media';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { expect } from 'vitest';
import { createClient, type Client, type User } from './client';
import { postNews } from './news';
import { testPhoto } from './testTown';

const PHOTO_EVERY = 4;

/** One post with its photo, comment and vote. What the server acknowledged is never sent again. */
interface Errand {
  title: string;
  photoKeys?: string[];
  id?: string;
  commentId?: string;
  hasVoted?: boolean;
}

async function carryOut(client: Client, errand: Errand) {
  const { title } = errand;
  errand.photoKeys ??= [(await client.upload(await testPhoto(40, 30))).key];
  const post = {
    title,
    photoKeys: errand.photoKeys,
    poll: { options: ['A', 'B'], closesInDays: 1 },
  };
  errand.id ??= (await postNews(client, post, title)).id;
  const params = { id: errand.id };
  const comment = { params, body: { text: title }, idempotencyKey: title };
  errand.commentId ??= (await client.call(commentRoutes.add, comment)).id;
  // A 409 says that an earlier try was counted.
  const { status } = await client.send(newsRoutes.vote, { params, body: { optionId: '1' } });
  if (status !== 200 && status !== 409) throw Object.assign(new Error('A vote failed'), { status });
  errand.hasVoted = true;
}

export async function readWholeFeed(client: Client) {
  let page = await client.call(newsRoutes.list, { query: { limit: 50 } });
  const items = [...page.items];
  while (page.nextCursor) {
    page = await client.call(newsRoutes.list, { query: { limit: 50, cursor: page.nextCursor } });
    items.push(...page.items);
  }
  return items;
}

/** Users who write without a pause and, like the app, retry under the same key after a fault. */
export function createMixedLoad(users: User[]) {
  const workers = users.map(({ token }) => ({ token, errands: [] as Errand[] }));
  const all = () => workers.flatMap(({ errands }) => errands);
  const progress = { done: 0 };

  async function work(origin: string, index: number, goOn: () => boolean) {
    const { token, errands } = workers[index] as (typeof workers)[number];
    const client = createClient(origin, token);
    for (;;) {
      if (errands.at(-1)?.hasVoted !== false) {
        if (!goOn()) return;
        const photoKeys = errands.length % PHOTO_EVERY === 0 ? undefined : [];
        errands.push({ title: `Haber ${index}-${errands.length}`, photoKeys, hasVoted: false });
      }
      await carryOut(client, errands.at(-1) as Errand);
      progress.done += 1;
    }
  }

  /** Writes until `goOn` says no or each user meets a fault, and gives the faults. */
  async function run(origin: string, goOn = () => true) {
    const ends = await Promise.allSettled(workers.map((_, index) => work(origin, index, goOn)));
    return ends.flatMap((end) => (end.status === 'rejected' ? [end.reason as Error] : []));
  }

  return {
    run,
    progress,

    /** Finishes what was cut off, and checks that the server has each write exactly once. */
    async expectIntact(origin: string) {
      expect(await run(origin, () => false)).toEqual([]);
      const guest = createClient(origin);
      const stored = (await readWholeFeed(guest)).map(
        ({ id, title, photoKeys, commentCount, poll }) =>
          `${title} ${id} ${photoKeys.join()} ${commentCount} ${poll?.options[0]?.votes}`,
      );
      const sent = all().map(
        ({ title, id, photoKeys }) => `${title} ${id} ${photoKeys?.join()} 1 1`,
      );
      expect(stored.sort()).toEqual(sent.sort());
      await expectPhotos(guest, all());
    },
  };
}

export async function expectPhotos(client: Client, items: { photoKeys?: string[] }[]) {
  for (const key of items.flatMap(({ photoKeys = [] }) => photoKeys)) {
    const photo = await client.send(mediaRoutes.file, { params: { key } });
    expect([photo.status, (await photo.arrayBuffer()).byteLength > 0]).toEqual([200, true]);
  }
}
