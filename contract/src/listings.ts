import { z } from 'zod';
import { publicUserSchema } from './accounts';
import {
  done,
  id,
  idParams,
  instant,
  kurus,
  line,
  pageOf,
  pageQuery,
  prose,
  queryInt,
  searchText,
} from './fields';
import {
  attrsSchema,
  CONDITIONS,
  DEAL_TYPES,
  LISTING_SECTIONS,
  makeField,
  roomsField,
  takesCategory,
} from './listingAttrs';
import { photoKeys, photoSchema } from './media';
import { defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';

export const LISTING_DAYS = 30;
export const LISTING_LIMITS = { title: 120, description: 5000, place: 80, photos: 10 };
export const LISTING_SORTS = ['newest', 'oldest', 'price_asc', 'price_desc'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

export const listingPath = (listingId: string) => `/listing/${listingId}`;

export const listingRefusals = defineRefusals({
  unknown_listing_category: [400, 'Choose a category from the list'],
  listing_place_required: [400, 'Choose a neighbourhood, or name the place outside town'],
  listing_sold: [409, 'This listing has been closed by its owner'],
  listing_hidden: [409, 'This listing is hidden until an editor has looked at it'],
  seller_unreachable: [403, 'You cannot contact this person'],
});

/** It never holds a phone number: see the `contact` route. */
export const listingSchema = z.object({
  id,
  ownerId: id,
  owner: publicUserSchema,
  section: z.enum(LISTING_SECTIONS),
  category: z.string(),
  title: z.string(),
  description: z.string(),
  price: z.int().nullable(),
  currency: z.literal('TRY'),
  photoKeys: z.array(id),
  photos: z.array(photoSchema),
  /** Null in the town's surroundings, where `place` says where it is. */
  neighbourhoodId: id.nullable(),
  place: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  attrs: attrsSchema,
  /** A removed listing is a 404, so that status is never seen. */
  status: z.enum(['active', 'sold', 'expired', 'removed']),
  /** Set only for its owner and editors, while it is hidden from everyone else. */
  hiddenReason: z.string().nullable(),
  createdAt: instant,
  /** The date that lists go by: `createdAt`, or the last renewal after it had expired. */
  postedAt: instant,
  expiresAt: instant,
});
export type Listing = z.infer<typeof listingSchema>;

const category = line(1, 40);

const contentSchema = z.object({
  category,
  title: line(3, LISTING_LIMITS.title),
  description: prose(0, LISTING_LIMITS.description).optional(),
  price: kurus.nullish(),
  neighbourhoodId: id.nullish(),
  place: line(2, LISTING_LIMITS.place).nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  photoKeys: photoKeys(LISTING_LIMITS.photos).optional(),
  attrs: attrsSchema.optional(),
});

export const listingInputSchema = contentSchema
  .extend({ section: z.enum(LISTING_SECTIONS) })
  .refine(
    (listing) => takesCategory(listing.section, listing.category),
    failsWith(listingRefusals.unknown_listing_category, { path: ['category'] }),
  )
  .refine(
    (listing) => listing.neighbourhoodId ?? listing.place,
    failsWith(listingRefusals.listing_place_required, { path: ['neighbourhoodId'] }),
  );
export type ListingInput = z.output<typeof listingInputSchema>;

const listingEditSchema = contentSchema.extend({ status: z.enum(['active', 'sold']) }).partial();
export type ListingEdit = z.output<typeof listingEditSchema>;

export const listingFilterSchema = z
  .object({
    section: z.enum(LISTING_SECTIONS),
    q: searchText,
    category,
    minPrice: queryInt,
    maxPrice: queryInt,
    neighbourhoodId: id,
    /** True for only what is outside town, false for only what is in it. */
    surroundings: z.stringbool(),
    postedWithinDays: queryInt.min(1).max(3650),
    condition: z.enum(CONDITIONS),
    dealType: z.enum(DEAL_TYPES),
    rooms: roomsField,
    minM2: queryInt,
    maxM2: queryInt,
    make: makeField,
    minYear: queryInt,
    maxYear: queryInt,
    minKm: queryInt,
    maxKm: queryInt,
    sort: z.enum(LISTING_SORTS),
  })
  .partial();
export type ListingFilter = z.output<typeof listingFilterSchema>;

export const listingRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/listings',
    summary: 'Active listings, newest first by default. By price, those with none come last',
    access: 'guest',
    query: listingFilterSchema.extend(pageQuery.shape),
    response: pageOf(listingSchema),
  },
  mine: {
    method: 'GET',
    path: '/me/listings',
    summary: 'My listings, with the sold, expired and hidden ones',
    access: 'account',
    query: pageQuery,
    response: pageOf(listingSchema),
  },
  detail: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'One listing. An expired or hidden one is a 404, except to its owner',
    access: 'guest',
    params: idParams,
    response: listingSchema,
  },
  add: {
    method: 'POST',
    path: '/listings',
    summary: 'Posts a listing for 30 days, in a neighbourhood or at a `place` outside town',
    access: 'resident',
    body: listingInputSchema,
    response: listingSchema,
    creates: true,
  },
  edit: {
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Changes my listing, or marks it sold or active. `attrs` is replaced whole',
    access: 'resident',
    params: idParams,
    body: listingEditSchema,
    response: listingSchema,
  },
  renew: {
    method: 'POST',
    path: '/listings/:id/renew',
    summary: 'Makes my listing active for 30 days from now. One that had expired goes on top',
    access: 'resident',
    params: idParams,
    response: listingSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Deletes my listing, with its photos',
    access: 'account',
    params: idParams,
    response: done,
  },
  contact: {
    method: 'POST',
    path: '/listings/:id/contact',
    summary: 'The seller’s phone number. Each call counts against a limit',
    access: 'resident',
    params: idParams,
    response: z.object({ phone: z.string() }),
  },
});
