import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

// Screens that others cover stay in the page, so these look by role or at what is visible.
type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: Name) => page.getByRole('tab', { name, exact: true });
export const chip = (page: Page, name: Name) => page.getByRole('radio', { name, exact: true });

/** A row or card that can be tapped, by any part of its text. */
export const row = (page: Page, text: Name) => page.getByRole('button').filter({ hasText: text });

export const shown = (page: Page, text: Name) =>
  page.getByText(text).filter({ visible: true }).first();

export const press = (page: Page, name: Name) => button(page, name).click();

/** The dialog in front. Every step takes it in place of a page. */
export const dialog = (page: Page) => page.getByRole('dialog').last();

/** The document last sent to the printer. */
export const printed = (page: Page) => page.frameLocator('#printed-document').locator('body');

/** Presses a button, and reads the file that it saves. */
export async function downloaded(page: Page, name: Name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFile(await download.path(), 'utf8');
}

/** Types into fields by their labels. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Sets a choice, branch or picker field, whether it shows chips or opens a list. */
export async function choose(page: Page, label: string, option: string) {
  const chips = page.getByRole('radiogroup', { name: label, exact: true });
  const box = button(page, label).or(page.getByRole('button', { name: `${label}: ` }));
  await chips.or(box).waitFor();
  if (await chips.count()) return chips.getByRole('radio', { name: option, exact: true }).click();

  await box.click();
  const list = page.getByRole('dialog', { name: label });
  await list.waitFor();
  if (await list.getByRole('searchbox').count()) await list.getByRole('searchbox').fill(option);
  await row(page, option).first().click();
}

/** Saves the screen as NAME.png in the folder that SCRATCH names. */
export async function shot(page: Page, name: string) {
  await page.getByRole('heading').first().waitFor();
  await page
    .getByRole('progressbar', { name: /^(Loading|جارٍ التحميل)$/ })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(400);
  await page.screenshot({ path: join(process.env.SCRATCH, `${name}.png`) });
}
