import { z } from 'zod';
import { accountPurposes, accountTypes } from '../chart-of-accounts';
import { westernDigits } from '../rules/typed-text';
import { decimal, id, pageQuery, requiredText } from './common';

export const account = z.object({
  id,
  businessId: id,
  code: z.string(),
  name: z.string(),
  type: z.enum(accountTypes),
  parentId: id.nullable(),
  purpose: z.enum(accountPurposes).nullable(),
  /** Its own debits less credits, without its children's, in the caller's branches. */
  balance: decimal,
});
export type Account = z.output<typeof account>;

export const newAccount = z.strictObject({
  id,
  code: requiredText(20).overwrite((code) => westernDigits(code)),
  name: requiredText(),
  type: z.enum(accountTypes),
  parentId: id.nullish(),
});
export type NewAccount = z.output<typeof newAccount>;

export const accountChanges = newAccount.omit({ id: true }).partial();
export type AccountChanges = z.output<typeof accountChanges>;

export const accountQuery = pageQuery.extend({ branchId: id.optional() });
export type AccountQuery = z.output<typeof accountQuery>;

export const costCenter = z.object({
  id,
  businessId: id,
  name: z.string(),
  projectId: id.nullable(),
});

export const newCostCenter = z.strictObject({ id, name: requiredText() });
export type NewCostCenter = z.output<typeof newCostCenter>;
export const costCenterChanges = newCostCenter.omit({ id: true });
