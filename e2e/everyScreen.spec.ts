import AxeBuilder from '@axe-core/playwright';
import { startDemo } from './support/demo';
import { button, expect, shown, test } from './support/town';

const TILES = [
  'Food',
  'Trades',
  'Rides',
  'Pharmacy',
  'Second-hand',
  'Jobs',
  'Real estate',
  'Vehicles',
];

test('every screen of the demo opens cleanly, and axe finds nothing serious', async ({
  browser,
}) => {
  test.setTimeout(600_000);
  const demo = await startDemo();
  const findings: string[] = [];
  try {
    const faults = await demo.walk(
      browser,
      { locale: 'en-GB' },
      new RegExp(process.env.SCREENS ?? ''),
      async (page, { name }) => {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false, resultTypes: ['violations'] })
          .analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            findings.push(`${name}: ${id}: ${nodes[0]?.html.slice(0, 300)}`);
        }
        const failures = await shown(
          page,
          /No longer available|Something went wrong|Could not load this/,
        ).count();
        if (failures > 0 && !/not-found|gone/.test(name)) findings.push(`${name}: did not load`);
      },
    );
    expect([...faults, ...findings]).toEqual([]);
  } finally {
    await demo.stop();
  }
});

test('every tile on Home and every row in Profile leads somewhere', async ({ town }) => {
  const page = await town.open('/', await town.editor());
  async function follow(link, from) {
    await link.click();
    await expect(page).not.toHaveURL(town.origin + from);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/\S/);
    await page.goto(from);
  }
  for (const tile of TILES) await follow(button(page, tile), '/');
  await page.goto('/profile');
  const rows = page.getByTestId('menu').getByRole('button');
  await expect(rows).toHaveCount(18);
  for (let index = 0; index < 18; index++) await follow(rows.nth(index), '/profile');
});
