import type { Kysely } from 'kysely';

/**
 * Every table, by name. Each module adds its own in its `tables.ts`.
 * Instants are epoch milliseconds, flags are 0 or 1 and JSON is text, on both engines.
 */
export interface Tables {
  counters: { name: string; value: number };
  settings: { name: string; value: string };
  rateLimits: { key: string; count: number; resetsAt: number };
  idempotency: { userId: string; key: string; recordId: string; createdAt: number };
}

export type Flag = 0 | 1;
export type Engine = 'sqlite' | 'postgres';

/** Something to query: the database itself, or a write in progress. */
export interface Store {
  readonly engine: Engine;
  readonly query: Kysely<Tables>;
  /** On SQLite, runs SQL without Kysely's queue. Undefined if it has to wait for a write. */
  readonly runNow?: (sql: string, parameters: unknown[]) => unknown[] | undefined;
}

export interface Tx extends Store {
  /** Runs once the write is on disk, in commit order, and never if it is rolled back. */
  afterCommit(effect: () => void): void;
}

export interface Database extends Store {
  /**
   * Runs `work` atomically, and resolves once it is synced to disk. Writes run one at a time
   * across all processes, so what `work` reads cannot change under it. Inside, use only `tx`:
   * on SQLite the database itself waits for the write to end.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
