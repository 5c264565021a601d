import { listingPath, listingRoutes as routes, type Listing } from '@citylife/contract/listings';
import { formatMoney } from '@citylife/contract/money';
import { townClock } from '@citylife/contract/time';
import { endpoint, OK, RawAnswer, type Module, type Platform, type WebApp } from '../../platform';
import { browseListings } from './browse.repository';
import { findListing, listListingsOf, pageListingsOf } from './repository';
import { isPublic } from './rows';
import { createListingService } from './service';

const priceLine = ({ price }: Listing) => price !== null && formatMoney(price);

const joined = (parts: (string | false | null)[], between: string) =>
  parts.filter(Boolean).join(between);

export function createListings(platform: Platform, { webApp }: { webApp: WebApp }): Module {
  const { db, now } = platform;
  const service = createListingService(platform);

  async function sharedContent(id: string) {
    const listing = await findListing(db, id, now());
    if (!listing || !isPublic(listing, now())) return undefined;
    const day = townClock(listing.postedAt).format('DD.MM.YYYY');
    const standing = listing.status === 'sold' ? 'İlan kapandı' : priceLine(listing);
    return {
      title: listing.title,
      // Chat previews show only the start of the text, and the price is what people look for.
      text: joined([standing, listing.description], '\n'),
      byline: `${listing.owner.displayName} · ${day}`,
      photoKey: listing.photoKeys[0],
    };
  }

  return {
    endpoints: [
      endpoint(routes.list, async ({ viewer, query }) => {
        const { items, nextCursor } = await browseListings(db, viewer, query, now());
        return new RawAnswer(
          `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
        );
      }),
      endpoint(routes.mine, ({ viewer, query }) => pageListingsOf(db, viewer.id, query, now())),
      endpoint(routes.detail, ({ viewer, params }) => service.open(db, viewer, params.id)),
      endpoint(routes.add, async ({ viewer, body, writeOnce }) =>
        service.open(db, viewer, await writeOnce((tx) => service.add(tx, viewer, body))),
      ),
      endpoint(routes.edit, ({ viewer, params, body }) =>
        db.write((tx) => service.edit(tx, viewer, params.id, body)),
      ),
      endpoint(routes.renew, ({ viewer, params }) =>
        db.write((tx) => service.renew(tx, viewer, params.id)),
      ),
      endpoint(routes.remove, async ({ viewer, params }) => {
        await db.write((tx) => service.remove(tx, viewer, params.id));
        return OK;
      }),
      endpoint(routes.contact, ({ viewer, params }) =>
        db.write((tx) => service.contact(tx, viewer, params.id)),
      ),
    ],

    pages: (server) => webApp.share(server, listingPath(':id'), sharedContent),

    jobs: [service.expire],

    reportable: [
      {
        targetType: 'listing',
        async describe(store, id) {
          const listing = await findListing(store, id, now());
          if (!listing) return undefined;
          const { category, place, attrs, description } = listing;
          const facts = joined([priceLine(listing), category, attrs.make ?? null, place], ' · ');
          return {
            authorId: listing.ownerId,
            title: listing.title,
            text: joined([description, facts], '\n'),
            photoKeys: listing.photoKeys,
            link: listingPath(id),
            hidden: listing.hiddenReason !== null,
          };
        },
        setVisibility: service.setVisibility,
      },
    ],

    personalData: {
      export: async (store, userId) => ({ listings: await listListingsOf(store, userId, now()) }),
      async erase(tx, userId) {
        for (const { id } of await listListingsOf(tx, userId, now())) {
          await service.setVisibility(tx, id, { to: 'removed' });
        }
      },
    },
  };
}
