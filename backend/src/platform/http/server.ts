import { commonRefusals } from '@citylife/contract/refusals';
import { MINUTE } from '@citylife/contract/time';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { tooSoon } from '../limits';
import { refused } from '../refuse';
import type { Settings } from '../settings';
import { COMPRESSION } from './compression';
import { answerError } from './errors';
import { cameThroughProxy, warnOfUntrustedProxy } from './proxies';

const MAX_BODY_BYTES = 256 * 1024;
const SLOWEST_UPLOAD = 6 * MINUTE;
// A flood guard only, and generous: a whole carrier's customers can share one address.
const REQUESTS_A_MINUTE = 12_000;

export async function createHttpServer(settings: Settings, logger: FastifyServerOptions['logger']) {
  const server = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    // A logger for each request costs more than a cached feed page does.
    childLoggerFactory: (parent) => parent,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD,
    // While the server drains, a request on an open connection is served like any other.
    return503OnClosing: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: answerError,
  });
  server.setErrorHandler(answerError);

  // Many clients label every request as JSON, also those with no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );

  if (settings.isLocal) {
    server.addHook('onRequest', ({ headers }, _reply, done) =>
      done(cameThroughProxy(headers) ? refused(commonRefusals.forbidden) : undefined),
    );
  } else {
    warnOfUntrustedProxy(server);
  }
  if (settings.rateLimits) {
    await server.register(rateLimit, {
      global: false,
      max: REQUESTS_A_MINUTE,
      timeWindow: MINUTE,
      errorResponseBuilder: (_request, { ttl }) => tooSoon(ttl),
    });
    // Ahead of each route's own hooks, so that requests with a bad token are counted too.
    server.addHook('onRequest', server.rateLimit());
  }
  await server.register(compress, COMPRESSION);
  await server.register(multipart);
  return server;
}
