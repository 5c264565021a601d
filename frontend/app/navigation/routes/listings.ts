import { laterScreen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Listing: { id: string };
    EditListing: { id: string };
    AddListing: { section?: string } | undefined;
    MyListings: undefined;
    RealEstate: undefined;
    Vehicles: undefined;
    Shop: { id: string };
    MyShop: undefined;
    EditShop: undefined;
  }
}

export const listingsScreens = [
  laterScreen('Listing', 'listing/:id'),
  laterScreen('EditListing', 'listing/:id/edit', 'resident'),
  laterScreen('AddListing', 'add-listing', 'resident'),
  laterScreen('MyListings', 'my-listings', 'resident'),
  laterScreen('RealEstate', 'real-estate'),
  laterScreen('Vehicles', 'vehicles'),
  laterScreen('Shop', 'shop/:id'),
  laterScreen('MyShop', 'my-shop', 'resident'),
  laterScreen('EditShop', 'my-shop/edit', 'resident'),
];
