import { MINUTE } from '@citylife/contract/time';

export async function saveJson(name: string, data: unknown) {
  const file = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
