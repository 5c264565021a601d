import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppState } from '../../../../hooks/useStore';
import { preferencesChanged } from '../../../../reducers/preferences';
import { store } from '../../../../store';

/** The first listed item that the last visit had already shown, if newer ones lie above it. */
export function useFirstAlreadySeen(ids: string[]) {
  const [lastVisitSeq] = useState(() => store.getState().preferences.lastReadSeq);
  const isFocused = useIsFocused();
  const topSeq = useAppState(({ feed }) => feed.news.cards[ids[0] ?? '']?.seq ?? 0);
  useEffect(() => {
    if (isFocused && topSeq > store.getState().preferences.lastReadSeq)
      store.dispatch(preferencesChanged({ lastReadSeq: topSeq }));
  }, [isFocused, topSeq]);
  return useAppState(({ feed }) =>
    lastVisitSeq > 0 && topSeq > lastVisitSeq
      ? ids.find((id) => (feed.news.cards[id]?.seq ?? Infinity) <= lastVisitSeq)
      : undefined,
  );
}
