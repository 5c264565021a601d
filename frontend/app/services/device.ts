import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SERVER_URL } from './serverAddress';

// By default NetInfo probes a Google host. Our own requests tell us whether the server is there.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityShouldRun: () => false,
});

export const onNetworkChange = (listener: (connected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export function onForegroundChange(listener: (isInForeground: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export const isInForeground = () => AppState.currentState === 'active';
