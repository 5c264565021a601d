import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Server } from 'socket.io';
import type { Database } from './database';
import { createPool } from './database/postgres';
import { newId } from './ids';

/** The adapter sweeps this table, so it must exist. It stays empty. */
export const RELAY_TABLE = 'socket_io_attachments';

// The adapter puts a message of over 8,000 bytes in its table, where users' text would lie about
// and later messages would overtake it. As base64, a piece of this size stays below that.
const PIECE_BYTES = 5400;

interface Piece {
  sender: string;
  /** Counts up through all of a sender's pieces, so that a lost one is noticed. */
  number: number;
  isFirst: boolean;
  isLast: boolean;
  data: string;
}

interface Listeners<Message> {
  onMessage(message: Message): void;
  /** Some messages were lost. */
  onGap(): void;
  onError(error: unknown): void;
}

/** Joins each sender's pieces up again. */
export function createAssembler<Message>({ onMessage, onGap }: Listeners<Message>) {
  const senders = new Map<string, { next: number; parts: Buffer[] | undefined }>();
  return ({ sender, number, isFirst, isLast, data }: Piece) => {
    const known = senders.get(sender);
    const isInTurn = known?.next === number;
    if (known && !isInTurn) onGap();
    const parts = isFirst ? [] : isInTurn ? known.parts : undefined;
    parts?.push(Buffer.from(data, 'base64'));
    senders.set(sender, { next: number + 1, parts: isLast ? undefined : parts });
    if (isLast && parts) {
      for (const message of JSON.parse(Buffer.concat(parts).toString()) as Message[]) {
        onMessage(message);
      }
    }
  };
}

/** Carries messages to the other processes on this PostgreSQL, in the order they were sent. */
export async function openRelay<Message>(
  io: Server,
  db: Database,
  url: string,
  listeners: Listeners<Message>,
) {
  const { onGap, onError } = listeners;
  await db.write(({ query }) =>
    sql`create unlogged table if not exists ${sql.table(RELAY_TABLE)}
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(query),
  );
  // A single connection sends, because several would race each other.
  const [sending, listening] = [createPool(url, onError, 1), createPool(url, onError, 1)];
  const link = new EventEmitter();

  async function connect() {
    const client = await listening.connect();
    // The adapter replaces a connection that ends, but does not give it back.
    client.once('end', () => client.release(true));
    // Its first query is LISTEN.
    client.once('drain', () => link.emit('listening'));
    return client;
  }
  const pool = { connect, query: sending.query.bind(sending) } as Pool;
  io.adapter(createAdapter(pool, { tableName: RELAY_TABLE, errorHandler: onError }));
  io.on('piece', createAssembler(listeners));
  await once(link, 'listening');
  link.on('listening', onGap);

  const sender = newId();
  const outbox: Message[] = [];
  let [number, isClosed] = [0, false];

  function flush() {
    const bytes = Buffer.from(JSON.stringify(outbox.splice(0)));
    for (let from = 0; from < bytes.length; from += PIECE_BYTES) {
      const to = from + PIECE_BYTES;
      const data = bytes.toString('base64', from, to);
      io.serverSideEmit('piece', {
        sender,
        number: number++,
        isFirst: from === 0,
        isLast: to >= bytes.length,
        data,
      } satisfies Piece);
    }
  }

  return {
    /** The messages of one commit go out together. */
    send(message: Message) {
      if (!isClosed && outbox.push(message) === 1) queueMicrotask(flush);
    },

    async close() {
      isClosed = true;
      await io.sockets.adapter.close();
      // Ending a pool drops the queries that wait, so wait behind them.
      await sending.query('select 1').catch(onError);
      await Promise.all([sending.end(), listening.end()]);
    },
  };
}
