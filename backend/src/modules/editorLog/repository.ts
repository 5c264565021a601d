import { nextSeq, type Tx } from '../../platform';
import type { EditorActionRow } from './tables';

/** Records what an editor did, in the same write as the deed. */
export async function logEditorAction(
  tx: Tx,
  entry: Omit<EditorActionRow, 'seq' | 'note'> & { note?: string },
) {
  const seq = await nextSeq(tx, 'editorActions');
  await tx.query
    .insertInto('editorActions')
    .values({ ...entry, seq, note: entry.note ?? '' })
    .execute();
}
