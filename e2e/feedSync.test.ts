// The phone's feed logic against the real server, with the network's order in the test's hands.
import type { NewsFilter } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { totalVotes } from '@citylife/contract/polls';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { postNews } from '../backend/src/testing/news';
import { startTestTown } from '../backend/src/testing/testTown';
import { createFeedSync } from '../frontend/app/features/news/feedSync';
import { emptyNews, newsActions, newsSlice, timelineKey } from '../frontend/app/reducers/news';
import { recentNews, viewOfFeed } from '../frontend/app/reducers/newsViews';

const ACTION_FOR = {
  'news:new': newsActions.cardHeard,
  'news:update': newsActions.cardHeard,
  'news:removed': newsActions.removalHeard,
  'poll:update': newsActions.pollHeard,
};

async function startTown() {
  const town = await startTestTown({ env: { RATE_LIMITS: 'off' } });
  const author = await town.editor();
  return { town, author, post: (more?) => postNews(author, more) };
}

/** Gives a function that takes the events sent since its last call, as actions. */
async function recordEvents(town) {
  const { socket, received } = await town.listen(town.guest, 'news:all');
  const events = [];
  socket.onAny((name, payload) => events.push(ACTION_FOR[name](payload)));
  return async () => (await received('news:new')) && events.splice(0);
}

function createPhone(client, filter: NewsFilter, reader = null) {
  let news = emptyNews;
  const dispatch = (action) => (news = newsSlice.reducer(news, action));
  const network = { isSlow: false, inFlight: [], answered: Promise.resolve() };
  async function call(route, input) {
    // Small pages, so that a few items reach the edges of paging.
    const request = client.call(
      route,
      route === newsRoutes.list ? { query: { limit: 4, ...input.query } } : input,
    );
    network.answered = request;
    const answer = await request;
    if (network.isSlow) await new Promise((arrive) => network.inFlight.push(arrive));
    return answer;
  }
  const sync = createFeedSync({ call, dispatch, getNews: () => news });
  const view = () => viewOfFeed(news, filter, reader);
  return {
    sync,
    network,
    dispatch,
    view,
    card: (id) => news.cards[id],
    restart: () => (news = recentNews(news)),
    tapPill: () => dispatch(newsActions.newItemsShown(filter)),
    async scrollToEnd() {
      while (news.timelines[timelineKey(filter)].nextCursor) await sync.loadMore(filter);
    },
  };
}

