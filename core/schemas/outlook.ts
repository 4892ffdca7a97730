import { z } from 'zod';
import { dec } from '../money';
import { verdicts } from '../rules/low-stock';
import { day, decimal, id, problem, quantityOrZero, searchQuery, text } from './common';
import { itemChanges } from './items';

/** An item in a branch. */
export interface Place {
  itemId: string;
  branchId: string;
}

export const outlook = z.object({
  itemId: id,
  branchId: id,
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  qty: decimal,
  /** The level in force: the branch's own, else the item's. Null where alerts are off. */
  reorderLevel: decimal.nullable(),
  followsSuggestion: z.boolean(),
  leadTimeDays: z.int(),
  /** The past days with stock that the forecast rests on. With under 7, what follows is null. */
  historyDays: z.int(),
  dailyDemand: decimal.nullable(),
  /** Null also where there is no demand. */
  daysOfCover: decimal.nullable(),
  runsOutOn: day.nullable(),
  suggestedReorderLevel: decimal.nullable(),
});
export type Outlook = z.output<typeof outlook>;

export const outlookQuery = searchQuery.extend({
  branchId: id.optional(),
  itemId: id.optional(),
  /** `soon`: no alert yet, soonest to run out first. `suggested`: the level is a fifth or more off. */
  only: z.enum(['soon', 'suggested']).optional(),
});
export type OutlookQuery = z.output<typeof outlookQuery>;

export const policy = z.object({
  itemId: id,
  branchId: id,
  /** Null where the item's applies. */
  reorderLevel: decimal.nullable(),
  targetLevel: decimal.nullable(),
  alertsOff: z.boolean(),
  /** The branch's level is set to the suggested one each day. */
  followsSuggestion: z.boolean(),
});

const policyFields = z
  .strictObject({
    reorderLevel: quantityOrZero.nullable(),
    targetLevel: quantityOrZero.nullable(),
    alertsOff: z.boolean(),
    followsSuggestion: z.boolean(),
  })
  .partial();
export type PolicyFields = z.output<typeof policyFields>;

const targetReachesLevel = ({ reorderLevel, targetLevel }: PolicyFields) =>
  !reorderLevel || !targetLevel || dec(targetLevel).gte(reorderLevel);
const targetBelowLevel = {
  ...problem('target_below_level', 'The target cannot be below the reorder level'),
  path: ['targetLevel'],
};

/** A field that is left out stays as it is. */
export const policyChanges = policyFields
  .extend({ itemId: id, branchId: id })
  .refine(targetReachesLevel, targetBelowLevel);
export type PolicyChanges = z.output<typeof policyChanges>;

export const bulkPolicyChanges = policyFields
  .extend({
    /** With neither, every item. */
    inCategory: text().optional(),
    fromSupplier: text().optional(),
    /** Whose levels change. Without it, the items' defaults. */
    branchId: id.optional(),
    ...itemChanges.pick({ supplier: true, leadTimeDays: true, packSize: true }).shape,
  })
  .refine(targetReachesLevel, targetBelowLevel)
  .refine((all) => all.branchId ?? (all.alertsOff ?? all.followsSuggestion) === undefined, {
    ...problem('branch_needed', 'Choose a branch for this change'),
    path: ['branchId'],
  });
export type BulkPolicyChanges = z.output<typeof bulkPolicyChanges>;

export const acceptedSuggestions = z.strictObject({
  /** By default, all of the caller's. */
  branchId: id.optional(),
  /** By default, all that `only=suggested` lists. */
  itemId: id.optional(),
});
export type AcceptedSuggestions = z.output<typeof acceptedSuggestions>;

export const changedCount = z.object({ count: z.int() });

export const standingQuery = z.strictObject({ branchId: id });

/** All that explains an item's stock in a branch, with the ways to fill it up. */
export const standing = outlook.extend({
  verdict: z.enum(verdicts),
  alertId: id.nullable(),
  own: policy,
  itemReorderLevel: decimal.nullable(),
  /** What an order or a transfer fills up to. */
  targetLevel: decimal,
  supplier: z.string().nullable(),
  packSize: decimal,
  /** Each day's closing stock, up to today. */
  days: z.array(z.object({ date: day, qty: decimal })),
  orderQty: decimal,
  onOrder: decimal,
  /** The drafts and placed orders on which some of it is still to come. */
  orders: z.array(
    z.object({
      id,
      number: z.int(),
      qty: decimal,
      placed: z.boolean(),
      expectedDate: day.nullable(),
    }),
  ),
  transfer: z
    .object({ fromBranchId: id, qty: decimal, leaves: decimal, resolves: z.boolean() })
    .nullable(),
  request: z.object({ id, fromBranchId: id, qty: decimal }).nullable(),
});
export type Standing = z.output<typeof standing>;
