import { accountRoutes } from '@citylife/contract/accounts';
import { MAX_CHANGES, newsRoutes } from '@citylife/contract/newsRoutes';
import { expect, it } from 'vitest';
import { postNews } from '../../testing/news';
import { startTestTown } from '../../testing/testTown';

const titlesOf = ({ items }) => items.map(({ title }) => title);

it('shows a neighbourhood its own items and the whole town’s press, live and on a fresh load', async () => {
  const town = await startTestTown();
  const [reader, editor, blocked] = [
    await town.resident(),
    await town.editor(),
    await town.editor(),
  ];
  await reader.call(accountRoutes.block, { params: { id: blocked.id } });
  const inFatih = await town.listen(town.guest, 'news:fatih');
  await postNews(editor, { title: 'Citizen in A' });
  await postNews(editor, { title: 'Press in B', kind: 'press', neighbourhoodId: 'gazi' });
  await postNews(editor, { title: 'Press for all', kind: 'press', neighbourhoodId: null });
  await postNews(blocked, { title: 'Blocked press', kind: 'press' });

  const list = async (client, query) => titlesOf(await client.call(newsRoutes.list, { query }));
  const forA = ['Blocked press', 'Press for all', 'Citizen in A'];
  expect(await list(town.guest, { neighbourhoodId: 'fatih' })).toEqual(forA);
  expect(titlesOf({ items: await inFatih.received('news:new') }).reverse()).toEqual(forA);
  expect(await list(reader, { neighbourhoodId: 'fatih', kind: 'press' })).toEqual([
    'Press for all',
  ]);
  expect(await list(town.guest, {})).toHaveLength(4);
});

it('keeps press to editors, and the whole town to press', async () => {
  const town = await startTestTown();
  const [resident, editor] = [await town.resident(), await town.editor()];
  await expect(postNews(resident, { kind: 'press' })).rejects.toMatchObject({ status: 403 });
  await expect(postNews(editor, { neighbourhoodId: null })).rejects.toMatchObject({
    status: 400,
    field: 'neighbourhoodId',
  });
  await expect(postNews(resident, { breaking: true })).rejects.toMatchObject({
    status: 400,
    field: 'breaking',
  });
  await expect(postNews(town.guest)).rejects.toMatchObject({ status: 401 });
});

it('names the field that breaks a limit', async () => {
  const town = await startTestTown();
  const author = await town.resident();
  const poll = { options: ['A', 'B'], closesInDays: 1 };
  for (const [post, field] of [
    [{ title: '  abcd  ' }, 'title'],
    [{ title: 'a'.repeat(121) }, 'title'],
    [{ body: 'a'.repeat(5001) }, 'body'],
    [{ body: 'https://a.example '.repeat(11) }, 'body'],
    [{ photoKeys: [...'abcdefg'] }, 'photoKeys'],
    [{ neighbourhoodId: 'nowhere' }, 'neighbourhoodId'],
    [{ poll: { ...poll, options: ['A'] } }, 'poll.options'],
    [{ poll: { ...poll, options: ['Işık', 'IŞIK'] } }, 'poll.options'],
    [{ poll: { ...poll, closesInDays: 8 } }, 'poll.closesInDays'],
  ]) {
    await expect(postNews(author, post)).rejects.toMatchObject({ status: 400, field });
  }
  await expect(town.guest.call(newsRoutes.list, { query: { cursor: 'x' } })).rejects.toMatchObject({
    field: 'cursor',
  });
  await expect(town.guest.call(newsRoutes.list, { query: { limit: 51 } })).rejects.toMatchObject({
    field: 'limit',
  });
});

it('posts once however often it is retried, and limits real posting', async () => {
  const town = await startTestTown();
  const [author, other] = [await town.resident(), await town.resident()];
  const watcher = await town.listen(town.guest, 'news:all', 'news:fatih');
  const tries = await Promise.all(
    Array.from({ length: 25 }, () => postNews(author, {}, 'one-key')),
  );
  expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  expect(await watcher.received('news:new')).toHaveLength(1);
  expect((await postNews(other, {}, 'one-key')).id).not.toBe(tries[0].id);

  for (let posts = 1; posts < 20; posts++) await postNews(author);
  await expect(postNews(author)).rejects.toMatchObject({ status: 429 });
});

it('pages without gaps or repeats while items come and go', async () => {
  const town = await startTestTown();
  const editor = await town.editor();
  const posted = [];
  for (let index = 0; index < 12; index++) {
    posted.unshift(
      (await postNews(editor, { kind: 'press', neighbourhoodId: index % 3 ? 'fatih' : null })).id,
    );
  }
  const read = [];
  let cursor;
  do {
    const page = await town.guest.call(newsRoutes.list, {
      query: { neighbourhoodId: 'fatih', limit: 5, cursor },
    });
    read.push(...page.items.map(({ id }) => id));
    await postNews(editor);
    await editor.call(newsRoutes.remove, { params: { id: read.at(-1) } });
    cursor = page.nextCursor;
  } while (cursor);
  expect(read).toEqual(posted);
});

