import { createSearchIndex, type Store } from '../platform';
import { runSchema } from './schema';

// Each list's index is in that list's order. The columns after `seq` are the usual further
// filters, which can then turn a listing down without reading its row.
export async function listings(store: Store) {
  await runSchema(
    store,
    `
    create table listings (
      seq INT primary key,
      id TEXT not null unique,
      "ownerId" TEXT not null references users (id),
      shelf TEXT,
      "publicUntil" INT,
      category TEXT not null,
      price INT,
      "neighbourhoodId" TEXT references neighbourhoods (id),
      condition TEXT,
      "dealType" TEXT,
      rooms INT,
      "livingRooms" INT,
      m2 REAL,
      "makeKey" TEXT,
      year INT,
      km INT,
      "postedAt" INT not null,
      card TEXT not null,
      "searchText" TEXT not null
    );
    create index "listingsByOwner" on listings ("ownerId", seq);
    create index "listingsByExpiry" on listings ("publicUntil") where "publicUntil" is not null;
    create index "listingsByDate" on listings (shelf, seq, price, "postedAt", year, km, m2)
      where shelf is not null;
    create index "listingsByPrice" on listings (shelf, price, seq, "postedAt", "dealType", category, rooms)
      where shelf is not null;
    create index "listingsOfCategoryByDate" on listings (shelf, category, seq, price, "postedAt", rooms)
      where shelf is not null;
    create index "listingsOfCategoryByPrice" on listings (shelf, category, price, seq, "postedAt", "dealType")
      where shelf is not null;
    create index "listingsOfRoomsByPrice" on listings (shelf, category, rooms, price, seq, "livingRooms", "dealType", m2)
      where shelf is not null and rooms is not null;
    create index "listingsOfMakeByDate" on listings (shelf, "makeKey", seq, year, km, price, category)
      where shelf is not null and "makeKey" is not null;
    create index "listingsOfNeighbourhoodByDate" on listings ("neighbourhoodId", shelf, seq, price, category);
    create index "listingsOfAllSectionsByPrice" on listings (price, seq, shelf);

    create table "merchantPages" (
      seq INT primary key,
      id TEXT not null unique,
      "ownerId" TEXT not null unique references users (id),
      name TEXT not null,
      "nameKey" TEXT not null,
      phone TEXT not null,
      verification TEXT not null,
      "appliedAt" INT not null,
      "hiddenReason" TEXT,
      "createdAt" INT not null,
      photos TEXT not null,
      about TEXT not null,
      "searchText" TEXT not null
    );
    create index "merchantPagesByName" on "merchantPages" ("nameKey", seq);
    create index "merchantPagesByVerification" on "merchantPages" (verification, "appliedAt");
    `,
  );
  await createSearchIndex(store, 'listings');
  await createSearchIndex(store, 'merchantPages');
}
