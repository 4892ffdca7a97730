import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

/** One backup from each release, beside the figures that it must always give. */
export const STORED_BACKUPS = fileURLToPath(new URL('../stored-backups', import.meta.url));

export async function figuresOf(owner) {
  const table = async (path, entryOf) =>
    Object.fromEntries(await Promise.all((await owner.all(path)).map(entryOf)));
  const photo = async (url) => url && hash('sha256', await owner.get(url.replace('/api', '')));
  return {
    balances: await table('/accounts', ({ code, balance }) => [code, balance]),
    sales: await table('/sales', ({ id, total }) => [id, total]),
    stock: await table('/stock', ({ itemId, branchId, qty }) => [`${itemId} ${branchId}`, qty]),
    photos: await table('/items', async ({ sku, photoUrl }) => [sku, await photo(photoUrl)]),
  };
}
