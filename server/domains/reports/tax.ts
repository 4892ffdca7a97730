import { dec, ZERO } from '@erp/core/money';
import type { PeriodQuery, TaxReport } from '@erp/core/schemas/reports';
import { eq, sql } from 'drizzle-orm';
import { accountDays, journalLines, journals } from '../../db/schema';
import { inPeriod, inScope } from '../accounts/balances';
import { accountIdOf } from '../accounts/system-accounts';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { anyOf, own, total } from '../shared/rows';

const sidesOf = (table: typeof accountDays | typeof journalLines, manual: boolean) => ({
  manual: sql<boolean>`${manual}::boolean`,
  accountId: sql<string>`${table.accountId}`,
  debit: total(table.debit),
  credit: total(table.credit),
});

/** Read from the two tax accounts. Manual journals stand apart: settling tax is no refund. */
export async function getTaxReport(ctx: Context, query: PeriodQuery): Promise<TaxReport> {
  const [output, input] = [accountIdOf(ctx, 'output_tax'), accountIdOf(ctx, 'input_tax')];
  const isManual = sql`${journals.source} = 'manual'`;
  const rows = await ctx.db
    .select(sidesOf(accountDays, false))
    .from(accountDays)
    .where(inScope(ctx, accountDays, query, anyOf(accountDays.accountId, [output, input])))
    .groupBy(accountDays.accountId)
    .unionAll(
      ctx.db
        .select(sidesOf(journalLines, true))
        .from(journals)
        .innerJoin(journalLines, own(ctx, journalLines, eq(journalLines.journalId, journals.id)))
        .where(
          own(
            ctx,
            journals,
            isManual,
            inPeriod(journals.date, query),
            inScope(ctx, journalLines, query, anyOf(journalLines.accountId, [output, input])),
          ),
        )
        .groupBy(journalLines.accountId),
    );

  function movementOf(accountId: string) {
    const side = (manual: boolean, name: 'debit' | 'credit') =>
      dec(rows.find((row) => row.accountId === accountId && row.manual === manual)?.[name] ?? ZERO);
    return {
      debit: side(false, 'debit').minus(side(true, 'debit')),
      credit: side(false, 'credit').minus(side(true, 'credit')),
      byHand: side(true, 'credit').minus(side(true, 'debit')),
    };
  }
  const [onSales, onPurchases] = [movementOf(output), movementOf(input)];
  const paid = onPurchases.debit.minus(onPurchases.credit);
  return {
    charged: money(ctx, onSales.credit),
    refunded: money(ctx, onSales.debit),
    paid: money(ctx, paid),
    due: money(ctx, onSales.credit.minus(onSales.debit).minus(paid)),
    adjusted: money(ctx, onSales.byHand.plus(onPurchases.byHand)),
  };
}
