import { z } from 'zod';
import { publicUserSchema } from './accounts';
import {
  done,
  id,
  idParams,
  instant,
  line,
  pageOf,
  pageQuery,
  phoneNumber,
  prose,
  searchText,
} from './fields';
import { photoKeys, photoSchema } from './media';
import { defineRefusals } from './refusals';
import { defineRoutes } from './route';

export const MERCHANT_PAGE_LIMITS = { name: 80, about: 2000, photos: 10 };

export const merchantPagePath = (pageId: string) => `/shop/${pageId}`;

export const merchantPageRefusals = defineRefusals({
  merchant_page_exists: [409, 'You already have a merchant page'],
  merchant_page_hidden: [409, 'This page is hidden until an editor has looked at it'],
});

export const merchantPageSchema = z.object({
  id,
  ownerId: id,
  owner: publicUserSchema,
  name: z.string(),
  about: z.string(),
  phone: z.string(),
  photoKeys: z.array(id),
  photos: z.array(photoSchema),
  verified: z.boolean(),
  /** Set only for its owner and editors, while it is hidden from everyone else. */
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type MerchantPage = z.infer<typeof merchantPageSchema>;

const cardSchema = merchantPageSchema.omit({ phone: true });
export type MerchantPageCard = z.infer<typeof cardSchema>;

const ownPageSchema = merchantPageSchema.extend({
  verification: z.enum(['pending', 'approved', 'rejected']),
});
export type OwnMerchantPage = z.infer<typeof ownPageSchema>;

export const merchantPageInputSchema = z.object({
  name: line(2, MERCHANT_PAGE_LIMITS.name),
  about: prose(0, MERCHANT_PAGE_LIMITS.about).optional(),
  phone: phoneNumber,
  photoKeys: photoKeys(MERCHANT_PAGE_LIMITS.photos).optional(),
});
export type MerchantPageInput = z.output<typeof merchantPageInputSchema>;

export const merchantPageRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/merchant-pages',
    summary: 'Merchant pages in Turkish alphabetical order, without their phone numbers',
    access: 'guest',
    query: pageQuery.extend({ q: searchText.optional() }),
    response: pageOf(cardSchema),
  },
  mine: {
    method: 'GET',
    path: '/me/merchant-page',
    summary: 'My merchant page and where its verification stands, or null',
    access: 'account',
    response: z.object({ page: ownPageSchema.nullable() }),
  },
  detail: {
    method: 'GET',
    path: '/merchant-pages/:id',
    summary: 'One merchant page',
    access: 'guest',
    params: idParams,
    response: merchantPageSchema,
  },
  add: {
    method: 'POST',
    path: '/merchant-pages',
    summary: 'Opens my merchant page, and asks the editors to verify it',
    access: 'resident',
    body: merchantPageInputSchema,
    response: ownPageSchema,
    creates: true,
  },
  edit: {
    method: 'PATCH',
    path: '/merchant-pages/:id',
    summary: 'Changes my page. A new name or phone, or a rejected page, is verified again',
    access: 'resident',
    params: idParams,
    body: merchantPageInputSchema.partial(),
    response: ownPageSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/merchant-pages/:id',
    summary: 'Deletes my merchant page, with its photos',
    access: 'account',
    params: idParams,
    response: done,
  },
});
