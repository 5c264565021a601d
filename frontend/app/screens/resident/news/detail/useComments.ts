import { byThread, commentRoutes, type Comment } from '@citylife/contract/comments';
import { useMemo, useState } from 'react';
import { useServerEvent } from '../../../../hooks/useLive';
import { useRouteList } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';

/** A comment, and whether the one that it answers is missing from the list. */
export type ListedComment = Comment & { isOrphan: boolean };

/** The loaded pages, with what has been added and removed since laid over them. */
export function useComments(newsId: string) {
  const list = useRouteList(commentRoutes.list, { params: { id: newsId } }, { keep: 'never' });
  const blocked = useMe()?.blockedUserIds;
  const [changes, setChanges] = useState<Record<string, Comment | null>>({});
  const add = (comment: Comment) => setChanges((all) => ({ ...all, [comment.id]: comment }));
  const remove = (id: string) => setChanges((all) => ({ ...all, [id]: null }));
  useServerEvent('comment:new', (comment) => comment.newsId === newsId && add(comment));
  useServerEvent('comment:removed', (comment) => comment.newsId === newsId && remove(comment.id));

  const { items: loaded, hasMore } = list;
  const items = useMemo(() => {
    if (!loaded) return undefined;
    const last = loaded.at(-1);
    const current = {
      ...Object.fromEntries(loaded.map((comment) => [comment.id, comment])),
      ...changes,
    };
    const shown = Object.values(current)
      .flatMap((comment) => comment ?? [])
      .filter((comment) => !blocked?.includes(comment.authorId ?? ''))
      // A reply in a thread that has not been reached yet comes with its own page.
      .filter((comment) => !hasMore || !last || comment.threadSeq >= last.threadSeq)
      .sort(byThread);
    return shown.map((comment, at): ListedComment => ({
      ...comment,
      isOrphan: comment.parentId !== null && shown[at - 1]?.threadSeq !== comment.threadSeq,
    }));
  }, [loaded, hasMore, changes, blocked]);

  /** Pages that are read from now on hold all that was laid over them, and what was missed. */
  async function reload() {
    const settled = changes;
    await list.reload();
    setChanges((all) =>
      Object.fromEntries(Object.entries(all).filter(([id, change]) => settled[id] !== change)),
    );
  }

  return { list: { ...list, items, reload }, add, remove };
}
