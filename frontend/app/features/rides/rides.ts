import { journeyOf, rideRoutes, type Direction } from '@citylife/contract/rides';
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

function usePlaces() {
  const settings = useTown();
  return { town: settings?.name || t('town'), city: settings?.cityName || t('city') };
}

export function useJourney(direction: Direction) {
  const { town, city } = usePlaces();
  return journeyOf(direction, town, city);
}

export function useDirectionOptions(): Option<Direction>[] {
  const { town, city } = usePlaces();
  return [
    { value: 'to_city', label: t('towards', { place: city }) },
    { value: 'to_town', label: t('towards', { place: town }) },
  ];
}

export const seatOptions = (most: number): Option<number>[] =>
  Array.from({ length: most }, (_, index) => ({ value: index + 1, label: String(index + 1) }));
