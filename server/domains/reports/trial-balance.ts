import { dec, greatest, ZERO } from '@erp/core/money';
import { journalTotals } from '@erp/core/rules/journals';
import type { TrialBalance, TrialBalanceQuery } from '@erp/core/schemas/reports';
import { readBalances } from '../accounts/balances';
import { readChart } from '../accounts/read';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';

export async function getTrialBalance(
  ctx: Context,
  { to = ctx.today, branchId }: TrialBalanceQuery,
): Promise<TrialBalance> {
  const balances = await readBalances(ctx, { to, branchId });
  const lines = (await readChart(ctx)).flatMap(({ id, code, name, type }) => {
    const balance = dec(balances.get(id) ?? ZERO);
    if (balance.eq(ZERO)) return [];
    const debit = money(ctx, greatest(ZERO, balance));
    const credit = money(ctx, greatest(ZERO, balance.neg()));
    return [{ accountId: id, code, name, type, debit, credit }];
  });
  const { debit, credit } = journalTotals(lines);
  return { debit: money(ctx, debit), credit: money(ctx, credit), lines };
}
