import type { Store } from '../platform';
import { runSchema } from './schema';

export const reviews = (store: Store) =>
  runSchema(
    store,
    `
    create table reviews (
      seq INT primary key,
      id TEXT not null unique,
      "targetType" TEXT not null,
      "targetId" TEXT not null,
      "authorId" TEXT not null references users (id),
      stars INT not null,
      text TEXT not null,
      "hiddenReason" TEXT,
      "createdAt" INT not null,
      unique ("authorId", "targetId")
    );
    create index "reviewsByTarget" on reviews ("targetId", seq);

    create table ratings ("targetId" TEXT primary key, score INT not null, count INT not null);
    `,
  );