async function serverList(client, filter) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(newsRoutes.list, { query: { ...filter, cursor, limit: 50 } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

it('closes the gap when an item arrives before the catch-up answer', async () => {
  const { town, post } = await startTown();
  const takeEvents = await recordEvents(town);
  const ids = [];
  const postSome = async (count) => {
    while (count-- > 0) ids.unshift((await post()).id);
  };
  await postSome(10);
  const phone = createPhone(town.guest, {});
  await phone.sync.loadFirst({});
  await phone.scrollToEnd();
  await postSome(5);
  phone.dispatch((await takeEvents()).at(-1));
  await phone.sync.catchUp();
  expect(phone.view()).toMatchObject({ waiting: ids.slice(0, 5), listed: ids.slice(5) });
  phone.tapPill();
  expect(phone.view()).toMatchObject({ waiting: [], listed: ids });
});

it('wakes to 45 new items, an edit and a deletion', async () => {
  const { town, author, post } = await startTown();
  const [edited, deleted] = [await post(), await post()];
  const phone = createPhone(town.guest, {});
  await phone.sync.loadFirst({});
  const ids = [edited.id];
  for (let count = 0; count < 45; count++) ids.unshift((await post()).id);
  await author.call(newsRoutes.edit, { params: { id: edited.id }, body: { title: 'Düzeltildi' } });
  await author.call(newsRoutes.remove, { params: { id: deleted.id } });
  await phone.sync.catchUp();
  expect(phone.view().waiting).toHaveLength(45);
  phone.tapPill();
  expect(phone.view().listed).toEqual(ids);
  expect(phone.card(edited.id).title).toBe('Düzeltildi');
});

it('keeps a total of 5 when a total of 4 arrives after it, and an edit that arrives after both', async () => {
  const { town, author, post } = await startTown();
  const params = { id: (await post({ poll: { options: ['A', 'B'], closesInDays: 1 } })).id };
  const phone = createPhone(town.guest, {});
  await phone.sync.loadFirst({});
  const edited = await author.call(newsRoutes.edit, { params, body: { body: 'Ek bilgi' } });
  const updates = [];
  for (let votes = 0; votes < 5; votes++) {
    const { poll } = await (
      await town.resident()
    ).call(newsRoutes.vote, { params, body: { optionId: '1' } });
    updates.unshift(newsActions.pollHeard({ ...params, ...poll }));
  }
  [...updates, newsActions.cardHeard(edited)].forEach(phone.dispatch);
  expect([totalVotes(phone.card(params.id).poll), phone.card(params.id).excerpt]).toEqual([
    5,
    'Ek bilgi',
  ]);
});

it('always ends equal to the server, whatever is lost, late or out of order', async () => {
  const { town, author, post } = await startTown();
  const { setVisibility } = town.modules
    .flatMap((module) => module.reportable ?? [])
    .find(({ targetType }) => targetType === 'news');
  const names = [
    'post',
    'post',
    'post',
    'edit',
    'remove',
    'hide',
    'hear',
    'hear',
    'disconnect',
    'catchUp',
    'more',
    'reload',
    'arrive',
    'arrive',
    'pill',
    'restart',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(1000)), {
    minLength: 20,
    maxLength: 60,
  });
  const filters = fc.constantFrom(
    {},
    { neighbourhoodId: 'fatih' },
    { kind: 'press' },
    { kind: 'press', neighbourhoodId: 'gazi' },
  );

  const property = fc.asyncProperty(filters, steps, async (filter, script) => {
    const phone = createPhone(town.guest, filter);
    const takeEvents = await recordEvents(town);
    const [live, undelivered, requests] = [[], [], []];
    const ask = async (request) => {
      requests.push(request);
      await phone.network.answered;
    };
    const takeOne = (list, pick) => list.splice(pick % (list.length || 1), 1);
    const onItem = (act) => (pick) =>
      live.length > 0 && act({ id: live[pick % live.length] }, pick);
    const perform = {
      post: async (pick) =>
        live.push(
          (
            await post({
              kind: pick % 2 ? 'press' : 'citizen',
              neighbourhoodId: pick % 6 === 1 ? null : pick % 3 ? 'fatih' : 'gazi',
            })
          ).id,
        ),
      edit: onItem((params, pick) =>
        author.send(newsRoutes.edit, { params, body: { title: `Başlık ${pick}` } }),
      ),
      hide: onItem(({ id }, pick) =>
        town.db.write((tx) =>
          setVisibility(tx, id, pick % 2 ? { to: 'published' } : { to: 'hidden', reason: 'x' }),
        ),
      ),
      remove: (pick) =>
        Promise.all(
          takeOne(live, pick).map((id) => author.call(newsRoutes.remove, { params: { id } })),
        ),
      hear: (pick) => takeOne(undelivered, pick).forEach(phone.dispatch),
      disconnect: () => undelivered.splice(0),
      catchUp: () => ask(phone.sync.catchUp()),
      more: () => ask(phone.sync.loadMore(filter)),
      reload: () => ask(phone.sync.loadFirst(filter)),
      arrive: (pick) => takeOne(phone.network.inFlight, pick).forEach((arrive) => arrive()),
      pill: phone.tapPill,
      restart: () => requests.length === 0 && phone.restart(),
    };

    await phone.sync.loadFirst(filter);
    phone.network.isSlow = true;
    for (const [name, pick] of script) {
      await perform[name](pick);
      undelivered.push(...(await takeEvents()));
    }
    phone.network.isSlow = false;
    phone.network.inFlight.forEach((arrive) => arrive());
    await Promise.all(requests);
    await phone.sync.catchUp();
    await phone.scrollToEnd();
    undelivered.reverse().forEach(phone.dispatch);
    phone.tapPill();

    expect(phone.view().listed.map(phone.card)).toEqual(await serverList(town.guest, filter));
    // A few stay behind, so that later runs start with pages to scroll.
    for (const id of live.slice(1)) await author.call(newsRoutes.remove, { params: { id } });
  });
  await fc.assert(property, { seed: 20270106, numRuns: 60, endOnFailure: true });
}, 240_000);
