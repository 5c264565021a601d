import { createSignal } from '../utils/signal';
import type { PushData, PushGateway } from './pushGateway';

const opened = createSignal<PushData>();
let registered: string | null = null;

// Phone browsers cannot raise a notification from a page; the inbox still has it.
const canNotify = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export const push: PushGateway = {
  async register(token) {
    registered = token;
    // Browsers allow the question only just after a tap, such as the one that signed in.
    if (token && canNotify && navigator.userActivation?.isActive)
      await Notification.requestPermission();
  },

  async send(userId, title, body, data) {
    if (userId !== registered || !canNotify || Notification.permission !== 'granted') return;
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      opened.emit(data);
    });
  },

  onOpen: opened.on,
};
