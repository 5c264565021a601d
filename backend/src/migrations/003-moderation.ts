import type { Store } from '../platform';
import { runSchema } from './schema';

export const moderation = (store: Store) =>
  runSchema(
    store,
    `
    create table reports (
      id TEXT primary key,
      "targetType" TEXT not null,
      "targetId" TEXT not null,
      "reporterId" TEXT references users (id),
      reason TEXT not null,
      note TEXT not null,
      "createdAt" INT not null,
      "resolvedAt" INT,
      unique ("targetType", "targetId", "reporterId")
    );
    create index "reportsByReporter" on reports ("reporterId");
    create index "reportsByResolution" on reports ("resolvedAt") where "resolvedAt" is not null;

    create table "reportCases" (
      seq INT primary key,
      "targetType" TEXT not null,
      "targetId" TEXT not null,
      "isHidden" INT not null,
      "openedAt" INT not null,
      unique ("targetType", "targetId")
    );
    create index "reportCasesInTurn" on "reportCases" ("isHidden" desc, seq);

    create index "usersSuspended" on users ("suspendedUntil", id) where "suspendedUntil" is not null;
    create table "suspendedNumbers" ("phoneHash" TEXT primary key, until INT not null);

    create index "usersInOffice" on users ("officialTitle") where "officialTitle" is not null;
    create table "officeApplications" (
      id TEXT primary key,
      "userId" TEXT not null unique references users (id),
      title TEXT not null,
      "neighbourhoodIds" TEXT not null,
      note TEXT not null,
      status TEXT not null,
      "createdAt" INT not null
    );
    create index "officeApplicationsInTurn" on "officeApplications" (status, "createdAt");
    `,
  );