it('never serves a stale first page, a body or a phone number', async () => {
  const town = await startTestTown();
  const author = await town.resident();
  const first = async () => (await town.guest.send(newsRoutes.list)).text();
  await first();
  const { id } = await postNews(author, { body: `${'uzun '.repeat(900)}sonuncu` });
  expect(await first()).toContain(id);
  await author.call(accountRoutes.updateMe, { body: { displayName: 'Yeni Ad' } });
  expect(await first()).toContain('Yeni Ad');
  expect(await first()).not.toMatch(new RegExp(`sonuncu|${author.phone.slice(3)}`));
  await author.call(newsRoutes.remove, { params: { id } });
  expect(await first()).not.toContain(id);
});

it('lists what changed since a position, and says when to reload', async () => {
  const town = await startTestTown({ env: { RATE_LIMITS: 'off' } });
  const author = await town.resident();
  const [edited, removed] = [await postNews(author), await postNews(author)];
  const { position: since } = await town.guest.call(newsRoutes.list);
  const changes = (from = since) => town.guest.call(newsRoutes.changes, { query: { since: from } });
  const added = await postNews(author);
  await author.call(newsRoutes.edit, {
    params: { id: edited.id },
    body: { title: 'Düzeltilmiş başlık' },
  });
  await author.call(newsRoutes.remove, { params: { id: removed.id } });
  expect(await changes()).toMatchObject({
    items: [
      { id: added.id },
      { id: edited.id, title: 'Düzeltilmiş başlık', editedAt: expect.any(String) },
    ],
    removed: [{ id: removed.id }],
    reload: false,
  });
  expect((await changes(since + 1000)).reload).toBe(true);
  await Promise.all(Array.from({ length: MAX_CHANGES }, () => postNews(author)));
  expect(await changes()).toMatchObject({ reload: true, items: [] });
});

it('finds words however Turkish is typed, within the feed’s filters, and takes a query as text', async () => {
  const town = await startTestTown();
  const author = await town.resident();
  await postNews(author, { title: 'İNŞAAT başladı', body: 'Kütüphanenin temeli atıldı' });
  const light = await postNews(author, { title: 'IŞIK yanmıyor', neighbourhoodId: 'gazi' });
  const search = async (q, filter?) =>
    titlesOf(await town.guest.call(newsRoutes.list, { query: { q, ...filter } }));
  for (const q of ['inşaat', 'insaat', 'İNŞ', 'kutuphane temel', 'KÜTÜPHANENİN'])
    expect(await search(q)).toEqual(['İNŞAAT başladı']);
  for (const q of ['ışık', 'isik', '"isik*" (']) expect(await search(q)).toEqual(['IŞIK yanmıyor']);
  for (const q of ["' or 1=1 --", 'isik OR insaat', '%', ':* & !', 'NEAR(a b)'])
    expect(await search(q)).toEqual([]);
  expect(await search('isik', { neighbourhoodId: 'fatih' })).toEqual([]);
  expect(await search('isik', { kind: 'press' })).toEqual([]);

  await author.call(newsRoutes.edit, {
    params: { id: light.id },
    body: { title: 'Lamba yanmıyor' },
  });
  expect([await search('isik'), await search('lamba')]).toEqual([[], ['Lamba yanmıyor']]);
  await author.call(newsRoutes.remove, { params: { id: light.id } });
  expect(await search('lamba')).toEqual([]);
});

it('keeps saved items to their reader', async () => {
  const town = await startTestTown();
  const [author, reader] = [await town.resident(), await town.resident()];
  const params = { id: (await postNews(author)).id };
  await reader.call(newsRoutes.save, { params });
  expect((await reader.call(newsRoutes.saved)).items).toMatchObject([
    { ...params, mine: { saved: true } },
  ]);
  expect((await author.call(newsRoutes.saved)).items).toEqual([]);
  await reader.call(newsRoutes.unsave, { params });
  expect((await reader.call(newsRoutes.saved)).items).toEqual([]);
});

it('documents its routes in OpenAPI', async () => {
  const town = await startTestTown();
  const { paths } = await (await fetch(`${town.origin}/api/openapi.json`)).json();
  const { title } =
    paths['/api/news'].post.requestBody.content['application/json'].schema.properties;
  expect(title).toMatchObject({ minLength: 5, maxLength: 120 });
});
