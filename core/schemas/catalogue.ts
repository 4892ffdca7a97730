import { z } from 'zod';
import { decimal, id, instant, pageOf, pageQuery } from './common';
import { customer } from './customers';
import { item } from './items';

/** Without `since`, everything. */
export const changesQuery = pageQuery.pick({ cursor: true }).extend({ since: instant.optional() });
export type ChangesQuery = z.output<typeof changesQuery>;

/** The first page's `nextSince` is the next pull's `since`. Pulls overlap, so rows may repeat. */
const changesOf = <Row extends z.ZodType>(row: Row) => pageOf(row).extend({ nextSince: instant });

export const catalogueItem = item.pick({
  id: true,
  name: true,
  sku: true,
  barcode: true,
  category: true,
  price: true,
  priceAtTill: true,
  taxRate: true,
  unit: true,
  isRaw: true,
  tracked: true,
  photoUrl: true,
  archived: true,
});
export type CatalogueItem = z.output<typeof catalogueItem>;

export const catalogueCustomer = customer.pick({ id: true, name: true, phone: true });
export type CatalogueCustomer = z.output<typeof catalogueCustomer>;

export const changedItems = changesOf(catalogueItem).extend({ deletedIds: z.array(id) });
export const changedCustomers = changesOf(catalogueCustomer);
export const changedLevels = changesOf(
  z.object({ itemId: id, branchId: id, qty: decimal, version: z.int() }),
);
