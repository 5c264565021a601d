import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { createClient, signUp } from './client';
import { createScratchData } from './databases';

// The built program, as operators run it. `npm test` builds it first.
const PROGRAM = fileURLToPath(new URL('../../../dist/citylife.js', import.meta.url));

/** What a real town needs in order to start. Nothing is sent unless a test asks for a code. */
export const REAL_TOWN = {
  PUBLIC_URL: 'https://town.example.org',
  SMS_GATEWAY_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
};

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 30_000, interval: 25 });

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The settings of an empty town, which is removed after the test. */
export async function scratchTown(postgresUrl?: string) {
  const data = await createScratchData(postgresUrl);
  onTestFinished(data.remove);
  return data.env;
}

/** Starts a process that ends with the test, and collects all that it prints. */
export function startProcess(command: string, args: string[], env?: NodeJS.ProcessEnv) {
  const child = spawn(command, args, { env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => code as number | null);
  function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }
  onTestFinished(async () => void (await stop()));

  const printed = (pattern: RegExp) =>
    eventually(() => pattern.exec(output) ?? Promise.reject(new Error(`${command}: ${output}`)));
  return { pid: child.pid, output: () => output, printed, stop };
}

export async function startServer(env: NodeJS.ProcessEnv, { isLocal = true } = {}) {
  const args = [PROGRAM, 'serve', ...(isLocal ? ['--local'] : [])];
  const server = startProcess(process.execPath, args, { PORT: '0', ...env });
  const [, port] = await server.printed(/is at http:\/\/localhost:(\d+)/);
  const origin = `http://127.0.0.1:${port}`;
  return {
    ...server,
    origin,
    guest: createClient(origin),
    resident: (number = 1) =>
      signUp(origin, {
        phone: `0555${String(number).padStart(7, '0')}`,
        displayName: `Komşu ${number}`,
        neighbourhoodId: 'fatih',
      }),
  };
}

/** Runs one command of the program to its end. */
export const citylife = (env: NodeJS.ProcessEnv, ...args: string[]) =>
  new Promise<{ ok: boolean; output: string }>((resolve) => {
    const options = { env: { PATH: process.env.PATH, PORT: '0', ...env }, timeout: 50_000 };
    execFile(process.execPath, [PROGRAM, ...args], options, (error, stdout, stderr) =>
      resolve({ ok: !error, output: stdout + stderr }),
    );
  });
