import type { SQL } from 'drizzle-orm';
import { items } from '../../db/schema';
import type { BusinessContext, Premises, Step } from '../shared/context';
import { pagesOf, type ReadPage } from '../shared/in-steps';
import { listPage, mapPage } from '../shared/paging';
import { own } from '../shared/rows';
import { isStocked } from './positions';

const LEVELS_A_STEP = { read: 1500, write: 500 };

/** How many items, with their levels in every branch, one short step can take. */
export const itemsAStep = ({ branches }: Premises, work: keyof typeof LEVELS_A_STEP) =>
  Math.ceil(LEVELS_A_STEP[work] / branches.length);

/** The ids of the items that keep stock, in name order, a step's worth at a time. */
export function itemSlices(step: Step, limit: number, among?: SQL) {
  const by = { searchText: items.searchText, id: items.id };
  const read: ReadPage<string, BusinessContext> = async (ctx, page) => {
    const where = own(ctx, items, isStocked, among);
    return mapPage(
      await listPage(ctx.db.select(by).from(items), { where, by }, page),
      ({ id }) => id,
    );
  };
  return pagesOf({ step }, read, limit);
}
