import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { eventually, freePort, startProcess } from './program';

// Private instances on loopback ports. Kannel and nginx run from the files that operators install.

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'citylife-tool-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const shipped = (name: string, changes: Record<string, string | number>) =>
  readFileSync(new URL(`../../../deploy/${name}`, import.meta.url), 'utf8').replace(
    new RegExp(Object.keys(changes).join('|'), 'g'),
    (found) => String(changes[found]),
  );

/** fakesmsc prints a UCS-2 message as URL-encoded bytes. */
function decodeUcs2(encoded: string) {
  const bytes = encoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

export async function startKannel(password: string) {
  const folder = scratchFolder();
  const config = join(folder, 'kannel.conf');
  const [admin, boxes, carrier, sendsms] = await Promise.all([
    freePort(),
    freePort(),
    freePort(),
    freePort(),
  ]);
  const ports = { 13000: admin, 13001: boxes, 13010: carrier, 13013: sendsms };
  writeFileSync(
    config,
    shipped('kannel.conf', { ...ports, GATEWAY_PASSWORD: password, '/var/log/kannel': folder }),
  );
  const url = `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=citylife&from=ORNEKOVA&password=${password}`;

  await startProcess('/usr/sbin/bearerbox', [config]).printed(/Start-up done/);
  const phones = startProcess('/usr/lib/kannel/test/fakesmsc', [
    ...['-H', '127.0.0.1', '-r', String(carrier), '-m', '0', '1 2 text unused'],
  ]);
  return {
    url,
    /** The part that takes HTTP. Until it is started, the gateway is down. */
    startSmsbox: () => startProcess('/usr/sbin/smsbox', [config]).printed(/Connected to bearerbox/),
    async textTo(phone: string) {
      const [, encoded = ''] = await phones.printed(new RegExp(`\\${phone} ucs-2 (\\S+)>`));
      return decodeUcs2(encoded);
    },
    logs: () =>
      readdirSync(folder)
        .filter((name) => name.endsWith('.log'))
        .map((name) => readFileSync(join(folder, name), 'utf8'))
        .join(),
  };
}

/** nginx with TLS in front of `origin`. Its certificate is for 127.0.0.1. */
export async function startNginx(origin: string) {
  const folder = scratchFolder();
  const [plain, tls] = await Promise.all([freePort(), freePort()]);
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=town
    -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', request.split(/\s+/), { cwd: folder, stdio: 'ignore' });
  const site = shipped('nginx.conf', {
    '127.0.0.1:3000': new URL(origin).host,
    'listen 80': `listen 127.0.0.1:${plain}`,
    'listen 443': `listen 127.0.0.1:${tls}`,
    '/etc/letsencrypt/live/town.example.org': folder,
  });
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${temporary.join(' ')} ${site} }`,
  );
  startProcess('/usr/sbin/nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr']);
  await eventually(() => fetch(`http://127.0.0.1:${plain}`, { redirect: 'manual' }));
  return {
    origin: `https://127.0.0.1:${tls}`,
    ca: readFileSync(join(folder, 'fullchain.pem'), 'utf8'),
  };
}

/** A PostgreSQL that the test may stop. */
export async function startPostgres() {
  const [folder, port] = [scratchFolder(), await freePort()];
  const version = Math.max(...readdirSync('/usr/lib/postgresql').map(Number));
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) execFileSync('chown', ['postgres', folder]);
  const run = (program: string, ...args: string[]) =>
    execFileSync(
      'env',
      [...asOwner, `/usr/lib/postgresql/${version}/bin/${program}`, '-D', 'data', ...args],
      { cwd: folder },
    );
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  let isUp = false;
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      run('pg_ctl', 'start', '-w', '-l', 'log', '-o', options);
      isUp = true;
    },
    /** Without a checkpoint, as in a crash. */
    stop() {
      if (isUp) run('pg_ctl', 'stop', '-m', 'immediate');
      isUp = false;
    },
  };
  run('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  onTestFinished(cluster.stop);
  cluster.start();
  return cluster;
}
