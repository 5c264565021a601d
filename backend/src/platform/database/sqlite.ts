import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const MAX_IDLE_LOG_BYTES = 8 * 1024 * 1024;

// Kysely leaves SQLite's migrations outside a transaction, though SQLite can roll them back.
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrationsAdapter();
  }
}

export function openSqlite(file: string) {
  const database = new Sqlite(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // NORMAL would lose acknowledged writes in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased text is overwritten, and does not linger in free pages or in a log that once grew.
  database.pragma('secure_delete = ON');
  database.pragma(`journal_size_limit = ${MAX_IDLE_LOG_BYTES}`);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    // With a bare parameter as its limit, SQLite plans a statement anew at every run.
    memoMethod: (text) => database.prepare(text.replaceAll(' limit ?', ' limit +?')),
  });

  function run(text: string, parameters: unknown[]) {
    const statement = statements.memo(text);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }

  return {
    dialect: new AtomicMigrationsDialect({
      database: { prepare: (text) => statements.memo(text), close: () => database.close() },
    }),
    runInWrite: run,
    // There is one connection, so a read during a write would see what is not yet committed.
    runNow: (text: string, parameters: unknown[]) =>
      database.inTransaction ? undefined : run(text, parameters),
  };
}
