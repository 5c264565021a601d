import { searchWords } from '@citylife/contract/turkish';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Store, Tables } from './types';

// A searchable table has an integer primary key `seq` and a column `searchText`.
// Neither engine folds Turkish letters, so both index text that was folded here.

const MAX_QUERY_WORDS = 8;

export const searchTextOf = (...texts: string[]) => searchWords(texts.join(' ')).join(' ');

/** A `seq` to page a search by. SQLite is handed floats, and its text index seeks only to an integer. */
export const seqBound = (seq: number) => sql<number>`cast(${seq} as bigint)`;

const vectorOf = (column: RawBuilder<unknown>) =>
  sql`array_to_tsvector(string_to_array(${column}, ' '))`;

export async function createSearchIndex({ engine, query }: Store, table: string) {
  const [source, index] = [sql.table(table), sql.table(`${table}Search`)];
  const add = sql`insert into ${index} (rowid, "searchText") values (new.seq, new."searchText");`;
  const drop = sql`insert into ${index} (${index}, rowid, "searchText")
    values ('delete', old.seq, old."searchText");`;
  const trigger = (name: string) => sql`create trigger ${sql.id(table + name)} after`;
  const statements =
    engine === 'postgres'
      ? [sql`create index ${index} on ${source} using gin (${vectorOf(sql.ref('searchText'))})`]
      : [
          // With these prefix lengths indexed, a page of matches is read without listing them all.
          sql`create virtual table ${index} using fts5("searchText", content=${sql.lit(table)},
            content_rowid='seq', tokenize='ascii', detail='none', columnsize=0,
            prefix='2 3 4 5 6 7 8 9 10 11 12 13 14 15 16')`,
          // Otherwise the words of erased text would stay in the file until the index next merges.
          sql`insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
          sql`${trigger('Indexed')} insert on ${source} begin ${add} end`,
          sql`${trigger('Unindexed')} delete on ${source} begin ${drop} end`,
          sql`${trigger('Reindexed')} update of "searchText" on ${source}
            when old."searchText" != new."searchText" begin ${drop} ${add} end`,
        ];
  for (const statement of statements) await statement.execute(query);
}

/** The `seq` of each row of `table` that has a word beginning like each of `words`. */
function seqsMatching({ engine }: Store, table: string, words: string[]) {
  // One letter begins too many words to be a useful prefix, so it must match whole.
  const terms = (quote: string, star: string) =>
    words.map((word) => quote + word + quote + (word.length > 1 ? star : ''));
  // `offset 0` holds PostgreSQL to the text index. It would otherwise bet on finding a page of
  // matches among the newest rows, and read the whole table for a rare word.
  return engine === 'postgres'
    ? sql`(select seq as "foundSeq" from ${sql.table(table)}
        where ${vectorOf(sql.ref('searchText'))} @@ ${terms("'", ':*').join(' & ')}::tsquery offset 0)`
    : sql`(select rowid as "foundSeq" from ${sql.table(`${table}Search`)}(${terms('"', '*').join(' ')}))`;
}

/**
 * Narrows a query to the rows whose `seqColumn` names a row of `table` that matches `text`.
 * To get the newest first, order and page by the returned `seq`: SQLite can then stop early.
 */
export function matchingText<Table extends keyof Tables, Row>(
  store: Store,
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: keyof Tables,
  text: string,
  seqColumn = `${table}.seq`,
): { query: SelectQueryBuilder<Tables, Table, Row>; seq: RawBuilder<number> } {
  const words = searchWords(text).slice(0, MAX_QUERY_WORDS);
  const seq = sql.ref<number>(seqColumn);
  if (words.length === 0) return { query: query.where(sql.lit(false)), seq };
  const foundSeq = sql.ref<number>('found.foundSeq');
  const joined = query.innerJoin(seqsMatching(store, table, words).as('found'), (join) =>
    join.on(foundSeq, '=', seq),
  );
  return { query: joined as unknown as typeof query, seq: foundSeq };
}
