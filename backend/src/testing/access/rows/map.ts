import { mapRoutes as routes } from '@citylife/contract/map';
import { ANYONE, route } from '../table';

export const map = [
  route(routes.streetMap, ANYONE),
  route(routes.tile, ANYONE, async () => ({ params: { z: 8, x: 151, y: 96 } })),
];
