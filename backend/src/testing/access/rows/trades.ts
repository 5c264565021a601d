import { tradeRoutes as routes } from '@citylife/contract/trades';
import { createTradeProfile, hire } from '../../trades';
import {
  about,
  after,
  ALL_BUT_OWNER,
  ANYONE,
  changing,
  EACH_THEIR_OWN,
  NOBODY,
  OWNER,
  route,
  SIGNED_IN,
  type Scene,
} from '../table';

const profile = ({ owner }: Scene) => createTradeProfile(owner);
/** A job that the owner was hired for. */
const job = async (scene: Scene) => hire(await scene.town.resident(), await profile(scene));
/** A job that the owner hired someone else for. */
const hiring = async ({ town, owner }: Scene) =>
  hire(owner, await createTradeProfile(await town.resident()));

export const trades = [
  route(routes.search, ANYONE, after(profile)),
  route(routes.detail, ANYONE, about(profile)),
  route(routes.create, SIGNED_IN, async () => ({
    body: {
      name: 'Usta Boya',
      trades: ['painter' as const],
      neighbourhoodIds: [],
      phone: '0312 000 00 04',
    },
  })),
  route(routes.edit, OWNER, changing(profile, { bio: 'Yirmi yıllık usta.' })),
  route(routes.mine, EACH_THEIR_OWN, after(profile)),
  route(routes.myJobs, EACH_THEIR_OWN, after(hiring)),
  route(routes.hire, ALL_BUT_OWNER, about(profile)),
  route(routes.closeJob, OWNER, changing(job, { status: 'completed' })),
  route(routes.closeJob, NOBODY, changing(hiring, { status: 'completed' })),
  route(
    routes.review,
    OWNER,
    changing(async (scene) => ({ id: (await hiring(scene)).tradespersonId }), { stars: 5 }),
  ),
];
