import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Database, Store, Tx } from './database';
import type { Endpoint } from './http/endpoint';
import type { Limits } from './limits';
import type { Realtime, RoomGuards } from './realtime';
import type { Settings } from './settings';

/** What every module may use. Other modules that it needs are passed beside it, by `app.ts`. */
export interface Platform {
  db: Database;
  now: () => number;
  limits: Limits;
  realtime: Realtime;
  settings: Settings;
  log: FastifyBaseLogger;
}

/**
 * Timed work, run every few seconds by every process. It finds what is due in the database and
 * marks it done in the same write, so it survives a restart and happens once.
 */
export type Job = (tx: Tx) => Promise<void>;

export type Visibility = { to: 'published' } | { to: 'hidden'; reason: string } | { to: 'removed' };

/** A kind of content that users can report, and editors can restore or remove. */
export interface Reportable {
  targetType: string;
  /** Undefined once it is gone for good. */
  describe(
    store: Store,
    id: string,
  ): Promise<
    | {
        authorId: string | null;
        title: string;
        text: string;
        photoKeys: string[];
        /** The app path that shows it. */
        link: string;
        hidden: boolean;
      }
    | undefined
  >;
  /** Takes effect everywhere: lists, photos, notifications and open screens. */
  setVisibility(tx: Tx, id: string, visibility: Visibility): Promise<void>;
}

/** A kind of application that waits for an editor. */
export interface Verifiable {
  subjectType: string;
  /** The oldest ones that wait, at most `limit`. */
  pending(
    store: Store,
    limit: number,
  ): Promise<
    {
      id: string;
      ownerId: string;
      name: string;
      details: string[];
      phone: string;
      createdAt: number;
    }[]
  >;
  /** Refuses with 404 if it is not waiting. */
  decide(
    tx: Tx,
    id: string,
    approved: boolean,
  ): Promise<{ ownerId: string; name: string; link: string }>;
}

/** A module's share of “download my data” and “delete my account”. */
export interface PersonalData {
  export(store: Store, userId: string): Promise<Record<string, unknown>>;
  /** Leaves no row that refers to the user. `posts` also deletes the text that would be kept. */
  erase(tx: Tx, userId: string, options: { posts: boolean }): Promise<void>;
}

export interface Module {
  endpoints: Endpoint[];
  /** Adds addresses outside the API, such as share pages. */
  pages?(server: FastifyInstance): void;
  rooms?: RoomGuards;
  jobs?: Job[];
  reportable?: Reportable[];
  verifiable?: Verifiable[];
  personalData?: PersonalData;
}
