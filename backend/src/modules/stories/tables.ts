export interface StoryRow {
  seq: number;
  id: string;
  authorId: string;
  neighbourhoodId: string | null;
  photoKey: string;
  hiddenReason: string | null;
  createdAt: number;
  expiresAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    stories: StoryRow;
  }
}
