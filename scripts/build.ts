import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { bundleMapPage } from '../frontend/bundleMapPage';
import manifest from '../package.json' with { type: 'json' };
import { expo } from './expo';

const WEB = 'dist/web';
// Expo writes only inside its project.
const EXPORTED = resolve('frontend/dist/web');

const buildServer = () =>
  build({
    entryPoints: { citylife: 'backend/src/cli/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });

async function precompress(file: string) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

async function buildWeb() {
  expo('export', '--platform', 'web', '--output-dir', EXPORTED);
  await rm(WEB, { recursive: true, force: true });
  await cp(EXPORTED, WEB, { recursive: true });
  await writeFile(join(WEB, 'script-hashes.json'), JSON.stringify([bundleMapPage().scriptHash]));
  const scripts = (await readdir(WEB, { recursive: true })).filter((file) => file.endsWith('.js'));
  await Promise.all(scripts.map((file) => precompress(join(WEB, file))));
  await build({
    entryPoints: ['frontend/serviceWorker.ts'],
    outdir: WEB,
    bundle: true,
    minify: true,
    define: { SCRIPTS: JSON.stringify(scripts.map((file) => `/${file.replaceAll('\\', '/')}`)) },
  });
}

await (process.argv[2] === 'web' ? buildWeb() : buildServer());
