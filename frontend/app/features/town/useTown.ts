import { requestFor, type RouteOutput } from '@citylife/contract/route';
import { townRoutes, type Neighbourhood } from '@citylife/contract/town';
import { selectKept, useRoute } from '../../hooks/useRoute';
import { useAppState } from '../../hooks/useStore';
import type { AppState } from '../../store';

const TOWN_URL = requestFor(townRoutes.town).url;
const NEIGHBOURHOODS_URL = requestFor(townRoutes.neighbourhoods).url;
const NONE: Neighbourhood[] = [];

/** Runs once, for the whole app. The hooks below only read what it keeps, so rows can afford them. */
export function useFreshTown() {
  useRoute(townRoutes.town, {}, { keep: 'always' });
  useRoute(townRoutes.neighbourhoods, {}, { keep: 'always' });
}

const selectNeighbourhoods = (state: AppState) =>
  (
    selectKept(state, NEIGHBOURHOODS_URL) as
      RouteOutput<typeof townRoutes.neighbourhoods> | undefined
  )?.items ?? NONE;

export const useTown = () =>
  useAppState(
    (state) => selectKept(state, TOWN_URL) as RouteOutput<typeof townRoutes.town> | undefined,
  );

export const useNeighbourhoods = () => useAppState(selectNeighbourhoods);

/** The names for some ids, joined with commas. Empty for none. */
export const useNeighbourhoodNames = (...ids: (string | null | undefined)[]) =>
  useAppState((state) =>
    ids
      .flatMap((id) => selectNeighbourhoods(state).find((known) => known.id === id)?.name ?? [])
      .join(', '),
  );

/** The reader's choice, which persists. Undefined is "All", also for one that no longer exists. */
export const useNeighbourhoodFilter = () =>
  useAppState(
    (state) =>
      selectNeighbourhoods(state).find(({ id }) => id === state.preferences.neighbourhoodId)?.id,
  );
