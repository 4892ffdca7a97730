import { z } from 'zod';
import { westernDigits } from '../rules/typed-text';
import { decimal, flag, id, requiredText, searchQuery, text } from './common';

export const customer = z.object({
  id,
  businessId: id,
  name: z.string(),
  phone: z.string().nullable(),
  /** What the customer owes in the caller's branches. */
  balance: decimal,
  overdue: z.boolean(),
});
export type Customer = z.output<typeof customer>;

export const newCustomer = z.strictObject({
  id,
  name: requiredText(),
  phone: text(40)
    .transform((phone) => westernDigits(phone) || null)
    .nullish(),
});
export type NewCustomer = z.output<typeof newCustomer>;

export const customerChanges = newCustomer.omit({ id: true }).partial();
export type CustomerChanges = z.output<typeof customerChanges>;

export const customerQuery = searchQuery.extend({
  owing: flag.optional(),
  overdue: flag.optional(),
});
export type CustomerQuery = z.output<typeof customerQuery>;
