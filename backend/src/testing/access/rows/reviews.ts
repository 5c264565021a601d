import { reviewRoutes as routes } from '@citylife/contract/reviews';
import { createTradeProfile, hire, reviewTradesperson } from '../../trades';
import { about, ANYONE, OWNER, route, type Scene } from '../table';

export async function review({ town, owner }: Scene) {
  const tradesperson = await createTradeProfile(await town.resident());
  await hire(owner, tradesperson);
  return reviewTradesperson(owner, tradesperson, 4, 'İşini bilir.');
}

export const reviews = [
  route(routes.list, ANYONE, async (scene) => ({
    query: { targetId: (await review(scene)).targetId },
  })),
  route(routes.remove, OWNER, about(review)),
];
