import { readdirSync } from 'node:fs';

const folder = new URL('../tours/', import.meta.url);

/**
 * A tour calls each route of its area at least once, successfully, in the shop that it is given.
 * Tours can share a shop, which then has data in every module.
 */
export const loadTours = () =>
  Promise.all(
    readdirSync(folder).map(async (file) => ({
      area: file.replace('.ts', ''),
      tour: (await import(new URL(file, folder).href)).tour,
    })),
  );
