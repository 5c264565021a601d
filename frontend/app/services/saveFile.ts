import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the user a JSON file: on a phone, through the share sheet. */
export async function saveJson(name: string, data: unknown) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(JSON.stringify(data, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
