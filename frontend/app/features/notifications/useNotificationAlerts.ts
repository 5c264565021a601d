import { notificationRoutes } from '@citylife/contract/notifications';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServerEvent } from '../../hooks/useLive';
import { useMe } from '../../hooks/useStore';
import { language } from '../../i18n';
import { refreshRoutes } from '../../services/api';
import { isInForeground } from '../../services/device';
import { openPath } from '../../services/navigation';
import { push } from '../../services/push';
import { toast } from '../../services/toast';

/** A new notification is a toast while the app is in front, and goes to `PushGateway` otherwise. */
export function useNotificationAlerts() {
  const dispatch = useDispatch();
  const userId = useMe()?.id ?? null;
  useEffect(() => void push.register(userId), [userId]);
  useEffect(() => push.onOpen(({ link }) => openPath(link)), []);

  useServerEvent('notification:new', ({ heading, body, link }) => {
    dispatch(refreshRoutes([notificationRoutes.summary, notificationRoutes.list]));
    const title = heading[language()];
    if (isInForeground()) toast(title, { detail: body, onPress: () => openPath(link) });
    else if (userId) void push.send(userId, title, body, { link });
  });
}
