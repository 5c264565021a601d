import type { Position } from '@citylife/contract/places';
import { MINUTE } from '@citylife/contract/time';

// The browser's own call, because its timeout leaves out the time spent asking for permission.
export const currentPosition = (patience: number) =>
  new Promise<Position | undefined>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(undefined),
      { timeout: patience, maximumAge: 2 * MINUTE },
    ),
  );
