export { NotificationBell } from './NotificationBell';
export { notificationText } from './texts';
export { useNotificationAlerts } from './useNotificationAlerts';
