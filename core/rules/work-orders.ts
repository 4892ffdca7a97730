import { COST_PLACES, dec, divide, QUANTITY_PLACES, round, sum } from '../money';
import { credit, debit } from './postings';
import { costOfGoods } from './sale-postings';

/** The states from which each state can be reached. */
export const workOrderSteps = {
  released: ['draft'],
  completed: ['released'],
  cancelled: ['draft', 'released'],
} as const;

export const canBecome = (status: string, next: keyof typeof workOrderSteps) =>
  workOrderSteps[next].some((from) => from === status);

export const neededQty = (qtyPer: string, qty: string) =>
  round(dec(qtyPer).times(qty), QUANTITY_PLACES);

interface Order {
  branchId: string;
  qty: string;
  labourCost: string;
  overheadCost: string;
}

/** Labour and overhead go to absorption accounts, since the wages are an expense already. */
export function costWorkOrder(
  { branchId, qty, labourCost, overheadCost }: Order,
  materials: Parameters<typeof costOfGoods>[0],
  places: number,
) {
  const { stocked, absorbed } = costOfGoods(materials, places);
  const total = sum([stocked, absorbed, labourCost, overheadCost]);
  return {
    materialCost: stocked.plus(absorbed),
    unitCost: divide(total, qty, COST_PLACES),
    postings: [
      debit('inventory', total, branchId),
      credit('inventory', stocked, branchId),
      credit('cost_absorbed', absorbed, branchId),
      credit('labour_absorbed', labourCost, branchId),
      credit('overhead_absorbed', overheadCost, branchId),
    ],
  };
}
