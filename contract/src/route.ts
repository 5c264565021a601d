import type { z } from 'zod';

/**
 * Who may call a route.
 * - `guest`: anyone.
 * - `account`: signed in, even with no profile yet or while suspended.
 * - `resident`: signed in, with a profile and the terms accepted, and not suspended.
 * - `editor`: a resident with the editor role.
 */
export type Access = 'guest' | 'account' | 'resident' | 'editor';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** A create answers 201 and honours an `Idempotency-Key` header. */
  creates?: true;
}

export const API_PREFIX = '/api';

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes) => routes;

type Sent<R, Part extends string> =
  R extends Record<Part, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : unknown;

/** What a client sends to a route. */
export type RouteInput<R extends Route> = Sent<R, 'params'> &
  Sent<R, 'query'> &
  Sent<R, 'body'> & { idempotencyKey?: string };

export type RouteOutput<R extends Route> = z.output<R['response']>;

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  idempotencyKey?: string;
}

/** The HTTP request for a call, the same for the app, the demo and the tests. */
export function requestFor<R extends Route>(route: R, input?: RouteInput<R>) {
  const { params = {}, query = {}, body, idempotencyKey } = (input ?? {}) as RequestParts;
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value == null || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  const headers: Record<string, string> = idempotencyKey
    ? { 'idempotency-key': idempotencyKey }
    : {};
  return { method: route.method, url: API_PREFIX + path + (search && `?${search}`), headers, body };
}
