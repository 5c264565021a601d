export interface EditorActionRow {
  seq: number;
  editorId: string | null;
  /** `subject.verb`, such as `news.remove`. */
  action: string;
  targetId: string;
  /** The editor's own words. Never a copy of users' content, which must be able to vanish. */
  note: string;
  createdAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    editorActions: EditorActionRow;
  }
}
