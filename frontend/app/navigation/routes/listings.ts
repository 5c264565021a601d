import { lazy } from 'react';
import { screen } from '../screenEntry';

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
  screen(
    'Listing',
    'listing/:id',
    lazy(() => import('../../screens/resident/listings/detail')),
  ),
  screen(
    'EditListing',
    'listing/:id/edit',
    lazy(() => import('../../screens/resident/listings/edit')),
    'resident',
  ),
  screen(
    'AddListing',
    'add-listing',
    lazy(() => import('../../screens/resident/listings/add')),
    'resident',
  ),
  screen(
    'MyListings',
    'my-listings',
    lazy(() => import('../../screens/resident/listings/mine')),
    'resident',
  ),
  screen(
    'RealEstate',
    'real-estate',
    lazy(() => import('../../screens/resident/listings/realEstate')),
  ),
  screen(
    'Vehicles',
    'vehicles',
    lazy(() => import('../../screens/resident/listings/vehicles')),
  ),
  screen(
    'Shop',
    'shop/:id',
    lazy(() => import('../../screens/resident/listings/shop')),
  ),
  screen(
    'MyShop',
    'my-shop',
    lazy(() => import('../../screens/merchant/shop/overview')),
    'resident',
  ),
  screen(
    'EditShop',
    'my-shop/edit',
    lazy(() => import('../../screens/merchant/shop/edit')),
    'resident',
  ),
];
