export { CancelSheet } from './CancelSheet';
export { MyRestaurant, RESTAURANT_READS } from './MyRestaurant';
export { restaurantSteps } from './restaurantSteps';
export { Suggestions } from './Suggestions';
export { merchantText } from './texts';
export { Ticket, ticketTitle } from './Ticket';
