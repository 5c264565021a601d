import { merchantPageRoutes as routes } from '@citylife/contract/merchantPages';
import { openShop } from '../../listings';
import {
  about,
  after,
  ANYONE,
  changing,
  EACH_THEIR_OWN,
  OWNER,
  route,
  sending,
  SIGNED_IN,
  type Scene,
} from '../table';

const page = ({ owner }: Scene) => openShop(owner);

export const merchantPages = [
  route(routes.list, ANYONE, after(page)),
  route(routes.mine, EACH_THEIR_OWN, after(page)),
  route(routes.detail, ANYONE, about(page)),
  route(routes.add, SIGNED_IN, sending({ name: 'Köşe Bakkalı', phone: '0312 000 00 02' })),
  route(routes.edit, OWNER, changing(page, { about: 'Her gün açığız.' })),
  route(routes.remove, OWNER, about(page)),
];
