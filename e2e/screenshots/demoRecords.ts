import type { Page } from 'playwright-core';

/** Today's log in the demo journal has a generated score and tags, so it is found by its time. */
export function openDemoMoodLog(page: Page): Promise<void> {
  return page.getByRole('button', { name: /1:15|١:١٥/ }).click();
}
