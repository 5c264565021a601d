import type { Me } from '@citylife/contract/accounts';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

export interface SignedIn {
  token: string;
  me: Me;
}

// Chromium logs each refusal, and each request made while offline, as an error of its own.
const NETWORK_NOISE =
  /^(Failed to load resource|WebSocket connection to|.* when fetching the script)/;

/** A fresh phone, perhaps signed in. Console errors and requests to other hosts go to `faults`. */
export async function openPhone(
  browser: Browser,
  origin: string,
  user: SignedIn | undefined,
  faults: string[],
  options?: BrowserContextOptions,
) {
  const session = {
    token: JSON.stringify(user?.token),
    me: JSON.stringify(user?.me),
    _persist: '{"version":1}',
  };
  const localStorage = user ? [{ name: 'persist:session', value: JSON.stringify(session) }] : [];
  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
      faults.push(message.text());
  });
  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(origin))
      faults.push(`Request to ${request.url()}`);
  });
  return context.newPage();
}

/** Stands in for a phone's 200% text size, which a browser has no setting for. */
export async function doubleText(page: Page) {
  await page.evaluate(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input, textarea'),
    ]
      // These keep their size, or nearly, on a phone too.
      .filter((text) => !text.closest('[role=tablist], h1, [aria-hidden=true]'))
      .map((text) => ({ text, size: parseFloat(getComputedStyle(text).fontSize) }));
    for (const { text, size } of texts)
      Object.assign(text.style, { fontSize: `${size * 2}px`, lineHeight: '1.3' });
  });
  // Lists measure their rows again on the next frames.
  await page.waitForTimeout(300);
}
