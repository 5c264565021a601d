import { officialRoutes as routes } from '@citylife/contract/officials';
import {
  about,
  after,
  changing,
  EACH_THEIR_OWN,
  EDITOR,
  route,
  sending,
  SIGNED_IN,
  type Scene,
} from '../table';

const body = { title: 'Fatih Muhtarlığı', neighbourhoodIds: ['fatih'] };

const applied = ({ owner }: Scene) => owner.call(routes.apply, { body });

async function appointed({ owner, editor }: Scene) {
  await editor.call(routes.appoint, { params: owner, body });
  return owner;
}

export const officials = [
  route(routes.myApplication, EACH_THEIR_OWN, after(applied)),
  route(routes.apply, SIGNED_IN, sending(body)),
  route(routes.withdraw, EACH_THEIR_OWN, after(applied)),
  route(routes.list, { ...EDITOR, showsPhoneTo: ['editor'] }, after(appointed)),
  route(routes.appointByPhone, EDITOR, async ({ owner }) => ({
    body: { ...body, phone: owner.phone },
  })),
  route(
    routes.appoint,
    EDITOR,
    changing(async ({ owner }) => owner, body),
  ),
  route(routes.dismiss, EDITOR, about(appointed)),
];
