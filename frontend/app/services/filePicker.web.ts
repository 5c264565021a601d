import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './filePicker';

export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
  if (!asset) return undefined;
  // On the web, `base64` is a whole data URL.
  const [, base64 = ''] = asset.base64?.split(',') ?? [];
  return { name: asset.name, size: asset.size ?? 0, readBase64: async () => base64 };
}
