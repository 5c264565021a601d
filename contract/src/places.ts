import { z } from 'zod';
import { defineRefusals, failsWith } from './refusals';

export interface Position {
  lat: number;
  lng: number;
}

export const placeRefusals = defineRefusals({
  bad_latitude: [400, 'Write a latitude in Turkey, such as 40.2386'],
  bad_longitude: [400, 'Write a longitude in Turkey, such as 33.0322'],
  half_position: [400, 'Give both the latitude and the longitude, or neither'],
});

/** Reads degrees with a decimal point or comma. NaN for anything else. */
export const parseDegrees = (typed: string) =>
  Number(/^\+?(\d{1,3}(?:[.,]\d+)?)\s*°?$/.exec(typed.trim())?.[1]?.replace(',', '.'));

// Turkey's bounds, which catch most slips and most swapped columns.
const degreesBetween = (least: number, most: number, fault: ReturnType<typeof failsWith>) =>
  z
    .number()
    .refine((degrees) => degrees >= least && degrees <= most, fault)
    // Six places are a hand's breadth.
    .overwrite((degrees) => Number(degrees.toFixed(6)));

export const latitude = degreesBetween(35, 43, failsWith(placeRefusals.bad_latitude));
export const longitude = degreesBetween(25, 45, failsWith(placeRefusals.bad_longitude));

export const isWholePosition = ({ lat, lng }: { lat?: number | null; lng?: number | null }) =>
  typeof lat === typeof lng;

export const HALF_POSITION = failsWith(placeRefusals.half_position, { path: ['lat'] });

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

/** As the crow flies. */
export function metresBetween(from: Position, to: Position) {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const across = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const arc = haversine(to.lat - from.lat) + across * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(arc)));
}
