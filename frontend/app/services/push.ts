import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createSignal } from '../utils/signal';
import type { PushData, PushGateway } from './pushGateway';

const opened = createSignal<PushData>();
let registered: string | null = null;

async function handle({ type, detail }: Event) {
  const link = detail.notification?.data?.link;
  if (type === EventType.PRESS && typeof link === 'string') opened.emit({ link });
}

notifee.onForegroundEvent(handle);
notifee.onBackgroundEvent(handle);

// Android reads a notification's text as HTML.
const asText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

export const push: PushGateway = {
  async register(token) {
    registered = token;
    await (token ? notifee.requestPermission() : notifee.cancelAllNotifications());
  },

  async send(userId, title, body, data) {
    if (userId !== registered) return;
    const channelId = await notifee.createChannel({
      id: 'town',
      name: 'Bildirimler',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      title: asText(title),
      body: asText(body),
      data: { ...data },
      android: { channelId, pressAction: { id: 'default' } },
    });
  },

  onOpen(listener) {
    // On Android, the tap that starts the app is over before anyone listens.
    if (Platform.OS === 'android') {
      void notifee
        .getInitialNotification()
        .then((detail) => detail && handle({ type: EventType.PRESS, detail }));
    }
    return opened.on(listener);
  },
};
