import { z } from 'zod';
import { amount, day, decimal, id, instant, pageQuery, reason } from './common';
import { customer } from './customers';

export const paymentMethods = ['cash', 'card', 'bank'] as const;

export const newDebtPayment = z.strictObject({
  id,
  amount,
  method: z.enum(paymentMethods).default('cash'),
  /** The branch that takes the money; by default that of the oldest sale that it pays. */
  branchId: id.optional(),
  /** The shift whose drawer the cash goes into. */
  shiftId: id.nullish(),
});
export type NewDebtPayment = z.output<typeof newDebtPayment>;

/** `amount` is by default all that is owed. */
export const newWriteOff = z.strictObject({ id, reason, amount: amount.optional() });
export type NewWriteOff = z.output<typeof newWriteOff>;

export const debtPayment = z.object({
  id,
  customerId: id,
  customerName: z.string(),
  /** Null on a lump sum that met several sales. */
  saleId: id.nullable(),
  branchId: id,
  method: z.enum([...paymentMethods, 'write_off']),
  amount: decimal,
  /** What went to each sale of the caller's branches. */
  allocations: z.array(z.object({ saleId: id, number: z.int().nullable(), amount: decimal })),
  /** Why it was written off. */
  reason: z.string().nullable(),
  at: instant,
  date: day,
  by: id,
  byName: z.string().nullable(),
  reversedAt: instant.nullable(),
  reversalReason: z.string().nullable(),
});
export type DebtPayment = z.output<typeof debtPayment>;

export const debtPaymentQuery = pageQuery.extend({
  branchId: id.optional(),
  customerId: id.optional(),
});
export type DebtPaymentQuery = z.output<typeof debtPaymentQuery>;

const openDebt = z.object({
  saleId: id,
  branchId: id,
  /** Null on a debt that the business brought with it. */
  number: z.int().nullable(),
  date: day,
  dueDate: day,
  total: decimal,
  paidAmount: decimal,
  owed: decimal,
  overdue: z.boolean(),
});
export type OpenDebt = z.output<typeof openDebt>;

/** What a customer owes on `date`, sale by sale, oldest first. */
export const statement = customer.extend({ date: day, debts: z.array(openDebt) });
export type Statement = z.output<typeof statement>;
