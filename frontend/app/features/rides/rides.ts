import { DIRECTIONS, journeyOf, rideRoutes, type Direction } from '@citylife/contract/rides';
import type { Option } from '../../components/Chips';
import { requireAccount } from '../../hooks/requireAccount';
import { useRefreshOnTopic } from '../../hooks/useRefreshOnTopic';
import { goTo } from '../../services/navigation';
import { useTown } from '../town';
import { rideText as t } from './texts';

/** Everything that shows seats or bookings, to reload after a write. */
export const RIDE_VIEWS = [
  rideRoutes.search,
  rideRoutes.detail,
  rideRoutes.myBookings,
  rideRoutes.myRides,
];

export const useLiveRides = () => useRefreshOnTopic(['ride'], RIDE_VIEWS);

export const startOffering = async () => (await requireAccount()) && goTo('OfferRide');

/** Gives a function that words a direction with the names of the town and its city. */
export function useJourney() {
  const town = useTown();
  return (direction: Direction) =>
    journeyOf(direction, town?.name || t('town'), town?.cityName || t('city'));
}

export function useDirectionOptions(): Option<Direction>[] {
  const journey = useJourney();
  return DIRECTIONS.map((value) => ({ value, label: journey(value) }));
}

export const seatOptions = (most: number): Option<number>[] =>
  Array.from({ length: most }, (_, index) => ({ value: index + 1, label: String(index + 1) }));
