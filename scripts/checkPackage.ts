// Installs the package outside the checkout, from `npm pack`'s tarball and from a git URL (the last
// commit), and tries each. It is apart from `npm test` because the installs take several minutes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { signUp } from '../backend/src/testing/client';
import { spawnServer } from '../e2e/support/server';
import manifest from '../package.json' with { type: 'json' };

const scratch = mkdtempSync(join(tmpdir(), 'citylife-package-'));

const run = (cwd: string, command: string, args: string[], env = process.env) =>
  execFileSync(command, args, { cwd, env, stdio: 'inherit' });

const countFiles = (folder: string) => readdirSync(folder, { recursive: true }).length;

async function tryInstalled(folder: string) {
  const program = join(folder, 'node_modules/.bin/citylife');
  const installed = join(folder, 'node_modules', manifest.name);
  assert.equal(countFiles(join(installed, 'dist/web')), countFiles('dist/web'));
  assert(existsSync(join(installed, 'deploy/citylife.service')));
  // With no compiler installed, nothing can be built at start.
  assert(
    !['tsx', 'esbuild', 'expo'].some((tool) => existsSync(join(folder, 'node_modules', tool))),
  );

  const env = { PATH: process.env.PATH, DATA_DIR: join(folder, 'town') };
  const { origin, stop } = await spawnServer([program, 'serve', '--local'], env);
  try {
    const script = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1];
    assert(script && (await fetch(origin + script)).ok, 'The web app is served');
    const profile = { phone: '05550000001', displayName: 'Deneme', neighbourhoodId: 'fatih' };
    const user = await signUp(origin, profile);
    await user.upload(readFileSync('frontend/assets/icon.png'));
    run(folder, program, ['grant', user.phone, 'editor'], env);
    run(folder, program, ['backup', 'town.tar.gz'], env);
    run(folder, program, ['restore', 'town.tar.gz'], { ...env, DATA_DIR: join(folder, 'copy') });
  } finally {
    await stop();
  }
}

try {
  run('.', 'npm', ['pack', '--loglevel=warn', '--pack-destination', scratch]);
  const sources = {
    tarball: join(scratch, `${manifest.name}-${manifest.version}.tgz`),
    git: `git+${pathToFileURL(resolve('.')).href}`,
  };
  for (const [name, source] of Object.entries(sources)) {
    console.log(`\n▸ Installing from ${source}`);
    const folder = join(scratch, name);
    mkdirSync(folder);
    run(folder, 'npm', ['init', '--yes']);
    run(folder, 'npm', ['install', '--no-audit', '--no-fund', '--loglevel=error', source]);
    await tryInstalled(folder);
    console.log(`▸ The ${name} install works.`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
