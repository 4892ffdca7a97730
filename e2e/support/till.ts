import type { Page } from '@playwright/test';
import { button, press } from './steps';

export const tile = (page: Page, name: string) => button(page, new RegExp(`^${name}, `));

export async function sellOne(page: Page, name: string) {
  await tile(page, name).click();
  await press(page, /^Pay /);
  await press(page, 'Exact cash');
  await press(page, 'New sale');
}

/** Types a code as a keyboard-style scanner does. */
export async function scanByKeyboard(page: Page, code: string) {
  await Promise.all([...code, 'Enter'].map((key) => page.keyboard.press(key)));
}
