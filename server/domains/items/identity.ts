import { barcodeKey } from '@erp/core/rules/barcodes';
import { foldForSearch } from '@erp/core/rules/typed-text';
import { eq, ne, or } from 'drizzle-orm';
import { items } from '../../db/schema';
import { refused } from '../../failure';
import type { Context } from '../shared/context';
import { own } from '../shared/rows';

interface Named {
  id: string;
  name: string;
  sku?: string | null;
  barcode?: string | null;
}

/** The columns by which an item is found and kept unique. A missing SKU is made up. */
export function identityOf({ id, name, sku: given, barcode = null }: Named) {
  const sku = given ?? id.slice(-10).toUpperCase();
  return {
    id,
    name,
    sku,
    skuKey: sku.normalize().toLowerCase(),
    barcode,
    barcodeKey: barcode && barcodeKey(barcode),
    searchText: foldForSearch(`${name} ${sku} ${barcode ?? ''}`),
  };
}

/** The refusal that names the other item with this SKU or barcode, if there is one. */
export async function findClash(
  ctx: Context,
  { id, skuKey, barcodeKey }: ReturnType<typeof identityOf>,
) {
  const sameCode = or(
    eq(items.skuKey, skuKey),
    barcodeKey ? eq(items.barcodeKey, barcodeKey) : undefined,
  );
  const [other] = await ctx.db
    .select({ name: items.name, skuKey: items.skuKey })
    .from(items)
    .where(own(ctx, items, ne(items.id, id), sameCode));
  if (!other) return undefined;
  const details = { name: other.name };
  return other.skuKey === skuKey
    ? refused('sku_taken', `${other.name} already has this SKU`, { field: 'sku', details })
    : refused('barcode_taken', `${other.name} already has this barcode`, {
        field: 'barcode',
        details,
      });
}
