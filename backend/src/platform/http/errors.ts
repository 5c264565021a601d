import { commonRefusals, type RefusalKind } from '@citylife/contract/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isStorageFault } from '../faults';
import { refused, Refused } from '../refuse';

const BY_STATUS: Record<number, RefusalKind> = {
  403: commonRefusals.forbidden,
  404: commonRefusals.not_found,
  413: commonRefusals.too_large,
  415: commonRefusals.unsupported_type,
};

function asRefused(error: FastifyError | Refused, request: FastifyRequest): Refused {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) return refused(BY_STATUS[status] ?? commonRefusals.bad_request);
  // The route's pattern and the stack only: a URL or a driver's details can hold personal data.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'A request failed');
  const { storage_unavailable, server_error } = commonRefusals;
  return refused(isStorageFault(error) ? storage_unavailable : server_error);
}

/** Gives every failure the contract's `{error, field, code}` form. */
export function answerError(
  error: FastifyError | Refused,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, refusal } = asRefused(error, request);
  if (status === 429) reply.header('retry-after', refusal.values?.seconds);
  return reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(refusal);
}
