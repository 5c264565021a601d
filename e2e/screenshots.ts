// A picture of every screen, in `screenshots/`. `SCREENS` and `VIEWS` narrow them by pattern.
import { expect, test, type Page } from '@playwright/test';
import { startDemo } from './support/demo';
import { doubleText } from './support/phone';

const phone = (width: number, height: number) => ({
  viewport: { width, height },
  deviceScaleFactor: 1.5,
});

const VIEWS = {
  'tr-390': { locale: 'tr-TR', ...phone(390, 844) },
  'en-390': { locale: 'en-GB', ...phone(390, 844) },
  'tr-320': { locale: 'tr-TR', ...phone(320, 640) },
  'en-320': { locale: 'en-GB', ...phone(320, 640) },
  'tr-large-text': { locale: 'tr-TR', ...phone(390, 844) },
  'tr-desktop': { locale: 'tr-TR', viewport: { width: 1280, height: 800 } },
};

test('screenshots', async ({ browser }) => {
  const demo = await startDemo();
  try {
    for (const [view, options] of Object.entries(VIEWS).filter(([name]) =>
      name.match(process.env.VIEWS ?? ''),
    )) {
      const faults = await demo.walk(
        browser,
        options,
        new RegExp(process.env.SCREENS ?? ''),
        async (page: Page, { name }) => {
          if (view.endsWith('large-text')) await doubleText(page);
          await page.screenshot({ path: `screenshots/${view}/${name}.png` });
        },
      );
      expect(faults).toEqual([]);
    }
  } finally {
    await demo.stop();
  }
});
