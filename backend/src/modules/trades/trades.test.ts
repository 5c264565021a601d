import { accountRoutes } from '@citylife/contract/accounts';
import { deskRoutes } from '@citylife/contract/desk';
import { notificationRoutes } from '@citylife/contract/notifications';
import { privacyRoutes } from '@citylife/contract/privacy';
import { reviewRoutes } from '@citylife/contract/reviews';
import { DAY } from '@citylife/contract/time';
import { tradeRoutes } from '@citylife/contract/trades';
import { describe, expect, it } from 'vitest';
import { decide, reportByMany } from '../../testing/reports';
import { startTestTown } from '../../testing/testTown';
import { completeJob, createTradeProfile, hire, reviewTradesperson } from '../../testing/trades';

async function townWithElectrician() {
  const town = await startTestTown();
  const [owner, customer, editor] = [
    await town.resident(),
    await town.resident(),
    await town.editor(),
  ];
  const profile = await createTradeProfile(owner);
  const params = { id: profile.id };
  return {
    town,
    owner,
    customer,
    editor,
    profile,
    params,
    seenBy: (user = town.guest) => user.call(tradeRoutes.detail, { params }),
    edit: (body, user = owner) => user.call(tradeRoutes.edit, { params, body }),
    verify: (approved) =>
      editor.call(deskRoutes.verify, {
        params: { ...params, subjectType: 'tradesperson' },
        body: { approved },
      }),
  };
}

/** Every match, read one to a page. */
async function namesFound(user, query = {}) {
  const page = await user.call(tradeRoutes.search, { query: { ...query, limit: 1 } });
  const rest = page.nextCursor ? await namesFound(user, { ...query, cursor: page.nextCursor }) : [];
  return [...page.items.map(({ name }) => name), ...rest];
}

const inbox = async (user) =>
  (await user.call(notificationRoutes.list)).items.map(({ heading }) => heading.en);

const refuses = (call, code) => expect(call).rejects.toMatchObject({ code });

it('filters by trade and neighbourhood, and sorts by rating or completed jobs', async () => {
  const town = await startTestTown();
  const customers = [await town.resident(), await town.resident(), await town.resident()];
  async function add(name, trades, neighbourhoodIds, stars) {
    const owner = await town.resident();
    const profile = await createTradeProfile(owner, { name, trades, neighbourhoodIds });
    for (const [index, given] of stars.entries()) {
      await completeJob(owner, await hire(customers[index], profile));
      await reviewTradesperson(customers[index], profile, given);
    }
  }
  await add('Çok iş', ['plumber'], ['fatih', 'carsi'], [3, 4, 4]);
  await add('İki beş', ['painter', 'plumber'], [], [5, 5]);
  await add('Bir beş', ['painter'], ['carsi'], [5]);
  await add('Yeni', ['locksmith'], ['sanayi'], []);
  await add('En yeni', ['locksmith'], ['sanayi'], []);

  const found = (query) => namesFound(town.guest, query);
  expect(await found({})).toEqual(['İki beş', 'Bir beş', 'Çok iş', 'En yeni', 'Yeni']);
  expect(await found({ sort: 'completedJobs' })).toEqual([
    'Çok iş',
    'İki beş',
    'Bir beş',
    'En yeni',
    'Yeni',
  ]);
  expect(await found({ trade: 'plumber' })).toEqual(['İki beş', 'Çok iş']);
  expect(await found({ neighbourhoodId: 'fatih' })).toEqual(['İki beş', 'Çok iş']);
  expect(await found({ trade: 'painter', neighbourhoodId: 'sanayi' })).toEqual(['İki beş']);
  await refuses(found({ cursor: '1' }), 'invalid');
});

