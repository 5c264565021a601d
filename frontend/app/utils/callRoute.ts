import type { Route, RouteInput, RouteOutput } from '@citylife/contract/route';

/** Calls a contract route. Rejects with a `Failure`. */
export type CallRoute = <R extends Route>(
  route: R,
  input?: RouteInput<R>,
) => Promise<RouteOutput<R>>;
