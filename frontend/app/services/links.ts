import { openURL } from 'expo-linking';
import { common } from '../i18n/common';
import { toastProblem } from './toast';

/** Hands a URL to the browser, the dialler, the SMS app or the maps app. */
export const openOutside = (url: string) =>
  openURL(url).catch(() => toastProblem(common('cannotOpen')));

export const dial = (phone: string) => openOutside(`tel:${phone}`);
