import { orderAlertRoutes } from '@citylife/contract/orderAlerts';
import type { Route } from '@citylife/contract/route';
import { useEffect, useEffectEvent } from 'react';
import { useServerEvent } from '../../hooks/useLive';
import { useRoute } from '../../hooks/useRoute';
import { useIsOffline, useMe } from '../../hooks/useStore';
import { defineTexts } from '../../i18n';
import { refreshRoutes } from '../../services/api';
import { navigationRef, openPath } from '../../services/navigation';
import { socketConnected } from '../../services/socket';
import { toast } from '../../services/toast';
import { store } from '../../store';

export const alertText = defineTexts('orderAlerts', {
  waiting: [
    '{{count}} sipariş yanıt bekliyor',
    '{{count}} order is waiting',
    '{{count}} orders are waiting',
  ],
});

/** Reloads these routes when one of my orders changes, or may have before the socket connected. */
export function useFreshOnOrders(...routes: Route[]) {
  const refresh = () => void store.dispatch(refreshRoutes(routes));
  const onConnected = useEffectEvent(refresh);
  useServerEvent('orders:changed', refresh);
  useEffect(() => socketConnected.on(() => onConnected()), []);
}

export function useOrderCounts() {
  const isMerchant = useMe()?.roles.includes('merchant') ?? false;
  return useRoute(orderAlertRoutes.counts, {}, { skip: !isMerchant, keep: 'never' }).data;
}

/** Sounds on a merchant's phone, whichever screen is open, while any order waits for an answer. */
export function useOrderAlerts() {
  const counts = useOrderCounts();
  useFreshOnOrders(orderAlertRoutes.counts);
  // Offline, nobody could answer to stop it.
  const isOffline = useIsOffline();
  const rings = Boolean(counts?.waiting) && !isOffline;
  const isOnDuty = counts !== undefined;

  useEffect(() => {
    if (!isOnDuty) return;
    let isWanted = rings;
    let stop: (() => void) | undefined;
    // Loaded before the first order, so that a browser's tap can unlock it in time.
    import('../../services/alarm').then(
      ({ soundAlarm }) => isWanted && (stop = soundAlarm()),
      // The connection dropped. The next order tries again, and the panel still shows this one.
      () => undefined,
    );
    return () => {
      isWanted = false;
      stop?.();
    };
  }, [isOnDuty, rings]);

  // Later orders come with a notification. Those found on opening the app need their own words.
  const explain = useEffectEvent(() => {
    if (!counts?.waiting || navigationRef.getCurrentRoute()?.name === 'Merchant') return;
    toast(alertText('waiting', { count: counts.waiting }), {
      onPress: () => openPath('/merchant'),
    });
  });
  useEffect(() => explain(), [isOnDuty]);
}
