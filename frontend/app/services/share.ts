import { Share } from 'react-native';
import { SERVER_URL } from './serverAddress';

/** Offers the link to an app path, such as `/news/abc`. */
export async function shareLink(title: string, path: string) {
  // Android shares only `message`, so the link goes in it.
  await Share.share({ title, message: `${title}\n${SERVER_URL}${path}` });
}
