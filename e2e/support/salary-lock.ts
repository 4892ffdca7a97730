import type { Page } from '@playwright/test';

/** Answers the salary lock of a device that has no PIN yet, by choosing one. */
export async function unlock(page: Page) {
  const prompt = page.getByRole('dialog');
  await prompt.waitFor();
  await page.keyboard.type('2580');
  await prompt.getByText(/once more|مرة أخرى/).waitFor();
  await page.keyboard.type('2580');
  await prompt.waitFor({ state: 'hidden' });
}
