import { date, integer, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

export const payrollRuns = businessTable(
  'payroll_runs',
  {
    id: uuid().notNull(),
    month: text().notNull(),
    status: text().$type<'draft' | 'approved' | 'paid'>().notNull(),
    workingDays: integer().notNull(),
    date: date(),
    approvedAt: instant(),
  },
  (t) => [keyOf(t, t.id), uniqueIndex('payroll_runs_by_month').on(t.businessId, t.month)],
);
