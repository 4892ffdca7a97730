import { count, eq, inArray } from 'drizzle-orm';
import { attendance, certificates, employees, workOrders } from '../../db/schema';
import { employedBetween } from '../employees/read';
import { inBranches } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { only, own, total } from '../shared/rows';

export async function attendanceToday(ctx: Context, branchId?: string) {
  const { today } = ctx;
  const markOfToday = [eq(attendance.employeeId, employees.id), eq(attendance.date, today)];
  return only(
    await ctx.db
      .select({ staff: count(), marked: count(attendance.status) })
      .from(employees)
      .leftJoin(attendance, own(ctx, attendance, ...markOfToday))
      .where(
        own(
          ctx,
          employees,
          inBranches(ctx, employees.branchId, branchId),
          employedBetween(today, today),
        ),
      ),
  );
}

export async function unpaidCertificates(ctx: Context) {
  const figures = only(
    await ctx.db
      .select({ total: total(certificates.amount), count: count() })
      .from(certificates)
      .where(own(ctx, certificates, eq(certificates.status, 'issued'))),
  );
  return { ...figures, total: money(ctx, figures.total) };
}

export const openWorkOrders = (ctx: Context, branchId?: string) =>
  ctx.db.$count(
    workOrders,
    own(
      ctx,
      workOrders,
      inArray(workOrders.status, ['draft', 'released']),
      inBranches(ctx, workOrders.branchId, branchId),
    ),
  );
