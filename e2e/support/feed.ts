import type { Page } from '@playwright/test';

export const cardOf = (page: Page, title: string) =>
  page.getByRole('article').filter({ has: page.getByRole('link', { name: title, exact: true }) });

/** The feed's titles that are on screen, top first. The list recycles rows, so DOM order says nothing. */
export const titlesInView = (page: Page) =>
  page.getByTestId('feed').evaluate((feed) => {
    const frame = feed.getBoundingClientRect();
    return [...feed.querySelectorAll('article [role=link]')]
      .map((link) => ({ title: link.textContent, top: link.getBoundingClientRect().top }))
      .filter(({ top }) => top >= frame.top && top < frame.bottom)
      .sort((a, b) => a.top - b.top)
      .map(({ title }) => title);
  });

/** Scrolls the feed down, a little at a time as a reader would, until a title is on screen. */
export async function scrollTo(page: Page, title: string) {
  const seen = new Set<string | null>();
  while (!seen.has(title)) {
    for (const shown of await titlesInView(page)) seen.add(shown);
    if (!seen.has(title)) await scrollBy(page, 300);
  }
  return [...seen];
}

export const scrollBy = (page: Page, points: number) =>
  page.getByTestId('feed').evaluate(async (feed, by) => {
    feed.scrollTop += by;
    for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
  }, points);
