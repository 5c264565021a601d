import type { Store } from '../platform';
import { runSchema } from './schema';

export const trades = (store: Store) =>
  runSchema(
    store,
    `
    create table tradespeople (
      seq INT primary key,
      id TEXT not null unique,
      "userId" TEXT not null unique references users (id),
      name TEXT not null,
      phone TEXT not null,
      bio TEXT not null,
      "servesWholeTown" INT not null,
      verification TEXT not null,
      "appliedAt" INT not null,
      "isListed" INT not null,
      "hiddenReason" TEXT,
      "completedJobs" INT not null,
      "createdAt" INT not null
    );
    create index "tradespeopleByJobs" on tradespeople ("completedJobs", seq);
    create index "tradespeoplePending" on tradespeople (verification, "appliedAt");

    create table "tradespersonTrades" (
      "tradespersonId" TEXT not null references tradespeople (id) on delete cascade,
      trade TEXT not null,
      primary key ("tradespersonId", trade)
    );
    create index "tradespeopleByTrade" on "tradespersonTrades" (trade, "tradespersonId");

    create table "tradespersonAreas" (
      "tradespersonId" TEXT not null references tradespeople (id) on delete cascade,
      "neighbourhoodId" TEXT not null references neighbourhoods (id),
      primary key ("tradespersonId", "neighbourhoodId")
    );
    create index "tradespeopleByArea" on "tradespersonAreas" ("neighbourhoodId", "tradespersonId");

    create table "tradeJobs" (
      seq INT primary key,
      id TEXT not null unique,
      "tradespersonId" TEXT not null references tradespeople (id) on delete cascade,
      "customerId" TEXT references users (id),
      status TEXT not null,
      "createdAt" INT not null
    );
    create index "tradeJobsByTradesperson" on "tradeJobs" ("tradespersonId", status, seq);
    create index "tradeJobsByCustomer" on "tradeJobs" ("customerId", "tradespersonId", seq);
    `,
  );
