import { PAGE_SIZE } from '@citylife/contract/fields';
import { storyRoutes, type Story } from '@citylife/contract/stories';
import { toMillis } from '@citylife/contract/time';
import { useNow } from '../../hooks/useNow';
import { useRouteList } from '../../hooks/useRoute';

/** Each author's running stories, oldest first; the author who posted last comes first. */
export function useStories() {
  const list = useRouteList(storyRoutes.list, { query: { limit: PAGE_SIZE.most } });
  const now = useNow();
  const byAuthor = new Map<string, [Story, ...Story[]]>();
  for (const story of list.items ?? []) {
    if (toMillis(story.expiresAt) > now)
      byAuthor.set(story.authorId, [story, ...(byAuthor.get(story.authorId) ?? [])]);
  }
  return { list, reels: [...byAuthor.values()] };
}
