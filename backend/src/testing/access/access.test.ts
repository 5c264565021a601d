import type { Route, RouteInput } from '@citylife/contract/route';
import { MINUTE } from '@citylife/contract/time';
import { expect, test } from 'vitest';
import { startTestTown, type TestTown } from '../testTown';
import { ROWS } from './rows';
import { CALLERS, type Caller, type Outcome, type RoomRow, type RouteRow } from './table';

const nameOf = ({ method, path }: Route) => `${method} ${path}`;

async function castFor(town: TestTown) {
  const [stranger, editor, owner] = await Promise.all([
    town.resident(),
    town.editor(),
    town.resident(),
  ]);
  return { town, guest: town.guest, stranger, editor, owner };
}

async function tryRoute(town: TestTown, { route, policy, arrange, upload }: RouteRow) {
  const cast = await castFor(town);
  let input = await arrange?.(cast);
  const outcomes: Partial<Record<Caller, Outcome>> = {};
  for (const caller of CALLERS) {
    const answer = await cast[caller].send(route, input as RouteInput<Route>, await upload?.());
    const text = await answer.text();
    if (answer.ok) outcomes[caller] = 'allowed';
    else if ([401, 403, 404].includes(answer.status)) outcomes[caller] = 'refused';
    else outcomes[caller] = (JSON.parse(text) as { code: string }).code;
    if (caller === 'owner') break;

    const call = `${nameOf(route)} as ${caller}`;
    // A 401 is what makes the app ask a guest to sign in, and what signs anyone else out.
    expect.soft(answer.status === 401, call).toBe(caller === 'guest' && route.access !== 'guest');
    if (policy.isPersonal) expect.soft(text, call).not.toContain(cast.owner.id);
    if (!policy.showsPhoneTo?.includes(caller)) {
      expect.soft(text, call).not.toContain(cast.owner.phone);
    }
    // A write that went through may have used up what was arranged.
    if (answer.ok && route.method !== 'GET' && arrange) {
      cast.owner = await town.resident();
      input = await arrange(cast);
    }
  }
  expect.soft(policy, nameOf(route)).toMatchObject(outcomes);
}

async function tryRoom(town: TestTown, { room, policy, arrange }: RoomRow) {
  const cast = await castFor(town);
  const name = `${room}:${await arrange(cast)}`;
  for (const caller of CALLERS) {
    const joined = await (await town.listen(cast[caller])).join(name);
    expect.soft(joined ? 'allowed' : 'refused', `${name} as ${caller}`).toBe(policy[caller]);
  }
}

test('every route and room has a row', async () => {
  const { modules } = await startTestTown();
  const served = modules.flatMap(({ endpoints, rooms = {} }) => [
    ...endpoints.map(({ route }) => nameOf(route)),
    ...Object.keys(rooms),
  ]);
  const tabled = Object.values(ROWS)
    .flat()
    .map((row) => ('route' in row ? nameOf(row.route) : row.room));
  expect(served.filter((name) => !tabled.includes(name))).toEqual([]);
});

test.for(Object.entries(ROWS))(
  'a guest, a stranger, an editor and the owner get only their due: %s',
  { timeout: 3 * MINUTE },
  async ([, rows]) => {
    const town = await startTestTown({ env: { RATE_LIMITS: 'off' } });
    for (const row of rows) await ('route' in row ? tryRoute(town, row) : tryRoom(town, row));
  },
);
