import { lazy } from 'react';
import { screen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Rides: undefined;
    Ride: { id: string };
    OfferRide: undefined;
    MyRides: { show?: 'offers' } | undefined;
  }
}

export const ridesScreens = [
  screen(
    'Rides',
    'rides',
    lazy(() => import('../../screens/resident/rides/search')),
  ),
  screen(
    'Ride',
    'rides/:id',
    lazy(() => import('../../screens/resident/rides/detail')),
  ),
  screen(
    'OfferRide',
    'offer-ride',
    lazy(() => import('../../screens/resident/rides/offer')),
    'resident',
  ),
  screen(
    'MyRides',
    'my-rides',
    lazy(() => import('../../screens/resident/rides/mine')),
    'resident',
  ),
];
