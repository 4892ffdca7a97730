import { firstDayOf, lastDayOf, monthOf } from '@erp/core/calendar';
import {
  keepsStaff,
  seesDebts,
  seesProfit,
  seesReports,
  seesSales,
  watchesStock,
  type Permission,
} from '@erp/core/permissions';
import type { Dashboard, DashboardQuery } from '@erp/core/schemas/dashboard';
import { eq, sql } from 'drizzle-orm';
import { items, sellerDays, stockLevels } from '../../db/schema';
import { countLowStock } from '../alerts/read';
import { overdueDebts } from '../debts/owed';
import { getProfitAndLoss } from '../reports/profit';
import { can, inBranches, requireBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { hasRow, only, own, total } from '../shared/rows';
import { attendanceToday, openWorkOrders, unpaidCertificates } from './work-in-hand';

async function todaySales(ctx: Context, branchId?: string) {
  const { sold, returned, voided, saleCount } = sellerDays;
  const figures = only(
    await ctx.db
      .select({
        total: total(sql`${sold} - ${returned} - ${voided}`),
        count: total(saleCount).mapWith(Number),
      })
      .from(sellerDays)
      .where(
        own(
          ctx,
          sellerDays,
          eq(sellerDays.date, ctx.today),
          inBranches(ctx, sellerDays.branchId, branchId),
        ),
      ),
  );
  return { ...figures, total: money(ctx, figures.total) };
}

function monthProfit(ctx: Context, branchId?: string) {
  if (!can(ctx, ...seesReports) || !can(ctx, ...seesProfit)) return undefined;
  const month = monthOf(ctx.today);
  return getProfitAndLoss(ctx, { from: firstDayOf(month), to: lastDayOf(month), branchId });
}

async function nextStep(ctx: Context): Promise<Dashboard['nextStep']> {
  if (await hasRow(ctx, sellerDays)) return null;
  if (!(await hasRow(ctx, items))) return 'add_item';
  const ready =
    (await hasRow(ctx, stockLevels)) || (await hasRow(ctx, items, eq(items.tracked, false)));
  return ready ? 'sell' : 'receive_stock';
}

export async function getDashboard(ctx: Context, { branchId }: DashboardQuery): Promise<Dashboard> {
  if (branchId) requireBranch(ctx, branchId, 'branchId');
  const worksWith = (...job: Permission[]) => !ctx.member.isOwner && can(ctx, ...job);
  return {
    todaySales: can(ctx, ...seesSales) ? await todaySales(ctx, branchId) : undefined,
    lowStock: can(ctx, ...watchesStock) ? await countLowStock(ctx, branchId) : undefined,
    overdueDebts: can(ctx, ...seesDebts) ? await overdueDebts(ctx, branchId) : undefined,
    monthProfit: await monthProfit(ctx, branchId),
    attendance: worksWith(...keepsStaff) ? await attendanceToday(ctx, branchId) : undefined,
    unpaidCertificates: worksWith('proj.manage') ? await unpaidCertificates(ctx) : undefined,
    openWorkOrders: worksWith('prod.manage') ? await openWorkOrders(ctx, branchId) : undefined,
    nextStep: await nextStep(ctx),
  };
}
