import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/**
 * The first of the programs that is on the path or in one of the further folders.
 * @param {string[]} names
 * @param {string[]} further
 */
export function findProgram(names, further = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...further];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export const findChromium = () =>
  process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
