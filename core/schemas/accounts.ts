import { z } from 'zod';
import { accountPurposes, accountTypes } from '../chart-of-accounts';
import { decimal, id } from './common';

export const account = z.object({
  id,
  businessId: id,
  code: z.string(),
  name: z.string(),
  type: z.enum(accountTypes),
  parentId: id.nullable(),
  purpose: z.enum(accountPurposes).nullable(),
  /** Debits less credits, in the caller's branches. */
  balance: decimal,
});
export type Account = z.output<typeof account>;
