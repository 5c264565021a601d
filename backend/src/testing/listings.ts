import { listingRoutes } from '@citylife/contract/listings';
import { merchantPageRoutes } from '@citylife/contract/merchantPages';
import type { RouteInput } from '@citylife/contract/route';
import type { Client } from './client';

type ListingBody = RouteInput<typeof listingRoutes.add>['body'];
type ShopBody = RouteInput<typeof merchantPageRoutes.add>['body'];

export const postListing = (
  owner: Client,
  listing?: Partial<ListingBody>,
  idempotencyKey?: string,
) =>
  owner.call(listingRoutes.add, {
    body: {
      section: 'secondhand',
      category: 'furniture',
      title: 'Üçlü koltuk',
      description: 'Temiz kullanıldı.',
      neighbourhoodId: 'fatih',
      ...listing,
    },
    idempotencyKey,
  });

export const openShop = (owner: Client, page?: Partial<ShopBody>) =>
  owner.call(merchantPageRoutes.add, {
    body: { name: 'Çiğdem Çiçekçilik', phone: '0212 123 45 67', ...page },
  });
