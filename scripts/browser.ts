import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** `CHROME_PATH`, or a Chromium or Chrome on `PATH`, or else Playwright's own, which is installed. */
export function findBrowser() {
  const found =
    process.env.CHROME_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found) return found;
  if (!existsSync(chromium.executablePath())) {
    console.log('▸ No Chromium or Chrome was found. Installing one for the tests.');
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  }
  return chromium.executablePath();
}

export const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
});
