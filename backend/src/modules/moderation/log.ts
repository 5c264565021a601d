import type { LogEntry } from '@citylife/contract/desk';
import type { Page, PageQuery } from '@citylife/contract/fields';
import type { Store } from '../../platform';
import { listEditorActions } from '../editorLog';
import type { Targets } from './targets';

/** The editors' log, with each target named as it is now. */
export async function readLog(
  store: Store,
  targets: Targets,
  query: PageQuery,
): Promise<Page<LogEntry>> {
  const { items, nextCursor } = await listEditorActions(store, query);
  const entries = items.map(async (entry) => {
    const [targetType = ''] = entry.action.split('.');
    const content = targets.isContent(targetType)
      ? await targets.describe(store, { targetType, targetId: entry.targetId })
      : undefined;
    const targetName = entry.targetName ?? content?.title ?? '';
    return { ...entry, targetName, link: content?.link ?? null };
  });
  return { items: await Promise.all(entries), nextCursor };
}
