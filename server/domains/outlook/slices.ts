import type { SQL } from 'drizzle-orm';
import { items } from '../../db/schema';
import type { Premises, Step } from '../shared/context';
import { listPage } from '../shared/paging';
import { own } from '../shared/rows';
import { isStocked } from './positions';

const LEVELS_A_STEP = { read: 2000, write: 500 };

/** How many items, with their levels in every branch, one short step can take. */
export const itemsAStep = ({ branches }: Premises, work: keyof typeof LEVELS_A_STEP) =>
  Math.ceil(LEVELS_A_STEP[work] / branches.length);

/** The ids of the items that keep stock, in name order, a step's worth at a time. */
export async function* itemSlices(step: Step, limit: number, among?: SQL) {
  const by = { searchText: items.searchText, id: items.id };
  let cursor: string | undefined;
  do {
    const page = await step((ctx) =>
      listPage(
        ctx.db.select(by).from(items),
        { where: own(ctx, items, isStocked, among), by },
        { limit, cursor },
      ),
    );
    yield page.items.map(({ id }) => id);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
