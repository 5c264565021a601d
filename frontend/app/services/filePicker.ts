import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  readBase64(): Promise<string>;
}

/** Undefined if the user backs out. Any type is offered: phones disagree on what a CSV's is. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, readBase64: () => file.base64() };
}
