import type { Page } from 'playwright-core';

/** How many times a finger came down while the task was done, as the page itself saw it. */
export async function tapsDuring(page: Page, task: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    document.addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  await task();
  return counter.evaluate((seen) => seen.taps);
}
