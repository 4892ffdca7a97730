import { readdirSync } from 'node:fs';
import { openShop } from './shop';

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

/** A new business with data in every module. */
export async function openFullShop(server) {
  const shop = await openShop(server);
  for (const { tour } of await loadTours()) await tour(shop);
  return shop;
}
