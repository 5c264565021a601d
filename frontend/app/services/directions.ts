import type { Position } from '@citylife/contract/places';
import { Platform } from 'react-native';
import { openOutside } from './links';

/** Opens the device's maps app at a place. Android lets the user choose which. */
export const openDirections = ({ lat, lng }: Position) =>
  openOutside(
    Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
