import type { Page } from '@citylife/contract/fields';
import type { Route } from '@citylife/contract/route';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { answerForgotten, answerKept, type Keeping } from '../reducers/snapshots';
import { asFailure, type Failure } from '../utils/failure';
import { send } from './http';

export interface Reading {
  /** The route's pattern, by which it is refreshed. */
  path: string;
  url: string;
  keep: Keeping;
}

const baseQuery: BaseQueryFn<Reading, unknown, Failure> = async (
  { url, keep },
  { dispatch, signal },
) => {
  try {
    const data = await send({ url });
    if (keep !== 'never' && !signal.aborted) dispatch(answerKept({ url, keep, data }));
    return { data };
  } catch (thrown) {
    const error = asFailure(thrown);
    if (error.status === 404 || error.status === 403) dispatch(answerForgotten(url));
    return { error };
  }
};

const providesTags = (_answer: unknown, _error: unknown, { path }: Reading) => [
  { type: 'route' as const, id: path },
];

/** Two endpoints serve every GET of the contract; `useRoute` and `useRouteList` give them types. */
export const api = createApi({
  baseQuery,
  tagTypes: ['route'],
  refetchOnMountOrArgChange: 5,
  endpoints: (build) => ({
    one: build.query<unknown, Reading>({ query: (reading) => reading, providesTags }),
    pages: build.infiniteQuery<Page<unknown>, Reading, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: first, pageParam: cursor }) =>
        cursor
          ? {
              ...first,
              keep: 'never',
              url: `${first.url}${first.url.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`,
            }
          : first,
      providesTags,
    }),
  }),
});

/** The action that reloads whatever open screens have read from these routes. */
export const refreshRoutes = (routes: Route[]) =>
  api.util.invalidateTags(routes.map(({ path }) => ({ type: 'route', id: path })));

export const refreshEverything = () => api.util.invalidateTags(['route']);