describe('a profile', () => {
  it('publishes the number that was entered, and nothing that is the owner’s alone', async () => {
    const { town, owner, params } = await townWithElectrician();
    for (const route of [tradeRoutes.search, tradeRoutes.detail]) {
      const answer = await (await town.guest.send(route, { params })).text();
      expect(answer).toContain('+903120000001');
      for (const secret of [owner.phone, 'verification', 'hiddenReason']) {
        expect(answer).not.toContain(secret);
      }
    }
  });

  it('refuses bad input, a second profile and a stranger’s edit', async () => {
    const { owner, customer, edit } = await townWithElectrician();
    await refuses(createTradeProfile(customer, { phone: undefined }), 'required');
    await refuses(createTradeProfile(customer, { phone: '123' }), 'bad_phone');
    await refuses(createTradeProfile(customer, { trades: [] }), 'too_few');
    await refuses(createTradeProfile(customer, { trades: ['mover', 'mover'] }), 'repeated');
    await refuses(
      createTradeProfile(customer, { neighbourhoodIds: ['nowhere'] }),
      'unknown_neighbourhood',
    );
    expect(await customer.call(tradeRoutes.mine)).toEqual({ profile: null });
    await refuses(createTradeProfile(owner), 'trade_profile_exists');
    await refuses(edit({ bio: 'Benim' }, customer), 'forbidden');
  });

  it('gets its badge from an editor, and loses it with a new name, number or trade', async () => {
    const { owner, editor, seenBy, edit, verify } = await townWithElectrician();
    expect((await editor.call(deskRoutes.applications)).items).toMatchObject([
      { subjectType: 'tradesperson', name: 'Çelik Elektrik', details: ['Elektrikçi'] },
    ]);
    expect((await edit({ verified: true })).verified).toBe(false);
    const changes = [{ name: 'Başka' }, { phone: '444 0 000' }, { trades: ['locksmith'] }];
    for (const change of changes) {
      await verify(true);
      await refuses(verify(true), 'not_found');
      await edit({ bio: 'Yeni tanıtım', neighbourhoodIds: ['fatih'] });
      expect((await seenBy()).verified).toBe(true);
      expect(await edit(change)).toMatchObject({ verification: 'pending', bio: 'Yeni tanıtım' });
    }
    expect((await owner.call(accountRoutes.me)).roles).toContain('tradesperson');
  });

  it('is out of view while it is declined, unlisted or reported', async () => {
    const { town, owner, customer, profile, seenBy, edit, verify } = await townWithElectrician();
    async function expectOutOfView() {
      expect(await namesFound(customer)).toEqual([]);
      await refuses(seenBy(customer), 'not_found');
      await refuses(hire(customer, profile), 'not_found');
      expect((await seenBy(owner)).id).toBe(profile.id);
    }
    await verify(false);
    await expectOutOfView();
    expect((await edit({ isListed: false })).verification).toBe('pending');
    await expectOutOfView();
    await edit({ isListed: true });
    expect(await namesFound(customer)).toHaveLength(1);
    await reportByMany(town, 'tradesperson', profile.id);
    expect((await edit({ bio: 'Düzelttim' })).hiddenReason).toBe('spam');
    await expectOutOfView();
  });
});

