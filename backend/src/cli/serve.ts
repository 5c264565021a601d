import { SECOND } from '@citylife/contract/time';
import { createApp, type Adapters, type App } from '../app';
import type { Settings } from '../platform';
import { createFolderMediaStore } from '../platform/mediaStore';
import { assertServable } from '../platform/modes';
import { createKannelSmsSender, createTestSmsSender } from '../platform/sms';
import { makeDataFolder } from './store';

// The app has given up on a request by then.
const LONGEST_DRAIN = 10 * SECOND;
const IDLE_CHECK_MS = 50;

/** The app on this machine's disk and database, not yet listening. */
export async function openApp(settings: Settings, webFolder: string, adapters?: Partial<Adapters>) {
  assertServable(settings);
  await makeDataFolder(settings);
  return createApp({
    settings,
    webFolder,
    sms: settings.isLocal
      ? createTestSmsSender(console.log)
      : createKannelSmsSender(String(settings.smsGatewayUrl)),
    mediaStore: createFolderMediaStore(settings.mediaDir),
    logger: { level: 'warn' },
    ...adapters,
  });
}

/** Takes no more connections, answers the requests under way, and ends the process. */
async function drain(server: App['server']) {
  // Node closes only the connections that are idle at first, and keeps the rest alive.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_MS);
  setTimeout(() => {
    server.log.warn('Stopping with connections still open');
    process.exit();
  }, LONGEST_DRAIN);
  await server.close();
  process.exit();
}

export async function serve({ server, jobs }: App, { port, host, isLocal, publicUrl }: Settings) {
  const address = await server.listen({ port, host });
  jobs.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void drain(server));
  console.log(`Local City Life is at ${address.replace('127.0.0.1', 'localhost')}`);
  console.log(
    isLocal
      ? 'Local mode: sign in with any Turkish mobile number and the code 000000.'
      : `Residents reach it at ${publicUrl}`,
  );
}
