import { useSelector } from 'react-redux';
import type { AppState } from '../store';

export const useAppState = useSelector.withTypes<AppState>();

/** The signed-in user, once their profile is filled in. */
export const selectMe = ({ session: { me } }: AppState) => (me?.hasProfile ? me : null);

export const useMe = () => useAppState(selectMe);

export const useIsEditor = () =>
  useAppState((state) => selectMe(state)?.roles.includes('editor') ?? false);

export const useIsOffline = () => useAppState((state) => state.connection.isOffline);
