import { z } from 'zod';
import { isTimeZone } from '../calendar';
import { findCurrency } from '../currencies';
import { flag, id, instant, optionalText, pageQuery, problem, requiredText } from './common';
import { workingDays } from './payroll';
import { scaleLabels } from './scale-labels';

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(findCurrency, problem('unknown_currency', 'Use an ISO 4217 code, such as USD'));

const timeZone = requiredText(64).refine(
  isTimeZone,
  problem('unknown_time_zone', 'Use an IANA time zone, such as Africa/Cairo'),
);

export const business = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  /** The decimals of the currency's minor unit. */
  decimals: z.int(),
  timeZone: z.string(),
  pricesIncludeTax: z.boolean(),
  reminderLeadDays: z.int(),
  /** How many times in 100 a suggested reorder level should last through the lead time. */
  serviceLevel: z.int(),
  /** The days that a month's salary pays for. */
  workingDays: z.int(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  taxNumber: z.string().nullable(),
  receiptFooter: z.string().nullable(),
  /** Null where the business has no label-printing scales. */
  scaleLabels: scaleLabels.nullable(),
  ownerId: id,
  deletionRequestedAt: instant.nullable(),
});
export type Business = z.output<typeof business>;

export const newBusiness = z.strictObject({
  id,
  name: requiredText(),
  currency,
  branchName: requiredText(),
  timeZone: timeZone.default('UTC'),
});
export type NewBusiness = z.output<typeof newBusiness>;

export const businessChanges = z
  .strictObject({
    name: requiredText(),
    currency,
    timeZone,
    pricesIncludeTax: z.boolean(),
    reminderLeadDays: z.int().min(0).max(365),
    serviceLevel: z.int().min(80).max(99),
    workingDays,
    address: optionalText(500),
    phone: optionalText(40),
    taxNumber: optionalText(60),
    receiptFooter: optionalText(500),
    scaleLabels: scaleLabels.nullable(),
  })
  .partial();
export type BusinessChanges = z.output<typeof businessChanges>;

export const branch = z.object({ id, businessId: id, name: z.string(), archived: z.boolean() });
export type Branch = z.output<typeof branch>;

export const newBranch = z.strictObject({ id, name: requiredText() });
export type NewBranch = z.output<typeof newBranch>;

export const branchChanges = z
  .strictObject({ name: requiredText(), archived: z.boolean() })
  .partial();
export type BranchChanges = z.output<typeof branchChanges>;

export const branchQuery = pageQuery.extend({ archived: flag.optional() });
export type BranchQuery = z.output<typeof branchQuery>;
