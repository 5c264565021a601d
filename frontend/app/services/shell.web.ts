import { SECOND } from '@citylife/contract/time';
import type { Language } from '../i18n';

export function onAppShown(language: Language) {
  document.documentElement.lang = language;
  // After a pause, so that keeping the app for offline use does not slow its first screen.
  // Browsers offer service workers only on HTTPS and localhost.
  if (!__DEV__ && 'serviceWorker' in navigator) {
    setTimeout(
      () => navigator.serviceWorker.register('/serviceWorker.js').catch(() => undefined),
      2 * SECOND,
    );
  }
}
