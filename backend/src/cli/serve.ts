import { mkdir } from 'node:fs/promises';
import { createApp, type Adapters, type App } from '../app';
import { OperatorError, type Settings } from '../platform';
import { createFolderMediaStore } from '../platform/mediaStore';
import { createTestSmsSender } from '../platform/sms';

/** The app on this machine's disk and database, not yet listening. */
export async function openApp(settings: Settings, webFolder: string, adapters?: Partial<Adapters>) {
  if (!settings.isLocal) throw new OperatorError('Only local mode can send codes: add --local.');
  await mkdir(settings.dataDir, { recursive: true });
  return createApp({
    settings,
    webFolder,
    sms: createTestSmsSender(console.log),
    mediaStore: createFolderMediaStore(settings.mediaDir),
    logger: { level: 'warn' },
    ...adapters,
  });
}

export async function serve({ server, jobs }: App, { port, host, isLocal }: Settings) {
  const address = await server.listen({ port, host });
  jobs.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Local City Life is at ${address.replace('127.0.0.1', 'localhost')}`);
  if (isLocal)
    console.log('Local mode: sign in with any Turkish mobile number and the code 000000.');
}
