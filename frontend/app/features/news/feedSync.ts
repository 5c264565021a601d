import { PAGE_SIZE } from '@citylife/contract/fields';
import type { NewsFilter } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import type { UnknownAction } from '@reduxjs/toolkit';
import { newsActions, timelineKey, type NewsState } from '../../reducers/news';
import type { CallRoute } from '../../utils/callRoute';

const MOST_PAGES_REREAD = 10;

interface Parts {
  call: CallRoute;
  dispatch(action: UnknownAction): unknown;
  getNews(): NewsState;
}

/** Brings the stored feed level with the server's. Each function rejects with a `Failure`. */
export function createFeedSync({ call, dispatch, getNews }: Parts) {
  const running = new Map<string, Promise<void>>();
  let isCatchUpOwed = false;

  /** Callers that ask for the same thing at once share one request. */
  function shared(key: string, work: () => Promise<void>) {
    const request = running.get(key) ?? work().finally(() => running.delete(key));
    running.set(key, request);
    return request;
  }

  async function catchUp(): Promise<void> {
    isCatchUpOwed = true;
    // An answer already on its way may be older than this call, so one more is then fetched.
    while (isCatchUpOwed || running.has('changes')) {
      await shared('changes', async () => {
        isCatchUpOwed = false;
        const since = getNews().position;
        if (since === null) return;
        dispatch(
          newsActions.changesLoaded({
            since,
            changes: await call(newsRoutes.changes, { query: { since } }),
          }),
        );
      });
    }
  }

  const loadPage = (filter: NewsFilter, cursor?: string) =>
    shared(`${timelineKey(filter)} ${cursor}`, async () => {
      const page = await call(newsRoutes.list, { query: { ...filter, cursor } });
      dispatch(newsActions.pageLoaded({ filter, cursor, page }));
    });

  return {
    catchUp,

    async loadFirst(filter: NewsFilter) {
      await loadPage(filter);
      await catchUp();
    },

    async loadMore(filter: NewsFilter) {
      const cursor = getNews().timelines[timelineKey(filter)]?.nextCursor;
      if (cursor) await loadPage(filter, cursor);
    },

    /** Reads the loaded stretch again, in place: for a new reader's marks, or after an unblock. */
    async reread(filter: NewsFilter) {
      const floor = getNews().timelines[timelineKey(filter)]?.floor ?? Infinity;
      let cursor: string | undefined;
      for (let pages = 0; pages < MOST_PAGES_REREAD; pages++) {
        const page = await call(newsRoutes.list, {
          query: { ...filter, cursor, limit: PAGE_SIZE.most },
        });
        dispatch(newsActions.itemsLoaded([...page.items, ...page.pinned, ...page.breaking]));
        if (!page.nextCursor || (page.items.at(-1)?.seq ?? 0) <= floor) return;
        cursor = page.nextCursor;
      }
    },
  };
}
