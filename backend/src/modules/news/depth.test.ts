import { newsRoutes } from '@citylife/contract/newsRoutes';
import { notificationRoutes } from '@citylife/contract/notifications';
import { HOUR, toIso } from '@citylife/contract/time';
import { describe, expect, it } from 'vitest';
import { postNews } from '../../testing/news';
import { startTestTown, testPhoto } from '../../testing/testTown';

const inboxOf = async (user) => (await user.call(notificationRoutes.list)).items;

describe('an official’s announcement', () => {
  it('is pinned in, and told to, only its neighbourhoods, until it ends', async () => {
    const town = await startTestTown();
    const official = await town.official(['fatih', 'gazi']);
    const [inGazi, elsewhere] = [
      await town.resident({ neighbourhoodId: 'gazi' }),
      await town.resident({ neighbourhoodId: 'zafer' }),
    ];
    const phone = await town.listen(inGazi, 'news:gazi');
    const notice = {
      topic: 'water',
      neighbourhoodIds: ['gazi'],
      endsAt: toIso(town.clock.now + 2 * HOUR),
    };
    const { id } = await postNews(official, { kind: 'announcement', notice });
    const feed = (neighbourhoodId, q?) =>
      town.guest.call(newsRoutes.list, { query: { neighbourhoodId, q } });

    expect(await feed('gazi')).toMatchObject({
      items: [],
      pinned: [{ id, author: { officialTitle: 'Fatih Muhtarlığı' } }],
    });
    expect(await feed('zafer')).toMatchObject({ items: [], pinned: [] });
    expect([
      (await feed('gazi', 'haber')).items.length,
      (await feed('zafer', 'haber')).items.length,
    ]).toEqual([1, 0]);
    expect(await phone.received('notification:new')).toMatchObject([
      { heading: { en: 'Water cut' }, link: `/news/${id}` },
    ]);
    expect(await inboxOf(elsewhere)).toEqual([]);

    await town.pass(2 * HOUR);
    await town.pass(0);
    expect(await feed('gazi')).toMatchObject({ items: [{ id }], pinned: [] });
    expect(await phone.received('news:update')).toHaveLength(1);
  });

  it('is refused from a resident, for another neighbourhood, or with an end that has passed', async () => {
    const town = await startTestTown();
    const [official, resident] = [await town.official(), await town.resident()];
    const announce = (user, notice) =>
      postNews(user, { kind: 'announcement', notice: { topic: 'road', ...notice } });
    await expect(announce(resident, {})).rejects.toMatchObject({ status: 403 });
    await expect(announce(official, { neighbourhoodIds: ['gazi'] })).rejects.toMatchObject({
      status: 403,
    });
    await expect(announce(official, { endsAt: toIso(town.clock.now - 1) })).rejects.toMatchObject({
      field: 'notice.endsAt',
    });
    expect((await postNews(resident, { kind: 'announcement' })).pinnedUntil).toBeUndefined();
  });
});

describe('press', () => {
  it('leads for three hours when breaking, and notifies all who have not turned that off', async () => {
    const town = await startTestTown();
    const [editor, reader, muted] = [
      await town.editor(),
      await town.resident(),
      await town.resident(),
    ];
    await muted.call(notificationRoutes.mute, { body: { mutedTopics: ['breaking'] } });
    const { id } = await postNews(editor, { kind: 'press', neighbourhoodId: null, breaking: true });
    expect(await town.guest.call(newsRoutes.list)).toMatchObject({
      breaking: [{ id }],
      items: [{ id }],
    });
    const [{ seq }] = await inboxOf(reader);
    expect([await inboxOf(muted), await inboxOf(editor)]).toEqual([[], []]);
    expect((await reader.call(notificationRoutes.summary)).unread).toBe(1);
    expect((await reader.call(notificationRoutes.markRead, { body: { upTo: seq } })).unread).toBe(
      0,
    );
    await town.pass(3 * HOUR);
    expect(await town.guest.call(newsRoutes.list)).toMatchObject({ breaking: [], items: [{ id }] });
  });

  it('is corrected in the open, and an erased version is gone from inboxes too', async () => {
    const town = await startTestTown();
    const [editor, reader] = [await town.editor(), await town.resident()];
    const params = {
      id: (await postNews(editor, { kind: 'press', title: 'Yanlış isim', breaking: true })).id,
    };
    await editor.call(newsRoutes.edit, { params, body: { title: 'Doğru isim' } });
    const history = async () => (await town.guest.call(newsRoutes.history, { params })).items;
    const [version] = await history();
    expect(version.title).toBe('Yanlış isim');
    await editor.call(newsRoutes.eraseVersion, { params: { ...params, versionId: version.id } });
    expect(await history()).toEqual([]);
    expect(await inboxOf(reader)).toMatchObject([{ body: 'Doğru isim' }]);

    await editor.call(newsRoutes.edit, { params, body: { body: 'Ek' } });
    await editor.call(newsRoutes.remove, { params });
    expect(await town.db.query.selectFrom('newsVersions').selectAll().execute()).toEqual([]);
    expect(await inboxOf(reader)).toEqual([]);
  });
});

