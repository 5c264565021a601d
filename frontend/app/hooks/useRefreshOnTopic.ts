import type { NotificationTopic } from '@citylife/contract/notifications';
import type { Route } from '@citylife/contract/route';
import { refreshRoutes } from '../services/api';
import { store } from '../store';
import { useServerEvent } from './useLive';

/** While mounted, reloads these routes whenever a notification on one of these topics arrives. */
export const useRefreshOnTopic = (topics: NotificationTopic[], routes: Route[]) =>
  useServerEvent(
    'notification:new',
    ({ topic }) => topics.includes(topic) && store.dispatch(refreshRoutes(routes)),
  );
