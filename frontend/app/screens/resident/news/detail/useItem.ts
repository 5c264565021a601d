import { itemRoom } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { storeItems, useCard } from '../../../../features/news';
import { useRoom } from '../../../../hooks/useLive';
import { useRoute } from '../../../../hooks/useRoute';
import { useAppState } from '../../../../hooks/useStore';
import { newsActions } from '../../../../reducers/news';

/** An item's live card from the store, and the detail that only this screen needs. */
export function useItem(id: string, onJoined: () => unknown) {
  const dispatch = useDispatch();
  const { data: detail, failure, reload } = useRoute(newsRoutes.detail, { params: { id } });
  const card = useCard(id);
  const removedAt = useAppState(({ feed }) => feed.news.removedAt[id]);
  const isMissing = failure?.status === 404;

  // Also when a feed's reload has dropped the card, as it does one by a blocked author.
  const isStored = card !== undefined;
  useEffect(() => detail && storeItems(detail), [detail, isStored]);
  useEffect(
    () => void (isMissing && dispatch(newsActions.itemMissed(id))),
    [dispatch, id, isMissing],
  );
  useRoom(itemRoom(id), () => [reload(), onJoined()]);

  // Events carry the card alone. When one shows that the text, the timeline or the item's
  // visibility has moved on, the detail is read again.
  const isBehind = Boolean(card && detail && card.revision > detail.revision);
  const refresh = useEffectEvent(() => (isBehind || (removedAt && !card)) && reload());
  useEffect(() => void refresh(), [card?.editedAt, card?.problem, card?.status, removedAt]);

  return { card: isMissing ? undefined : card, detail, failure, reload };
}
