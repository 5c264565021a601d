import { z } from 'zod';
import { done, id, idParams, kurus, line, pageOf, pageQuery, phoneNumber, prose } from './fields';
import { photoKeys, photoSchema } from './media';
import { defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';

export const MAX_DISHES = 500;
export const MAX_RESTAURANT_PHOTOS = 4;
export const MAX_ABOUT_LENGTH = 500;

export const restaurantRefusals = defineRefusals({
  has_restaurant: [409, 'You already have a restaurant'],
  menu_full: [409, 'A menu holds at most {{limit}} dishes'],
  dish_needs_price: [400, 'Enter a price above 0 TL'],
});

export const restaurantSchema = z.object({
  id,
  ownerId: id,
  name: z.string(),
  about: z.string(),
  neighbourhoodId: id,
  phone: z.string(),
  photos: z.array(photoSchema),
  isOpen: z.boolean(),
  minOrder: z.int(),
  deliveryFee: z.int(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** Only its owner and editors see one that is not `verified`. */
  status: z.enum(['pending', 'verified', 'rejected']),
  /** Set while reports have hidden it from everyone else. */
  hiddenReason: z.string().nullable(),
  /** The viewer's own. */
  isFavourite: z.boolean(),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const isListed = ({ status, hiddenReason }: Pick<Restaurant, 'status' | 'hiddenReason'>) =>
  status === 'verified' && hiddenReason === null;

export const restaurantInputSchema = z.object({
  name: line(2, 60),
  neighbourhoodId: id,
  phone: phoneNumber,
  minOrder: kurus,
  deliveryFee: kurus,
  about: prose(0, MAX_ABOUT_LENGTH).optional(),
  photoKeys: photoKeys(MAX_RESTAURANT_PHOTOS).optional(),
});
export type RestaurantInput = z.output<typeof restaurantInputSchema>;

const restaurantChangesSchema = restaurantInputSchema.extend({ isOpen: z.boolean() }).partial();
export type RestaurantChanges = z.output<typeof restaurantChangesSchema>;

export const restaurantQuery = pageQuery.extend({
  sort: z.enum(['rating', 'name']).default('rating'),
  favourites: z.stringbool().optional(),
  neighbourhoodId: id.optional(),
});
export type RestaurantQuery = z.output<typeof restaurantQuery>;

export const menuItemSchema = z.object({
  id,
  restaurantId: id,
  section: z.string(),
  name: z.string(),
  price: z.int(),
  available: z.boolean(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

export const menuItemInputSchema = z.object({
  section: line(1, 40),
  name: line(1, 80),
  price: kurus.refine(Boolean, failsWith(restaurantRefusals.dish_needs_price)),
  available: z.boolean().optional(),
});

export const restaurantRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/restaurants',
    summary: 'Verified restaurants, by rating or by name',
    access: 'guest',
    query: restaurantQuery,
    response: pageOf(restaurantSchema),
  },
  one: {
    method: 'GET',
    path: '/restaurants/:id',
    summary: 'A restaurant',
    access: 'guest',
    params: idParams,
    response: restaurantSchema,
  },
  mine: {
    method: 'GET',
    path: '/me/restaurant',
    summary: 'The restaurant that I run or have applied for',
    access: 'account',
    response: z.object({ restaurant: restaurantSchema.nullable() }),
  },
  apply: {
    method: 'POST',
    path: '/restaurants',
    summary: 'Applies with my restaurant, which is listed once an editor verifies it',
    access: 'resident',
    body: restaurantInputSchema,
    response: restaurantSchema,
    creates: true,
  },
  change: {
    method: 'PATCH',
    path: '/restaurants/:id',
    summary: 'Opens, closes or edits my restaurant. Editing a rejected one applies again',
    access: 'resident',
    params: idParams,
    body: restaurantChangesSchema,
    response: restaurantSchema,
  },
  favourite: {
    method: 'PUT',
    path: '/restaurants/:id/favourite',
    summary: 'Adds a restaurant to my favourites, or takes it out',
    access: 'resident',
    params: idParams,
    body: z.object({ isFavourite: z.boolean() }),
    response: restaurantSchema,
  },
});

export const menuRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/restaurants/:id/menu-items',
    summary: 'A whole menu on one page, in the order that its dishes were added',
    access: 'guest',
    params: idParams,
    response: pageOf(menuItemSchema),
  },
  add: {
    method: 'POST',
    path: '/restaurants/:id/menu-items',
    summary: 'Adds a dish to my menu',
    access: 'resident',
    params: idParams,
    body: menuItemInputSchema,
    response: menuItemSchema,
    creates: true,
  },
  change: {
    method: 'PATCH',
    path: '/menu-items/:id',
    summary: 'Edits a dish, or withdraws it with `available: false`',
    access: 'resident',
    params: idParams,
    body: menuItemInputSchema.partial(),
    response: menuItemSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/menu-items/:id',
    summary: 'Deletes a dish. Past orders keep their copy of it',
    access: 'resident',
    params: idParams,
    response: done,
  },
});
