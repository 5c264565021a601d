// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { DishRow, MenuList, Quantity, sectionsOf } from './DishParts';
export {
  ANSWER_MINUTES,
  Bill,
  DeliveryFacts,
  OrderCard,
  OrderTimeline,
  StatusTag,
} from './OrderParts';
export { browseRestaurants, PricedCart, type Priced } from './PricedCart';
export { FavouriteButton, RestaurantFacts } from './RestaurantParts';
export { foodText, statusText } from './texts';
export { useCart } from './useCart';
export { canRate, moveOrder, ORDER_READS, useOrder } from './useOrder';
