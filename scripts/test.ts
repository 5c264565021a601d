import { spawnSync } from 'node:child_process';
import { expo } from './expo';

const run = (command: string) => () => {
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0) throw new Error(command);
};

const databases = process.env.TEST_POSTGRES_URL
  ? 'SQLite and PostgreSQL'
  : 'SQLite (set TEST_POSTGRES_URL to add PostgreSQL)';

const CHECKS: Record<string, () => unknown> = {
  'Lint and formatting': run('npm run lint'),
  Types: run('npm run types'),
  [`Rules, and the server on ${databases}`]: run('vitest run'),
  'The app under the iOS and Android presets': run('npm test --workspace frontend'),
  // Without bytecode, because Hermes's compiler does not run on every machine.
  'The iOS and Android bundles': () =>
    expo(
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      'dist/phones',
    ),
  'The app in a browser': run('playwright test --project browser'),
};

const failed: string[] = [];
for (const [name, check] of Object.entries(CHECKS)) {
  console.log(`\n▸ ${name}`);
  const startedAt = Date.now();
  try {
    check();
  } catch {
    failed.push(name);
  }
  console.log(`▸ ${name}: ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
for (const name of failed) console.error(`Failed: ${name}`);
console.log(
  `checks: ${Object.keys(CHECKS).length - failed.length} passed, ${failed.length} failed`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
