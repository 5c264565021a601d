const { createHash } = require('node:crypto');
const { buildSync } = require('esbuild');

/** Bundles the map's page into one HTML string, and gives the hash that lets its script run. */
function bundleMapPage() {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve('./mapPage/main.ts'), require.resolve('./mapPage/page.css')],
    outdir: 'unwritten',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome80', 'safari15'],
    // Leaflet's pictures are for controls that the page does not have.
    loader: { '.png': 'empty' },
  });
  const [script, style] = outputFiles.map(({ text }) => text);
  const scriptHash = `'sha256-${createHash('sha256').update(`${script}`).digest('base64')}'`;
  const policy = `default-src 'none'; script-src ${scriptHash}; style-src 'unsafe-inline'; img-src data:`;
  const html = `<!doctype html><html lang="tr"><head><meta charset="utf-8"><title>Harita</title>
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${style}</style></head><body><div id="map"></div><script>${script}</script></body></html>`;
  return { html, scriptHash };
}

module.exports = { bundleMapPage };
