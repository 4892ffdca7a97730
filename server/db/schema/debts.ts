import type { DebtPayment } from '@erp/core/schemas/debts';
import { date, index, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { customers } from './customers';
import { sales } from './sales';

/** Money taken against debts, or a write-off. */
export const debtPayments = businessTable(
  'debt_payments',
  {
    id: uuid().notNull(),
    customerId: uuid().notNull(),
    saleId: uuid(),
    /** Where the money was taken. */
    branchId: uuid().notNull(),
    /** Set on cash that counts in a drawer. */
    shiftId: uuid(),
    method: text().$type<DebtPayment['method']>().notNull(),
    amount: numeric().notNull(),
    reason: text(),
    at: instant().notNull(),
    date: date().notNull(),
    by: uuid().notNull(),
    reversedAt: instant(),
    reversedBy: uuid(),
    reversalReason: text(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.customerId, customers),
    link(t, t.branchId, branches),
    index('debt_payments_by_time').on(t.businessId, t.at, t.id),
    index('debt_payments_by_customer').on(t.businessId, t.customerId, t.at, t.id),
    index('debt_payments_by_shift').on(t.businessId, t.shiftId),
  ],
);

export const debtAllocations = businessTable(
  'debt_allocations',
  { paymentId: uuid().notNull(), saleId: uuid().notNull(), amount: numeric().notNull() },
  (t) => [
    keyOf(t, t.paymentId, t.saleId),
    link(t, t.paymentId, debtPayments),
    link(t, t.saleId, sales),
  ],
);

/** The reminders that have been sent. The key is what makes each fire once. */
export const reminders = businessTable(
  'reminders',
  {
    saleId: uuid().notNull(),
    stage: text().$type<'lead' | 'due'>().notNull(),
    dueDate: date().notNull(),
    sentAt: instant().notNull(),
  },
  (t) => [keyOf(t, t.saleId, t.stage), link(t, t.saleId, sales)],
);
