import { accountsApi } from '@erp/core/api/accounts';
import { journalsApi } from '@erp/core/api/journals';
import { dec } from '@erp/core/money';
import { branchNames, type BranchName } from '../people';
import type { Day, Events, Firm } from './firm';
import { named, on } from './lists';

const rents: Record<BranchName, number> = { 'Market Street': 2400, Harbour: 1900, Hillside: 1500 };

interface Entry {
  memo: string;
  /** Accounts, by name. */
  debit: string;
  credit: string;
  amount: string | number;
  branchId?: string;
}

async function openLedger({ as: { accountant } }: Firm, { date }: Day) {
  const { items: accounts } = await accountant(accountsApi.list, { query: { limit: 500 } });
  const draft = ({ debit, credit, amount, ...head }: Entry) => {
    const lines = [
      { accountId: named(accounts, debit).id, debit: amount },
      { accountId: named(accounts, credit).id, credit: amount },
    ];
    return accountant(journalsApi.create, { body: { ...head, date, lines } });
  };
  const post = async (entry: Entry) => accountant(journalsApi.post, on(await draft(entry)));
  return { accounts, draft, post };
}

export async function openBooks(firm: Firm, day: Day) {
  const { accounts, post } = await openLedger(firm, day);
  const parentId = named(accounts, 'Expenses').id;
  for (const [code, name] of Object.entries({ 5150: 'Rent', 5160: 'Power and water' })) {
    await firm.as.accountant(accountsApi.create, {
      body: { code, name, type: 'expense', parentId },
    });
  }
  await post({ memo: 'Capital paid in', debit: 'Bank', credit: "Owner's capital", amount: 60_000 });
  await post({ memo: 'Change for the tills', debit: 'Cash', credit: 'Bank', amount: 2000 });
}

/** Banks the takings but for the tills' change, and pays the suppliers. */
export async function visitBank(firm: Firm, day: Day) {
  const { accounts, post } = await openLedger(firm, day);
  const balance = (name: string) => dec(named(accounts, name).balance);
  for (const [memo, debit, credit, amount] of [
    ['Cash takings banked', 'Bank', 'Cash', balance('Cash').minus(2000)],
    ['Card takings settled', 'Bank', 'Card clearing', balance('Card clearing')],
    ['Suppliers paid', 'Suppliers', 'Bank', balance('Suppliers').neg()],
  ] as const) {
    if (amount.gt(0)) await post({ memo, debit, credit, amount: amount.toFixed() });
  }
}

export async function payBills(firm: Firm, day: Day) {
  const { post } = await openLedger(firm, day);
  for (const branch of branchNames) {
    const bills = { Rent: rents[branch], 'Power and water': firm.dice.between(280, 460) };
    for (const [debit, amount] of Object.entries(bills)) {
      await post({
        memo: `${debit}, ${branch}`,
        debit,
        credit: 'Bank',
        amount,
        branchId: firm.branches[branch],
      });
    }
  }
}

export const bookEvents = (firm: Firm): Events => ({
  async 0(day) {
    const { draft } = await openLedger(firm, day);
    await draft({
      memo: 'Repair of the cold room',
      debit: 'General expenses',
      credit: 'Bank',
      amount: 340,
    });
  },
});
