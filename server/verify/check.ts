import type { AccountPurpose } from '@erp/core/chart-of-accounts';
import { sql, type SQL } from 'drizzle-orm';
import { accountIdOf } from '../domains/accounts/system-accounts';

export interface Subject {
  businessId: string;
  decimals: number;
}

/** Something that is always true of a business's data. */
export interface Check {
  rule: string;
  /** One statement, and so one snapshot, whose rows are the breaches of the rule. */
  breaches: (subject: Subject) => SQL;
}

/** The breach, if a figure differs from its account's balance by more than the tolerance. */
export const differsFromAccount = (
  subject: Subject,
  purpose: AccountPurpose,
  figure: SQL,
  tolerance = sql`0`,
) => sql`
  select * from (
    select coalesce((${figure}), 0) as figure, coalesce(sum(debit - credit), 0) as balance
    from journal_lines
    where business_id = ${subject.businessId} and account_id = ${accountIdOf(subject, purpose)}
  ) compared
  where abs(figure - balance) > (${tolerance})`;
