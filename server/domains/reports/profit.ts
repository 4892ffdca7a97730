import { sum, type Decimal } from '@erp/core/money';
import { seesProfit } from '@erp/core/permissions';
import { naturalBalance } from '@erp/core/rules/accounts';
import { chartPeriods } from '@erp/core/rules/reports';
import type { PeriodQuery, ProfitAndLoss } from '@erp/core/schemas/reports';
import { sql } from 'drizzle-orm';
import { accountDays } from '../../db/schema';
import { inScope, netDebit } from '../accounts/balances';
import { readChart } from '../accounts/read';
import { can } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { anyOf, groupBy, idsOf } from '../shared/rows';

interface Amount {
  type: string;
  amount: Decimal;
}

function earningsOf(ctx: Context, amounts: readonly Amount[] = []) {
  const totalOf = (wanted: string) =>
    sum(amounts.filter(({ type }) => type === wanted).map(({ amount }) => amount));
  const [income, expenses] = [totalOf('income'), totalOf('expense')];
  return {
    income: money(ctx, income),
    expenses: money(ctx, expenses),
    profit: money(ctx, income.minus(expenses)),
  };
}

export async function getProfitAndLoss(ctx: Context, query: PeriodQuery): Promise<ProfitAndLoss> {
  const types = can(ctx, ...seesProfit) ? ['income', 'expense'] : ['income'];
  const shown = (await readChart(ctx)).filter(({ type }) => types.includes(type));
  const ids = idsOf(shown);
  const periods = chartPeriods(query.from, query.to);

  // One statement, so that the totals, the lines and the chart agree while tills sell.
  const cells = await ctx.db
    .select({
      accountId: accountDays.accountId,
      period: sql<string>`left(to_char(${accountDays.date}::timestamp, 'YYYY-MM-DD'), ${periods[0].length})`,
      balance: netDebit,
    })
    .from(accountDays)
    .where(inScope(ctx, accountDays, query, anyOf(accountDays.accountId, ids)))
    .groupBy(sql`1, 2`);

  const cellsByAccount = groupBy(cells, (cell) => cell.accountId);
  const lines = shown.flatMap(({ id, code, name, type }) => {
    const parts = cellsByAccount
      .get(id)
      ?.map(({ period, balance }) => ({ period, type, amount: naturalBalance(type, balance) }));
    if (!parts) return [];
    const amount = money(ctx, sum(parts.map((part) => part.amount)));
    return [{ accountId: id, code, name, type, amount, parts }];
  });
  const parts = lines.flatMap((line) => line.parts);
  const partsByPeriod = groupBy(parts, (part) => part.period);
  return {
    ...earningsOf(ctx, parts),
    lines,
    series: periods.map((period) => ({ period, ...earningsOf(ctx, partsByPeriod.get(period)) })),
  };
}
