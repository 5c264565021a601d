import type { Page } from '@citylife/contract/fields';
import {
  requestFor,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@citylife/contract/route';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Keeping } from '../reducers/snapshots';
import { api, type Reading } from '../services/api';
import type { AppState } from '../store';
import type { Failure } from '../utils/failure';
import { useAppState } from './useStore';

interface Options {
  skip?: boolean;
  /** `recent` by default, and `never` for an editor's routes. */
  keep?: Keeping;
}

/** What a screen needs to show the loading, failed and gone states of something that it reads. */
export interface Loading {
  failure: Failure | undefined;
  reload(): Promise<unknown>;
}

export interface Loaded<Data> extends Loading {
  data: Data | undefined;
}

export interface LoadedList<Item> extends Loading {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  hasMore: boolean;
  loadMore(): void;
}

/** The last answer that this phone got from a URL. */
export const selectKept = ({ snapshots }: AppState, url: string) =>
  snapshots.newestFirst.find((snapshot) => snapshot.url === url)?.data;

function useReading<R extends Route>(route: R, input: RouteInput<R> | undefined, options: Options) {
  const { url } = requestFor(route, input);
  const { keep = route.access === 'editor' ? 'never' : 'recent' } = options;
  const skip = useAppState(
    ({ session }) => options.skip === true || (route.access !== 'guest' && !session.token),
  );
  const reading: Reading | typeof skipToken = skip ? skipToken : { path: route.path, url, keep };
  const kept = useAppState((state) => (skip ? undefined : selectKept(state, url)));
  return { reading, kept, skip } as const;
}

const isGone = (failure?: Failure) => failure?.status === 404 || failure?.status === 403;

/** Reads a route. Until it answers, and while offline, `data` is its last answer on this phone. */
export function useRoute<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options: Options = {},
): Loaded<RouteOutput<R>> {
  const { reading, kept, skip } = useReading(route, input, options);
  const { currentData, error, refetch } = api.endpoints.one.useQuery(reading);
  const failure = error as Failure | undefined;
  return {
    data: isGone(failure) ? undefined : ((currentData ?? kept) as RouteOutput<R> | undefined),
    failure,
    reload: async () => !skip && refetch(),
  };
}

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** Reads a list route page by page, for `PagedList`. */
export function useRouteList<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options: Options = {},
): LoadedList<ItemOf<R>> {
  const { reading, kept, skip } = useReading(route, input, options);
  const { currentData, error, refetch, fetchNextPage, hasNextPage, isFetching } =
    api.endpoints.pages.useInfiniteQuery(reading);
  const failure = error as Failure | undefined;
  const source = currentData ?? (kept as Page<unknown> | undefined);
  const items = useMemo(
    () =>
      source &&
      (('pages' in source
        ? source.pages.flatMap((page) => page.items)
        : source.items) as ItemOf<R>[]),
    [source],
  );
  return {
    items: isGone(failure) ? undefined : items,
    failure,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    reload: async () => !skip && refetch({ refetchCachedPages: false }),
  };
}
