import { setStringAsync } from 'expo-clipboard';
import { common } from '../i18n/common';
import { SERVER_URL } from './serverAddress';
import { toast } from './toast';

export async function shareLink(title: string, path: string) {
  const url = SERVER_URL + path;
  // It rejects when the user closes the sheet. Most desktop browsers have none.
  if (navigator.share) return navigator.share({ title, url }).catch(() => undefined);
  await setStringAsync(url);
  toast(common('linkCopied'));
}
