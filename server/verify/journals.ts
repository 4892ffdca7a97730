import { sql } from 'drizzle-orm';
import type { Check } from './check';

export const journalChecks: Check[] = [
  {
    rule: 'Each posted journal balances',
    breaches: ({ businessId }) => sql`
      select journal_id, sum(debit - credit) as difference from journal_lines
      where business_id = ${businessId}
      group by journal_id having sum(debit - credit) <> 0`,
  },
  {
    rule: "The daily totals behind each branch's reports equal the journals",
    breaches: ({ businessId }) => sql`
      select date, account_id, branch_id from (
        select date, account_id, branch_id, debit, credit from journal_lines where business_id = ${businessId}
        union all
        select date, account_id, branch_id, -debit, -credit from account_days where business_id = ${businessId}
      ) both_sides
      group by date, account_id, branch_id having sum(debit) <> 0 or sum(credit) <> 0`,
  },
];
