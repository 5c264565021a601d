import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { CAST, type TourStop } from '../../backend/src/demo/cast';
import { signUp } from '../../backend/src/testing/client';
import { createScratchData } from '../../backend/src/testing/databases';
import { openPhone } from './phone';
import { spawnServer } from './server';

/** Waits until the screen is drawn, with no skeleton left and the photos in view loaded. */
async function settle(page: Page) {
  const isSettled = () => {
    const inView = (element: Element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      element.getBoundingClientRect().top < innerHeight &&
      element.getBoundingClientRect().left < innerWidth;
    const showing = (selector: string) =>
      [...document.querySelectorAll<HTMLImageElement>(selector)].filter(inView);
    return (
      showing('[role=button]').length > 0 &&
      showing('[role=progressbar]').length === 0 &&
      showing('img').every((image) => image.complete)
    );
  };
  await page.waitForFunction(isSettled, undefined, { timeout: 60_000 });
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(isSettled, undefined, { timeout: 60_000 });
}

/** A fresh demo town, and a way to walk through its screens. */
export async function startDemo() {
  const data = await createScratchData();
  const server = await spawnServer(['--import', 'tsx', 'backend/src/demo/main.ts'], {
    DEMO_DIR: data.env.DATA_DIR,
  });
  const tour = JSON.parse(
    await readFile(join(data.env.DATA_DIR, 'tour.json'), 'utf8'),
  ) as TourStop[];
  const users = Object.fromEntries(
    await Promise.all(
      Object.entries(CAST).map(async ([role, profile]) => [
        role,
        await signUp(server.origin, profile),
      ]),
    ),
  );

  return {
    /** Visits each screen whose name matches, and gives the console errors and outside requests. */
    async walk(
      browser: Browser,
      options: BrowserContextOptions,
      names: RegExp,
      visit: (page: Page, stop: TourStop) => Promise<void>,
    ) {
      const faults: string[] = [];
      const stops = tour.filter(({ name }) => names.test(name));
      for (const role of new Set(stops.map(({ as }) => as))) {
        const page = await openPhone(browser, server.origin, users[role], faults, {
          serviceWorkers: 'block',
          ...options,
        });
        for (const stop of stops.filter(({ as }) => as === role)) {
          await page.goto(stop.path);
          await settle(page);
          await visit(page, stop);
        }
        await page.context().close();
      }
      return faults;
    },
    async stop() {
      await server.stop();
      await data.remove();
    },
  };
}
