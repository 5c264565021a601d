import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForegroundChange } from './device';

// A browser may refuse the lock, as on a low battery or plain HTTP. Nothing else depends on it.
const refused = () => undefined;

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake() {
  const hold = () => void activateKeepAwakeAsync().catch(refused);
  hold();
  // A browser drops the lock whenever its tab is hidden.
  const stopWatching = onForegroundChange((isInForeground) => isInForeground && hold());
  return () => {
    stopWatching();
    void deactivateKeepAwake().catch(refused);
  };
}
