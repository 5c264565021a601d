import { createSearchIndex, type Store } from '../platform';
import { runSchema } from './schema';

export async function news(store: Store) {
  await runSchema(
    store,
    `
    create table news (
      seq INT primary key,
      id TEXT not null unique,
      revision INT not null,
      status TEXT not null,
      kind TEXT not null,
      "authorId" TEXT references users (id),
      "openProblemKey" TEXT,
      "featuredUntil" INT,
      "isPinned" INT not null,
      "isSyndicated" INT not null,
      "pollClosesAt" INT,
      card TEXT not null
    );
    create index "newsByRevision" on news (revision);
    create index "newsByAuthor" on news ("authorId", seq);
    create index "newsOpenProblems" on news ("openProblemKey", seq) where "openProblemKey" is not null;
    create index "newsFeatured" on news ("featuredUntil") where "featuredUntil" is not null;
    create index "newsSyndicated" on news (seq) where "isSyndicated" = 1;
    create index "newsOpenPolls" on news ("pollClosesAt") where "pollClosesAt" is not null;

    create table "newsTexts" (
      seq INT primary key references news (seq),
      body TEXT not null,
      "hiddenReason" TEXT,
      "searchText" TEXT not null
    );

    create table "newsFeeds" (feed TEXT not null, seq INT not null references news (seq), primary key (feed, seq));
    create index "newsFeedsByItem" on "newsFeeds" (seq);

    create table "newsMarks" (
      "userId" TEXT not null references users (id),
      seq INT not null references news (seq),
      mark TEXT not null,
      "optionId" TEXT,
      primary key ("userId", seq, mark)
    );
    create index "newsMarksByItem" on "newsMarks" (seq, mark);

    create table "newsVersions" (
      id TEXT primary key,
      seq INT not null references news (seq),
      revision INT not null,
      title TEXT not null,
      body TEXT not null,
      "replacedAt" INT not null
    );
    create index "newsVersionsByItem" on "newsVersions" (seq, revision);

    create table "problemSteps" (
      seq INT not null references news (seq),
      revision INT not null,
      status TEXT not null,
      note TEXT not null,
      "userId" TEXT references users (id),
      "createdAt" INT not null,
      primary key (seq, revision)
    );
    create index "problemStepsByUser" on "problemSteps" ("userId");

    create table comments (
      seq INT primary key,
      id TEXT not null unique,
      "newsId" TEXT not null references news (id),
      "threadSeq" INT not null,
      "parentId" TEXT,
      "authorId" TEXT references users (id),
      "hiddenReason" TEXT,
      "createdAt" INT not null,
      text TEXT not null
    );
    create index "commentsByThread" on comments ("newsId", "threadSeq" desc, seq);
    create index "commentsByAuthor" on comments ("authorId");

    create table stories (
      seq INT primary key,
      id TEXT not null unique,
      "authorId" TEXT not null references users (id),
      "neighbourhoodId" TEXT references neighbourhoods (id),
      "photoKey" TEXT not null references media (key),
      "hiddenReason" TEXT,
      "createdAt" INT not null,
      "expiresAt" INT not null
    );
    create index "storiesByExpiry" on stories ("expiresAt");
    create index "storiesByPhoto" on stories ("photoKey");
    `,
  );
  await createSearchIndex(store, 'newsTexts');
}
