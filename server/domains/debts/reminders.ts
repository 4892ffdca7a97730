import { shiftDay } from '@erp/core/calendar';
import { eq, gte, lte, notExists, sql } from 'drizzle-orm';
import { customers, reminders, sales } from '../../db/schema';
import { forEachBusiness } from '../../jobs/job';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { perform, type BusinessContext } from '../shared/context';
import { own } from '../shared/rows';
import { isOwed } from './owed';

const REMINDERS_A_STEP = 200;

function findUnreminded(ctx: BusinessContext) {
  // Only the latest reminder that has fallen due is sent, so downtime over both dates gives one.
  const stage = sql<
    'lead' | 'due'
  >`case when ${lte(sales.dueDate, ctx.today)} then 'due' else 'lead' end`;
  const sent = ctx.db
    .select()
    .from(reminders)
    .where(own(ctx, reminders, eq(reminders.saleId, sales.id), eq(reminders.stage, stage)));
  return ctx.db
    .select({
      stage,
      saleId: sales.id,
      branchId: sales.branchId,
      dueDate: sql<string>`${sales.dueDate}`,
      amount: sql<string>`${sales.total} - ${sales.paidAmount}`,
      customerId: customers.id,
      customer: customers.name,
    })
    .from(sales)
    .innerJoin(customers, own(ctx, customers, eq(customers.id, sales.customerId)))
    .where(
      own(
        ctx,
        sales,
        isOwed,
        lte(sales.dueDate, shiftDay(ctx.today, ctx.business.reminderLeadDays)),
        // A debt that was brought in already overdue has no date left to remind of.
        gte(sales.dueDate, sales.date),
        notExists(sent),
      ),
    )
    .limit(REMINDERS_A_STEP);
}

async function sendSome(ctx: BusinessContext) {
  ctx.lock('reminders');
  const due = await findUnreminded(ctx);
  ctx.stage.insert(
    reminders,
    due.map(({ saleId, stage, dueDate }) => ({ saleId, stage, dueDate, sentAt: ctx.now })),
  );
  await notify(
    ctx,
    due.map(({ branchId, customerId, ...values }) => ({
      kind: 'payment_due',
      to: { anyOf: ['debts.collect'], branchId },
      values,
      link: `/customers/${customerId}`,
    })),
  );
  return due.length;
}

export const sendDueReminders = (services: Services) =>
  forEachBusiness(services, async (premises) => {
    let sent: number;
    do sent = await perform(services, premises, sendSome);
    while (sent === REMINDERS_A_STEP);
  });
