import { laterScreen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Rides: undefined;
    Ride: { id: string };
    OfferRide: undefined;
    MyRides: { show?: 'offers' } | undefined;
  }
}

export const ridesScreens = [
  laterScreen('Rides', 'rides'),
  laterScreen('Ride', 'rides/:id'),
  laterScreen('OfferRide', 'offer-ride', 'resident'),
  laterScreen('MyRides', 'my-rides', 'resident'),
];
