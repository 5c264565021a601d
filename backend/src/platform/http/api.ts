import { check, commonRefusals, refusalSchema } from '@citylife/contract/refusals';
import { API_PREFIX, type Access, type Route } from '@citylife/contract/route';

import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { createOnce } from '../idempotency';
import type { Platform } from '../module';
import { allowIf, refused, Refused } from '../refuse';
import {
  assertNotSuspended,
  bearerToken,
  isEditor,
  type Authenticate,
  type Viewer,
} from '../viewer';
import { SharedBytes } from './compression';
import { RawAnswer, type Call, type Endpoint } from './endpoint';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

const MAX_IDEMPOTENCY_KEY = 200;

function assertAccess(access: Access, viewer: Viewer | null) {
  if (access === 'guest') return;
  if (!viewer) throw refused(commonRefusals.sign_in_required);
  if (access === 'account') return;
  assertNotSuspended(viewer);
  if (!viewer.hasProfile) throw refused(commonRefusals.profile_required);
  allowIf(access === 'resident' || isEditor(viewer));
}

const schemaOf = (route: Route) => ({
  summary: route.summary,
  description: `Access: ${route.access}.${route.creates ? ' Takes an `Idempotency-Key` header.' : ''}`,
  tags: route.path.split('/').slice(1, 2),
  security: route.access === 'guest' ? [] : [{ bearer: [] }],
  ...(route.params && { params: route.params }),
  ...(route.query && { querystring: route.query }),
  ...(route.body && { body: route.body }),
  response: { [route.creates ? 201 : 200]: route.response, '4xx': refusalSchema },
});

/** Puts the endpoints under `/api`, with the OpenAPI document that their contracts make. */
export async function serveApi(
  server: FastifyInstance,
  { db, now }: Pick<Platform, 'db' | 'now'>,
  authenticate: Authenticate,
  endpoints: Endpoint[],
) {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Local City Life', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.decorateRequest('viewer', null);
  server.setSerializerCompiler(serializerCompiler);
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const { value, refusals: [refusal] = [] } = check(schema, data ?? {});
    return refusal ? { error: new Refused(400, refusal) } : { value };
  });

  const writeOnceFor =
    (request: FastifyRequest): Call<Route>['writeOnce'] =>
    (create) => {
      const key = request.headers['idempotency-key'];
      if (!key || !request.viewer) return db.write(create);
      if (key.length > MAX_IDEMPOTENCY_KEY) {
        throw refused(commonRefusals.too_long, 'Idempotency-Key', { limit: MAX_IDEMPOTENCY_KEY });
      }
      const [path] = request.url.split('?');
      const attempt = {
        userId: request.viewer.id,
        key: `${path} ${String(key)}`,
        createdAt: now(),
      };
      return db.write((tx) => createOnce(tx, attempt, create));
    };

  for (const { route, handle } of endpoints) {
    server.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: schemaOf(route),
      // Before the body is read, so that a stranger cannot make the server take an upload.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        request.viewer = await authenticate(bearerToken(request.headers.authorization));
        assertAccess(route.access, request.viewer);
      },
      async handler(request, reply) {
        const { params, query, body, viewer } = request;
        const call = {
          params,
          query,
          body,
          viewer,
          request,
          reply,
          writeOnce: writeOnceFor(request),
        };
        const answer = await handle(call as Call<Route>);
        if (route.creates) reply.code(201);
        if (!(answer instanceof RawAnswer)) return answer;
        reply.type(answer.contentType);
        if (!(answer.payload instanceof SharedBytes)) return answer.payload;
        const { encoding, bytes } = answer.payload.encodedFor(request.headers['accept-encoding']);
        if (encoding) reply.header('content-encoding', encoding);
        return bytes;
      },
    });
  }
  server.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, async () =>
    server.swagger(),
  );
}
