import type { Review } from '@citylife/contract/reviews';

export interface ReviewRow {
  seq: number;
  id: string;
  targetType: Review['targetType'];
  targetId: string;
  authorId: string;
  stars: number;
  text: string;
  hiddenReason: string | null;
  createdAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    reviews: ReviewRow;
    /** One row for each target with a visible review. `score` is the mean in hundredths of a star. */
    ratings: { targetId: string; score: number; count: number };
  }
}
