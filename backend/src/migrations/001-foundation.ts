import type { Store } from '../platform';
import { runSchema } from './schema';

export const foundation = (store: Store) =>
  runSchema(
    store,
    `
    create table counters (name TEXT primary key, value INT not null);
    create table settings (name TEXT primary key, value TEXT not null);
    create table "rateLimits" (key TEXT primary key, count INT not null, "resetsAt" INT not null);
    create index "rateLimitsByEnd" on "rateLimits" ("resetsAt");

    create table neighbourhoods (id TEXT primary key, name TEXT not null, lat REAL, lng REAL);

    create table users (
      id TEXT primary key,
      phone TEXT not null unique,
      "displayName" TEXT not null,
      "neighbourhoodId" TEXT references neighbourhoods (id),
      roles TEXT not null,
      "officialTitle" TEXT,
      "officialNeighbourhoodIds" TEXT,
      "termsAcceptedAt" INT,
      "suspendedUntil" INT,
      "createdAt" INT not null
    );
    create index "usersByNeighbourhood" on users ("neighbourhoodId");

    create table sessions (
      "tokenHash" TEXT primary key,
      "userId" TEXT not null references users (id) on delete cascade,
      "createdAt" INT not null
    );
    create index "sessionsByUser" on sessions ("userId");

    create table "signInCodes" (phone TEXT primary key, "codeHash" TEXT not null, "expiresAt" INT not null);

    create table blocks (
      "userId" TEXT not null references users (id) on delete cascade,
      "blockedId" TEXT not null references users (id) on delete cascade,
      primary key ("userId", "blockedId")
    );
    create index "blocksByBlocked" on blocks ("blockedId");

    create table idempotency (
      "userId" TEXT not null references users (id) on delete cascade,
      key TEXT not null,
      "recordId" TEXT not null,
      "createdAt" INT not null,
      primary key ("userId", key)
    );
    create index "idempotencyByAge" on idempotency ("createdAt");

    create table media (
      key TEXT primary key,
      "ownerId" TEXT references users (id),
      width INT not null,
      height INT not null,
      blurhash TEXT not null,
      "createdAt" INT not null,
      "expiresAt" INT
    );
    create index "mediaByOwner" on media ("ownerId");
    create index "mediaByExpiry" on media ("expiresAt") where "expiresAt" is not null;

    create table "mediaUses" (
      "recordId" TEXT not null,
      key TEXT not null references media (key) on delete cascade,
      "isPublic" INT not null,
      primary key ("recordId", key)
    );
    create index "mediaUsesByKey" on "mediaUses" (key);

    create table notifications (
      seq INT primary key,
      topic TEXT not null,
      heading TEXT not null,
      body TEXT not null,
      link TEXT not null,
      "recordId" TEXT not null,
      "partId" TEXT,
      "actorId" TEXT references users (id) on delete cascade,
      "createdAt" INT not null
    );
    create index "notificationsByRecord" on notifications ("recordId");
    create index "notificationsByPart" on notifications ("partId");
    create index "notificationsByActor" on notifications ("actorId");
    create index "notificationsByAge" on notifications ("createdAt");

    create table inbox (
      "userId" TEXT not null references users (id) on delete cascade,
      seq INT not null references notifications (seq) on delete cascade,
      "isRead" INT not null,
      primary key ("userId", seq)
    );
    create index "inboxByNotification" on inbox (seq);

    create table "mutedTopics" (
      "userId" TEXT not null references users (id) on delete cascade,
      topic TEXT not null,
      primary key ("userId", topic)
    );

    create table "editorActions" (
      seq INT primary key,
      "editorId" TEXT references users (id) on delete set null,
      action TEXT not null,
      "targetId" TEXT not null,
      note TEXT not null,
      "createdAt" INT not null
    );
    create index "editorActionsByEditor" on "editorActions" ("editorId");
    `,
  );
