import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a Node program that serves the town, and resolves once it has said where. */
export async function spawnServer(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const origin = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const port = /is at http:\/\/localhost:(\d+)/.exec(line)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
      // Pino's errors, which a test's output should show.
      if (line.startsWith('{"level":50')) console.error(line);
    });
    void exited.then(() => reject(new Error('The server ended before it was ready')));
  });
  return {
    origin,
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
