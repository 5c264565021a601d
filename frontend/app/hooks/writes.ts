import type { Route, RouteInput, RouteOutput } from '@citylife/contract/route';
import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { refreshRoutes } from '../services/api';
import { call } from '../services/http';
import { toastFailure } from '../services/toast';
import { store } from '../store';
import { requireAccount } from './requireAccount';

/** Writes to a route, and reloads the routes whose answers it can change. Rejects with a `Failure`. */
export const write = <R extends Route>(route: R, input: RouteInput<R>, refreshes: Route[] = []) =>
  // Also after a refusal, which often means that what is on screen is out of date.
  call(route, input).finally(
    () => refreshes.length > 0 && store.dispatch(refreshRoutes(refreshes)),
  );

async function guard<Result>(work: () => Promise<Result>) {
  if (!(await requireAccount())) return undefined;
  return work().catch((failure: unknown) => void toastFailure(failure));
}

/** `write` for a button: asks a guest to sign in first, and shows a failure as a toast. */
export const attempt = <R extends Route>(route: R, input: RouteInput<R>, refreshes?: Route[]) =>
  guard(() => write(route, input, refreshes));

/** `write` and `attempt` for a create. They keep one key until it succeeds, so a retry cannot create twice. */
export function useCreate<R extends Route>(route: R, refreshes?: Route[]) {
  const idempotencyKey = useRef<string>(undefined);

  async function create(input: RouteInput<R>): Promise<RouteOutput<R>> {
    idempotencyKey.current ??= nanoid();
    const saved = await write(
      route,
      { ...input, idempotencyKey: idempotencyKey.current },
      refreshes,
    );
    idempotencyKey.current = undefined;
    return saved;
  }

  return { write: create, attempt: (input: RouteInput<R>) => guard(() => create(input)) };
}
