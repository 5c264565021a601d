import { notificationRoutes } from '@citylife/contract/notifications';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { IconButton } from '../../components/Button';
import { useRoute } from '../../hooks/useRoute';
import { goTo } from '../../services/navigation';
import { notificationText as t } from './texts';

export function NotificationBell() {
  const count = useRoute(notificationRoutes.summary).data?.unread ?? 0;
  return (
    <IconButton
      icon={faBell}
      badge={count}
      label={count ? t('withUnread', { count }) : t('title')}
      onPress={() => goTo('Notifications')}
    />
  );
}
