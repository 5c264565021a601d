import type { Store } from '../platform';
import { runSchema } from './schema';

export const food = (store: Store) =>
  runSchema(
    store,
    `
    create table restaurants (
      seq INT primary key,
      id TEXT not null unique,
      "ownerId" TEXT not null unique references users (id),
      name TEXT not null,
      "nameKey" TEXT not null,
      about TEXT not null,
      "neighbourhoodId" TEXT not null references neighbourhoods (id),
      phone TEXT not null,
      photos TEXT not null,
      "isOpen" INT not null,
      "minOrder" INT not null,
      "deliveryFee" INT not null,
      status TEXT not null,
      "hiddenReason" TEXT,
      "menuRevision" INT not null,
      "lastOrderNumber" INT not null,
      "appliedAt" INT not null
    );
    create index "restaurantsByName" on restaurants (status, "nameKey", seq);

    create table favourites (
      "userId" TEXT not null references users (id),
      "restaurantId" TEXT not null references restaurants (id) on delete cascade,
      primary key ("userId", "restaurantId")
    );
    create index "favouritesByRestaurant" on favourites ("restaurantId");

    create table "menuItems" (
      seq INT primary key,
      id TEXT not null unique,
      "restaurantId" TEXT not null references restaurants (id) on delete cascade,
      section TEXT not null,
      name TEXT not null,
      price INT not null,
      "formerPrice" INT not null,
      available INT not null
    );
    create index "menuItemsByRestaurant" on "menuItems" ("restaurantId", seq);

    create table orders (
      seq INT primary key,
      id TEXT not null unique,
      number INT not null,
      "userId" TEXT references users (id),
      "restaurantId" TEXT not null,
      "restaurantName" TEXT not null,
      status TEXT not null,
      stage TEXT not null,
      "deliveryFee" INT not null,
      "payMethod" TEXT not null,
      "cancelCause" TEXT,
      rating INT,
      "createdAt" INT not null,
      "cancelReason" TEXT not null,
      address TEXT not null,
      note TEXT not null,
      lines TEXT not null,
      steps TEXT not null
    );
    create index "ordersByRestaurant" on orders ("restaurantId", stage, seq);
    create index "ordersByCustomer" on orders ("userId", seq);
    create index "ordersWaiting" on orders ("createdAt") where stage = 'waiting';
    `,
  );
