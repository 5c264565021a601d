import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { accountRoutes } from '@citylife/contract/accounts';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import {
  createClient,
  signUp,
  type Client,
  type Profile,
  type User,
} from '../../backend/src/testing/client';
import { createScratchData } from '../../backend/src/testing/databases';
import { openPhone } from './phone';
import { testPhoto } from '../../backend/src/testing/photos';
import { spawnServer } from './server';

const PROGRAM = 'dist/citylife.js';

interface Town {
  origin: string;
  guest: Client;
  resident(profile?: Partial<Profile>): Promise<User>;
  editor(profile?: Partial<Profile>): Promise<User>;
  /** Opens a path on a phone of its own, in English, as this user or as a guest. */
  open(path: string, user?: User, options?: BrowserContextOptions): Promise<Page>;
  /** Runs the operator's program on this town's data. */
  citylife(...args: string[]): Promise<unknown>;
  restart(): Promise<void>;
}

/** Each test gets the built server, in local mode and without rate limits, on empty data. */
export const test = base.extend<{ town: Town }>({
  async town({ browser }, provide) {
    const data = await createScratchData();
    const start = (PORT = '0') =>
      spawnServer([PROGRAM, 'serve', '--local'], { ...data.env, PORT, RATE_LIMITS: 'off' });
    let server = await start();
    const { origin } = server;
    const [pages, faults]: [Page[], string[]] = [[], []];
    let users = 0;

    const town: Town = {
      origin,
      guest: createClient(origin),
      resident(profile) {
        users += 1;
        const phone = `0555${String(users).padStart(7, '0')}`;
        return signUp(origin, {
          phone,
          displayName: `Komşu ${users}`,
          neighbourhoodId: 'fatih',
          ...profile,
        });
      },
      async editor(profile) {
        const user = await town.resident(profile);
        await town.citylife('grant', user.phone, 'editor');
        return user;
      },
      async open(path, user, options) {
        const signedIn = user && { token: user.token, me: await user.call(accountRoutes.me) };
        const page = await openPhone(browser, origin, signedIn, faults, options);
        pages.push(page);
        await page.goto(path);
        return page;
      },
      citylife: (...args) =>
        promisify(execFile)(process.execPath, [PROGRAM, ...args], {
          env: { PATH: process.env.PATH, ...data.env },
        }),
      async restart() {
        await server.stop();
        server = await start(new URL(origin).port);
      },
    };
    await provide(town);
    for (const page of pages) await page.context().close();
    await server.stop();
    await data.remove();
    expect(faults).toEqual([]);
  },
});

export { expect };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Screens further back stay in the page, hidden, so text is looked for only in what shows. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function addPhoto(page: Page, width = 1200, height = 800) {
  const buffer = await testPhoto(width, height);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add a photo').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove the photo').last()).toBeVisible();
}

/** Records what the app hands to the dialler, the maps app or a new tab, in place of opening it. */
export async function catchOutsideLinks(page: Page) {
  const opened: string[] = [];
  await page.exposeFunction('recordOpened', (url: string) => opened.push(url));
  await page.evaluate('window.open = (url) => void window.recordOpened(url)');
  return opened;
}
