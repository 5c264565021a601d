import type { Route, RouteOutput } from '@citylife/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Tx } from '../database';
import type { Viewer } from '../viewer';
import type { SharedBytes } from './compression';

type Parsed<R, Part extends string> =
  R extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export interface Call<R extends Route> {
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  viewer: R['access'] extends 'guest' ? Viewer | null : Viewer;
  /**
   * Runs a create as one write, and gives the id that `create` returns. A repeat of the request's
   * `Idempotency-Key` gives the first id without running it.
   */
  writeOnce: (create: (tx: Tx) => Promise<string>) => Promise<string>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** An answer that is already bytes or text, and so skips the contract's serialiser. */
export class RawAnswer {
  constructor(
    readonly payload: string | Buffer | SharedBytes,
    readonly contentType = 'application/json; charset=utf-8',
  ) {}
}

export interface Endpoint {
  route: Route;
  handle(call: Call<Route>): Promise<unknown>;
}

/** Serves a contract route. Access and input are checked before `handle` runs. */
export const endpoint = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteOutput<R> | RawAnswer>,
): Endpoint => ({ route, handle: handle as Endpoint['handle'] });

export const OK = { ok: true } as const;
