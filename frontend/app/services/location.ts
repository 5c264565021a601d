import type { Position } from '@citylife/contract/places';
import { MINUTE } from '@citylife/contract/time';
import * as Location from 'expo-location';

async function locate(patience: number) {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE })) ??
    Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }),
      new Promise<null>((resolve) => setTimeout(resolve, patience, null)),
    ])
  );
}

/** Undefined if it is denied, off, or not found within `patience` ms of being allowed. */
export async function currentPosition(patience: number): Promise<Position | undefined> {
  const found = await locate(patience).catch(() => null);
  return found ? { lat: found.coords.latitude, lng: found.coords.longitude } : undefined;
}
