import type { Position } from '@citylife/contract/places';
import { openOutside } from './links';

/** A phone hands these links to its maps app, and a desktop shows the route in a new tab. */
export const openDirections = ({ lat, lng }: Position) =>
  openOutside(
    /iPhone|iPad|Macintosh/.test(navigator.userAgent)
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
