import { fileURLToPath } from 'node:url';
import type { ServerEvent, ServerEvents } from '@citylife/contract/events';
import { officialRoutes } from '@citylife/contract/officials';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { createApp, type Adapters } from '../app';
import { changeRole } from '../cli/roles';
import { createMemoryMediaStore } from '../platform/mediaStore';
import { readSettings } from '../platform/settings';
import { createClient, signUp, type Profile } from './client';
import { createScratchData } from './databases';

// Holds only the page that the web build starts from, so server tests need no build.
export const WEB_FOLDER = fileURLToPath(new URL('../../../frontend/public', import.meta.url));

export { testPhoto } from './photos';

export async function connect(origin: string, token: string | undefined, rooms: string[]) {
  const socket = io(origin, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const heard: [ServerEvent, unknown][] = [];
  socket.onAny((event: ServerEvent, payload: unknown) => heard.push([event, payload]));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  const join = async (room: string) =>
    ((await socket.emitWithAck('join', room)) as { ok: boolean }).ok;
  const payloads = <Event extends ServerEvent>(event: Event) =>
    heard.filter(([name]) => name === event).map(([, payload]) => payload as ServerEvents[Event]);
  for (const room of rooms) await join(room);

  return {
    socket,
    join,
    /** Every such event that the server has sent so far: a round trip flushes them first. */
    async received<Event extends ServerEvent>(event: Event) {
      await socket.emitWithAck('leave', '');
      return payloads(event);
    },
    /** Waits for an event that is sent later, such as a coalesced count. */
    next: <Event extends ServerEvent>(
      event: Event,
      matches: (payload: ServerEvents[Event]) => boolean,
    ) => vi.waitUntil(() => payloads(event).find(matches), { timeout: 5000 }),
  };
}

/**
 * The real app on a fresh database, with the example town, a clock that tests move, and media
 * and SMS in memory. It is PostgreSQL when `TEST_DATABASE_URL` is set. It ends with the test.
 */
export async function startTestTown(
  options: { env?: NodeJS.ProcessEnv; isLocal?: boolean } & Partial<Adapters> = {},
) {
  const data = await createScratchData();
  const clock = { now: Date.now() };
  const texts: { phone: string; text: string }[] = [];
  const files = new Map<string, Buffer>();
  const app = await createApp({
    settings: readSettings({ ...data.env, ...options.env }, options.isLocal ?? true),
    sms: { testCode: '000000', send: async (phone, text) => void texts.push({ phone, text }) },
    mediaStore: createMemoryMediaStore(files),
    webFolder: WEB_FOLDER,
    now: () => clock.now,
    logger: { level: 'error' },
    ...options,
  });
  const origin = await app.server.listen({ port: 0, host: '127.0.0.1' });
  onTestFinished(async () => {
    await app.server.close();
    await data.remove();
  });

  let users = 0;
  const resident = (profile?: Partial<Profile>) => {
    users += 1;
    const phone = `0555${String(users).padStart(7, '0')}`;
    return signUp(origin, {
      phone,
      displayName: `Komşu ${users}`,
      neighbourhoodId: 'fatih',
      ...profile,
    });
  };

  async function editor(profile?: Partial<Profile>) {
    const user = await resident(profile);
    await changeRole(app.db, user.phone, 'editor', true);
    return user;
  }

  return {
    ...app,
    origin,
    clock,
    texts,
    files,
    guest: createClient(origin),
    resident,
    editor,
    async official(neighbourhoodIds = ['fatih']) {
      const user = await resident();
      const body = { title: 'Fatih Muhtarlığı', neighbourhoodIds };
      await (await editor()).call(officialRoutes.appoint, { params: { id: user.id }, body });
      return user;
    },
    listen: (as: { token?: string }, ...rooms: string[]) => connect(origin, as.token, rooms),
    /** Moves the clock on, and runs the timed work that has come due. */
    async pass(millis: number) {
      clock.now += millis;
      await app.jobs.runDue();
    },
  };
}

export type TestTown = Awaited<ReturnType<typeof startTestTown>>;
