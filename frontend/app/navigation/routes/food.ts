import { lazy } from 'react';
import { screen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Restaurant: { id: string };
    Cart: undefined;
    Checkout: undefined;
    Orders: undefined;
    Order: { id: string };
    RateOrder: { id: string };
    /** `id` is a restaurant's or a tradesperson's. */
    Reviews: { id: string };
    Merchant: undefined;
    MerchantOrder: { id: string };
    MenuEditor: undefined;
    DishEditor: { id?: string } | undefined;
    RestaurantEditor: undefined;
  }
}

export const foodScreens = [
  screen(
    'Restaurant',
    'restaurants/:id',
    lazy(() => import('../../screens/resident/food/menu')),
  ),
  screen(
    'Cart',
    'cart',
    lazy(() => import('../../screens/resident/food/cart')),
  ),
  screen(
    'Checkout',
    'checkout',
    lazy(() => import('../../screens/resident/food/checkout')),
    'resident',
  ),
  screen(
    'Orders',
    'orders',
    lazy(() => import('../../screens/resident/food/orders')),
    'resident',
  ),
  screen(
    'Order',
    'orders/:id',
    lazy(() => import('../../screens/resident/food/tracking')),
    'resident',
  ),
  screen(
    'RateOrder',
    'orders/:id/rate',
    lazy(() => import('../../screens/resident/food/rate')),
    'resident',
  ),
  screen(
    'Reviews',
    'reviews/:id',
    lazy(() => import('../../screens/resident/food/reviews')),
  ),
  // Open to any resident, since an applicant has no merchant role yet.
  screen(
    'Merchant',
    'merchant',
    lazy(() => import('../../screens/merchant/panel')),
    'resident',
  ),
  screen(
    'MerchantOrder',
    'merchant/orders/:id',
    lazy(() => import('../../screens/merchant/order')),
    'resident',
  ),
  screen(
    'MenuEditor',
    'merchant/menu',
    lazy(() => import('../../screens/merchant/menu')),
    'resident',
  ),
  screen(
    'DishEditor',
    'merchant/dish',
    lazy(() => import('../../screens/merchant/dish')),
    'resident',
  ),
  screen(
    'RestaurantEditor',
    'merchant/page',
    lazy(() => import('../../screens/merchant/page')),
    'resident',
  ),
];
