import type { Route, RouteInput } from '@citylife/contract/route';
import type { User } from '../client';
import type { TestTown } from '../testTown';

/** In the order that they call. The owner is last, and so finds anything that a refusal broke. */
export const CALLERS = ['guest', 'stranger', 'editor', 'owner'] as const;
export type Caller = (typeof CALLERS)[number];

/** `refused` is a 401, 403 or 404, and any other refusal is its code. */
export type Outcome = string;

export interface Policy extends Record<Caller, Outcome> {
  /** Everyone signed in gets an answer, but only the owner's may mention the owner. */
  isPersonal?: true;
  /** Who, besides the owner, may be sent the number that the owner signs in with. */
  showsPhoneTo?: Caller[];
}

function only(...allowed: Caller[]): Policy {
  const of = (caller: Caller) => (allowed.includes(caller) ? 'allowed' : 'refused');
  return { guest: of('guest'), stranger: of('stranger'), editor: of('editor'), owner: of('owner') };
}

export const ANYONE = only(...CALLERS);
export const SIGNED_IN = only('stranger', 'editor', 'owner');
export const EACH_THEIR_OWN: Policy = { ...SIGNED_IN, isPersonal: true };
export const ALL_BUT_OWNER = only('stranger', 'editor');
export const OWNER = only('owner');
export const OWNER_OR_EDITOR = only('owner', 'editor');
export const EDITOR = only('editor');
export const NOBODY = only();

export interface Scene {
  town: TestTown;
  /** A new resident, whose records are the ones at stake. */
  owner: User;
  editor: User;
}

export interface RouteRow {
  route: Route;
  policy: Policy;
  /** Makes the owner's records, and gives a valid request about them. */
  arrange?(scene: Scene): Promise<unknown>;
  upload?: () => Promise<FormData>;
}

export interface RoomRow {
  /** The part of its name before the colon. */
  room: string;
  policy: Policy;
  /** Gives the part after it. */
  arrange(scene: Scene): Promise<string>;
}

export type Row = RouteRow | RoomRow;

export const route = <R extends Route>(
  route: R,
  policy: Policy,
  arrange?: (scene: Scene) => Promise<RouteInput<R>>,
): RouteRow => ({ route, policy, arrange });

export const room = (room: string, policy: Policy, arrange: RoomRow['arrange']): RoomRow => ({
  room,
  policy,
  arrange,
});

/** A request that is always the same. */
export const sending =
  <const Body>(body: Body) =>
  async () => ({ body });

type Make = (scene: Scene) => Promise<{ id: string }>;

/** A request to the record that `make` gives. */
export const about = (make: Make) => async (scene: Scene) => ({
  params: { id: (await make(scene)).id },
});

/** A request to the record that `make` gives, with a body. */
export const changing =
  <const Body>(make: Make, body: Body) =>
  async (scene: Scene) => ({ ...(await about(make)(scene)), body });

/** A request with no input, once the owner has something that it could give away. */
export const after = (make: (scene: Scene) => Promise<unknown>) => async (scene: Scene) => {
  await make(scene);
  return {};
};