describe('a citizen’s post', () => {
  it('is rewritten only by its author, and keeps no history', async () => {
    const town = await startTestTown();
    const [author, stranger, editor] = [
      await town.resident(),
      await town.resident(),
      await town.editor(),
    ];
    const params = { id: (await postNews(author)).id };
    const edit = (user) => user.call(newsRoutes.edit, { params, body: { body: 'Yeni metin' } });
    for (const user of [stranger, editor])
      await expect(edit(user)).rejects.toMatchObject({ status: 403 });
    await expect(stranger.call(newsRoutes.remove, { params })).rejects.toMatchObject({
      status: 403,
    });
    expect(await edit(author)).toMatchObject({
      excerpt: 'Yeni metin',
      editedAt: expect.any(String),
    });
    expect((await town.guest.call(newsRoutes.history, { params })).items).toEqual([]);
  });

  it('as a report, takes one “me too” each, and tells its backers when it is fixed', async () => {
    const town = await startTestTown();
    const [author, backer] = [await town.resident(), await town.resident()];
    const [official, distant] = [await town.official(), await town.official(['gazi'])];
    const params = { id: (await postNews(author, { problemCategory: 'road' })).id };
    const open = async (category) =>
      (
        await town.guest.call(newsRoutes.openProblems, {
          query: { category, neighbourhoodId: 'fatih' },
        })
      ).items;

    await Promise.all([1, 2, 3].map(() => backer.call(newsRoutes.meToo, { params })));
    await expect(author.call(newsRoutes.meToo, { params })).rejects.toMatchObject({
      code: 'own_report',
    });
    expect([await open('road'), await open('park')]).toMatchObject([
      [{ problem: { meTooCount: 1 } }],
      [],
    ]);

    const resolve = (user) =>
      user.call(newsRoutes.setStatus, {
        params,
        body: { status: 'resolved', note: 'Asfalt döküldü' },
      });
    for (const user of [backer, distant])
      await expect(resolve(user)).rejects.toMatchObject({ status: 403 });
    expect((await resolve(official)).timeline).toMatchObject([
      { status: 'resolved', note: 'Asfalt döküldü', by: { id: official.id } },
    ]);
    expect(await open('road')).toEqual([]);
    for (const user of [author, backer])
      expect(await inboxOf(user)).toMatchObject([{ topic: 'problem_status' }]);
  });
});

describe('sharing', () => {
  const title = '<script>alert("$&")</script> ]]> & más';

  it('puts an item in its page’s HTML and Open Graph tags, as text', async () => {
    const town = await startTestTown();
    const author = await town.resident();
    const { key } = await author.upload(await testPhoto());
    const { id } = await postNews(author, { title, body: '"><img src=x>', photoKeys: [key] });
    const html = await (await fetch(`${town.origin}/news/${id}`)).text();
    const escaped = '&lt;script&gt;alert(&quot;$&amp;&quot;)&lt;/script&gt; ]]&gt; &amp; más';
    expect(html).toContain(`<meta property="og:title" content="${escaped}">`);
    expect(html).toContain(`<h1>${escaped}</h1>`);
    expect(html).toContain(`<meta property="og:image" content="${town.origin}/api/media/${key}">`);
    expect(html).not.toMatch(/<script>alert|<img src=x/);

    await author.call(newsRoutes.remove, { params: { id } });
    const gone = await fetch(`${town.origin}/news/${id}`);
    expect([gone.status, await gone.text()]).toEqual([
      404,
      expect.stringContaining('No longer available'),
    ]);
  });

  it('syndicates press and official announcements only, as text', async () => {
    const town = await startTestTown();
    const [editor, official] = [await town.editor(), await town.official()];
    await postNews(editor, { kind: 'press', title, body: title, source: { name: 'A & B <i>' } });
    await postNews(official, {
      kind: 'announcement',
      title: 'Resmî duyuru',
      notice: { topic: 'event' },
    });
    await postNews(editor, { kind: 'announcement', title: 'Kayıp kedi' });
    const atom = await (await fetch(`${town.origin}/feed.atom`)).text();
    expect(atom.match(/<entry>/g)).toHaveLength(2);
    expect(atom).toContain(
      '<title type="html"><![CDATA[&lt;script&gt;alert(&quot;$&amp;&quot;)&lt;/script&gt; ]]&gt; &amp; más]]></title>',
    );
    expect(atom).toContain('<name>A &amp; B &lt;i&gt;</name>');
    expect(atom).not.toMatch(/<script|Kayıp kedi/);
  });

  it('serves the files that let the installed app claim its links', async () => {
    const town = await startTestTown({
      env: { IOS_APP_ID: 'TEAM.app', ANDROID_PACKAGE: 'tr.app', ANDROID_CERT_SHA256: 'AA:BB' },
    });
    const read = async (name) => (await fetch(`${town.origin}/.well-known/${name}`)).json();
    expect((await read('apple-app-site-association')).applinks.details).toMatchObject([
      { appIDs: ['TEAM.app'], components: [{ '/': '/news/*' }, { '/': '/listing/*' }] },
    ]);
    expect(await read('assetlinks.json')).toMatchObject([
      { target: { package_name: 'tr.app', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });
});
