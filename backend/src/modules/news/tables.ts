import type { NewsKind, ProblemStatus } from '@citylife/contract/news';
import type { Flag } from '../../platform';

export type Mark = 'vote' | 'saved' | 'meToo';

export interface CommentRow {
  seq: number;
  id: string;
  newsId: string;
  threadSeq: number;
  parentId: string | null;
  authorId: string | null;
  hiddenReason: string | null;
  createdAt: number;
  text: string;
}

declare module '../../platform/database/types' {
  interface Tables {
    /**
     * `card` is the item's public JSON, less its author, ready to send. The other columns are
     * derived from it for indexes. A removed item leaves an empty row, so phones can learn of it.
     */
    news: {
      seq: number;
      id: string;
      revision: number;
      status: 'published' | 'hidden' | 'removed';
      kind: NewsKind;
      authorId: string | null;
      openProblemKey: string | null;
      featuredUntil: number | null;
      isPinned: Flag;
      isSyndicated: Flag;
      pollClosesAt: number | null;
      card: string;
    };
    newsTexts: { seq: number; body: string; hiddenReason: string | null; searchText: string };
    /** One row for each feed that lists an item. */
    newsFeeds: { feed: string; seq: number };
    /** No time is kept, so a vote cannot be matched to a change in the counts. */
    newsMarks: { userId: string; seq: number; mark: Mark; optionId: string | null };
    newsVersions: {
      id: string;
      seq: number;
      revision: number;
      title: string;
      body: string;
      replacedAt: number;
    };
    problemSteps: {
      seq: number;
      revision: number;
      status: ProblemStatus;
      note: string;
      userId: string | null;
      createdAt: number;
    };
    comments: CommentRow;
  }
}
