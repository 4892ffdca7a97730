import { itemsApi } from '@erp/core/api/items';
import { hasGtinCheckDigit } from '@erp/core/rules/barcodes';
import type { Actor } from '../actor';
import type { BranchName } from '../people';
import { range, RAW } from './range';

// GS1 keeps the prefix 952 for demonstrations.
const barcodeOf = (serial: number) =>
  [...'0123456789'].map((check) => `95200000${serial}${check}`).find(hasGtinCheckDigit);

/** Creates the items. The story keeps its own tally of their stock, to decide what to buy and sell. */
export function listGoods(storekeeper: Actor) {
  const lines = range.flatMap(({ lines, ...shelf }) => lines.map((line) => ({ shelf, line })));
  return Promise.all(
    lines.map(async ({ shelf, line: [name, price, cost, popularity, unit] }, index) => {
      const serial = 1001 + index;
      const isRaw = shelf.category === RAW;
      const reorderLevel = isRaw ? 10 : popularity * 3;
      const targetLevel = isRaw ? 120 : popularity * 12;
      const sku = `${shelf.category.slice(0, 3).toUpperCase()}-${serial}`;
      const packed = isRaw ? {} : { barcode: barcodeOf(serial), packSize: 6 };
      const { id } = await storekeeper(itemsApi.create, {
        body: {
          ...shelf,
          ...packed,
          name,
          sku,
          price,
          cost,
          unit,
          isRaw,
          reorderLevel,
          targetLevel,
        },
      });
      const stock: Record<BranchName, number> = { 'Market Street': 0, Harbour: 0, Hillside: 0 };
      return { ...shelf, id, name, popularity, reorderLevel, targetLevel, stock };
    }),
  );
}

export type Good = Awaited<ReturnType<typeof listGoods>>[number];
