import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';

const PROXY_HEADERS = [
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'forwarded',
  'via',
];

/** In local mode anyone can sign in as anyone, so a proxy must not put it on the internet. */
export const cameThroughProxy = (headers: IncomingHttpHeaders) =>
  PROXY_HEADERS.some((name) => headers[name] !== undefined);

/** A forgotten `TRUST_PROXY` would otherwise show only once the town is busy. */
export function warnOfUntrustedProxy(server: FastifyInstance) {
  let warned = false;
  server.addHook('onRequest', (request, _reply, done) => {
    if (!warned && request.headers['x-forwarded-for'] && (request.ips?.length ?? 1) === 1) {
      warned = true;
      server.log.warn(
        `Ignoring X-Forwarded-For from ${request.ip}. If that is your proxy, add it to TRUST_PROXY: until then, all residents share one address's limits.`,
      );
    }
    done();
  });
}