describe('jobs and reviews', () => {
  it('counts a job once, and only when the tradesperson completes it', async () => {
    const { town, owner, customer, profile, seenBy } = await townWithElectrician();
    const job = await hire(customer, profile);
    await refuses(hire(customer, profile), 'job_already_open');
    await refuses(completeJob(customer, job), 'forbidden');
    expect((await customer.call(tradeRoutes.myJobs)).items).toEqual([]);
    expect((await owner.call(tradeRoutes.myJobs)).items).toEqual([job]);
    expect((await seenBy()).completedJobs).toBe(0);

    await Promise.all([completeJob(owner, job), completeJob(owner, job)]);
    expect(await seenBy(customer)).toMatchObject({
      completedJobs: 1,
      myJob: { status: 'completed' },
    });
    expect(await inbox(owner)).toEqual(['A customer says they hired you']);
    expect(await inbox(customer)).toEqual(['Your job is completed']);

    await refuses(hire(customer, profile), 'rate_limited');
    await town.pass(7 * DAY);
    expect((await hire(customer, profile)).status).toBe('open');
  });

  it('allows one review after hiring, which can be edited, and none of oneself', async () => {
    const { town, owner, customer, profile, seenBy } = await townWithElectrician();
    await refuses(hire(owner, profile), 'own_trade_profile');
    await refuses(reviewTradesperson(owner, profile, 5), 'own_trade_profile');
    await refuses(reviewTradesperson(customer, profile, 5), 'hire_first');
    const other = await town.resident();
    await Promise.all([hire(customer, profile), hire(other, profile)]);
    await reviewTradesperson(other, profile, 5);
    const first = await reviewTradesperson(customer, profile, 1, 'Gelmedi');
    await reviewTradesperson(customer, profile, 4, 'Sonunda geldi');
    expect(await seenBy(customer)).toMatchObject({
      ratingAvg: 4.5,
      reviewCount: 2,
      myReview: { id: first.id, targetType: 'trades', text: 'Sonunda geldi' },
    });
    expect((await inbox(owner)).filter((heading) => heading.includes('review'))).toHaveLength(2);
  });

  it('lets a block stop new jobs, but neither a block nor a dismissal stop a review', async () => {
    const { owner, customer, profile, seenBy } = await townWithElectrician();
    const job = await hire(customer, profile);
    await owner.call(tradeRoutes.closeJob, { params: job, body: { status: 'dismissed' } });
    await refuses(completeJob(owner, job), 'job_settled');
    await owner.call(accountRoutes.block, { params: { id: customer.id } });
    await refuses(hire(customer, profile), 'cannot_hire');
    await reviewTradesperson(customer, profile, 1);
    expect(await seenBy()).toMatchObject({ completedJobs: 0, reviewCount: 1 });
    await customer.call(accountRoutes.block, { params: { id: owner.id } });
    expect(await namesFound(customer)).toEqual([]);
  });
});

describe('deletion', () => {
  async function townWithHistory() {
    const scene = await townWithElectrician();
    await scene.verify(true);
    await completeJob(scene.owner, await hire(scene.customer, scene.profile));
    await reviewTradesperson(scene.customer, scene.profile, 5);
    return scene;
  }

  it('keeps a deleted customer’s completed job, without their name or review', async () => {
    const { owner, customer, seenBy } = await townWithHistory();
    expect((await customer.call(privacyRoutes.download)).jobsAsCustomer).toHaveLength(1);
    await customer.call(privacyRoutes.deleteAccount);
    expect(await seenBy()).toMatchObject({ completedJobs: 1, reviewCount: 0 });
    const { items } = await owner.call(tradeRoutes.myJobs, { query: { status: 'completed' } });
    expect(items).toMatchObject([{ customer: { id: null, displayName: 'Deleted user' } }]);
  });

  it('deletes a profile with its account, and its reviews with it', async () => {
    const { owner, customer, profile, seenBy } = await townWithHistory();
    expect(await owner.call(privacyRoutes.download)).toMatchObject({
      tradesperson: { id: profile.id },
      jobsAsTradesperson: [{ status: 'completed' }],
    });
    await owner.call(privacyRoutes.deleteAccount);
    await refuses(seenBy(), 'not_found');
    const reviews = await customer.call(reviewRoutes.list, { query: { targetId: profile.id } });
    expect(reviews.items).toEqual([]);
  });

  it('takes the role with a profile that an editor removes', async () => {
    const { owner, editor, params } = await townWithHistory();
    await decide(editor, 'tradesperson', params.id, 'remove');
    expect(await owner.call(tradeRoutes.mine)).toEqual({ profile: null });
    expect((await owner.call(accountRoutes.me)).roles).toEqual(['resident']);
  });
});
