import { debtsApi } from '@erp/core/api/debts';
import { customersApi } from '@erp/core/api/customers';
import { returnsApi } from '@erp/core/api/returns';
import { salesApi } from '@erp/core/api/sales';
import { shiftsApi } from '@erp/core/api/shifts';
import { shiftDay } from '@erp/core/calendar';
import { dec } from '@erp/core/money';
import { branchNames, sellerIn, type BranchName } from '../people';
import type { Day, Firm } from './firm';
import { keyed } from './lists';

export const OPENING_HOUR = 9;
/** How far today has got. */
export const PRESENT_HOUR = 15;
const CLOSING_HOUR = 18;
const SHIFT_DAYS = 10;
const SLOW_PAYERS = ['Cedar Grill', 'Marina Sailing Club'];
const shoppers: Record<BranchName, number> = { 'Market Street': 9, Harbour: 8, Hillside: 7 };

function fillBasket({ goods, dice }: Firm, branch: BranchName, kinds: number, mostOfEach: number) {
  const onShelf = goods.filter(({ stock, popularity }) => popularity > 0 && stock[branch] > 0);
  return dice
    .draw(onShelf, kinds, ({ popularity }) => popularity)
    .map((good) => {
      const qty = Math.min(dice.between(1, mostOfEach), good.stock[branch]);
      good.stock[branch] -= qty;
      return { itemId: good.id, qty };
    });
}

async function serveShopper(firm: Firm, branch: BranchName, shiftId?: string) {
  const { dice } = firm;
  const cashier = firm.as[sellerIn[branch]];
  const lines = fillBasket(firm, branch, dice.between(3, 7), 4);
  const payment = dice.oneIn(3) ? 'cash' : 'card';
  const [returned, damaged, voided] = [dice.oneIn(90), dice.oneIn(8), dice.oneIn(600)];
  const sale = await cashier(salesApi.create, {
    body: { branchId: firm.branches[branch], lines, payment, shiftId },
  });

  if (returned) {
    const back = lines.slice(0, 1).map(({ itemId }) => ({ itemId, qty: 1, damaged }));
    const reason = damaged ? 'Damaged packet' : 'Bought by mistake';
    await cashier(returnsApi.create, { body: { saleId: sale.id, lines: back, reason, shiftId } });
  } else if (voided) {
    await firm.as.owner(returnsApi.voidSale, {
      params: { id: sale.id },
      body: { reason: 'Rung up twice', shiftId },
    });
  }
}

async function sellOnCredit(firm: Firm, { date }: Day) {
  for (const branch of firm.dice.draw(branchNames, 1)) {
    const [customer] = firm.dice.draw(firm.customers, 1);
    await firm.as[sellerIn[branch]](salesApi.create, {
      body: {
        branchId: firm.branches[branch],
        lines: fillBasket(firm, branch, 7, 8),
        payment: 'credit',
        customerId: customer?.id,
        dueDate: shiftDay(date, 14),
      },
    });
  }
}

async function cashUp({ as, dice }: Firm, branch: BranchName, id: string) {
  const cashier = as[sellerIn[branch]];
  const { expected } = await cashier(shiftsApi.get, { params: { id } });
  const counted = dec(expected)
    .minus(dice.oneIn(5) ? '1.50' : 0)
    .toFixed();
  await cashier(shiftsApi.close, { params: { id }, body: { counted } });
}

/** A day at the three tills. */
export async function trade(firm: Firm, day: Day) {
  const { as, branches, dice } = firm;
  const shifts = await keyed(branchNames, async (branch) => {
    if (day.ago === 0 || day.ago > SHIFT_DAYS) return undefined;
    const body = { branchId: branches[branch], openingFloat: 150 };
    return (await as[sellerIn[branch]](shiftsApi.open, { body })).id;
  });

  const weekendRush = [5, 6].includes(new Date(day.date).getUTCDay()) ? 2 : 0;
  const visits = branchNames.flatMap((branch) =>
    Array<BranchName>(shoppers[branch] + weekendRush + dice.between(-2, 1)).fill(branch),
  );
  const queue = dice.draw(visits, visits.length);
  const hours = (day.ago === 0 ? PRESENT_HOUR : CLOSING_HOUR) - OPENING_HOUR;
  // Sales sent together share a transaction and a time, which only the last days would show.
  const together = day.ago < 3 ? 1 : 25;
  while (queue.length > 0) {
    day.at(OPENING_HOUR + hours * (1 - queue.length / visits.length));
    await Promise.all(
      queue.splice(0, together).map((branch) => serveShopper(firm, branch, shifts[branch])),
    );
  }
  await sellOnCredit(firm, day);

  for (const branch of branchNames) {
    if (shifts[branch]) await cashUp(firm, branch, shifts[branch]);
  }
}

export async function collectDebts({ as: { accountant } }: Firm, { ago }: Day) {
  const { items } = await accountant(customersApi.list, {});
  for (const { id, name, balance } of items) {
    if (dec(balance).eq(0) || (ago < 45 && SLOW_PAYERS.includes(name))) continue;
    await accountant(debtsApi.payLumpSum, {
      params: { id },
      body: { amount: balance, method: 'bank' },
    });
  }
}
