import { hash } from 'node:crypto';
import { accountRoutes as routes } from '@citylife/contract/accounts';
import { about, ANYONE, EACH_THEIR_OWN, NOBODY, room, route, sending, SIGNED_IN } from '../table';

const phone = '05329990000';

export const accounts = [
  route(routes.requestCode, ANYONE, sending({ phone })),
  route(routes.verifyCode, ANYONE, async ({ town }) => {
    await town.guest.call(routes.requestCode, { body: { phone } });
    return { body: { phone, code: '000000' } };
  }),
  route(routes.signOut, SIGNED_IN),
  route(routes.me, EACH_THEIR_OWN),
  route(routes.updateMe, EACH_THEIR_OWN, sending({ displayName: 'Yeni Ad' })),
  route(routes.blocks, EACH_THEIR_OWN),
  route(
    routes.block,
    { ...SIGNED_IN, owner: 'cannot_block_self' },
    about(async ({ owner }) => owner),
  ),
  route(
    routes.unblock,
    EACH_THEIR_OWN,
    about(({ town }) => town.resident()),
  ),
  // The server puts a socket in these itself.
  room('user', NOBODY, async ({ owner }) => owner.id),
  room('token', NOBODY, async ({ owner }) => hash('sha256', owner.token, 'base64url')),
];
