import { laterScreen } from '../screenEntry';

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
  laterScreen('Restaurant', 'restaurants/:id'),
  laterScreen('Cart', 'cart'),
  laterScreen('Checkout', 'checkout', 'resident'),
  laterScreen('Orders', 'orders', 'resident'),
  laterScreen('Order', 'orders/:id', 'resident'),
  laterScreen('RateOrder', 'orders/:id/rate', 'resident'),
  laterScreen('Reviews', 'reviews/:id'),
  // Open to any resident, since an applicant has no merchant role yet.
  laterScreen('Merchant', 'merchant', 'resident'),
  laterScreen('MerchantOrder', 'merchant/orders/:id', 'resident'),
  laterScreen('MenuEditor', 'merchant/menu', 'resident'),
  laterScreen('DishEditor', 'merchant/dish', 'resident'),
  laterScreen('RestaurantEditor', 'merchant/page', 'resident'),
];
