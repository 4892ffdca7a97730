import { sql } from 'drizzle-orm';
import { differsFromAccount, type Check } from './check';

export const saleChecks: Check[] = [
  {
    rule: "Customers' balances equal the receivable account",
    breaches: (subject) =>
      differsFromAccount(
        subject,
        'receivable',
        sql`select sum(total - paid_amount) from sales where business_id = ${subject.businessId} and status = 'open'`,
      ),
  },
  {
    rule: "A branch's sale numbers run 1, 2, 3 with no gap or repeat",
    breaches: ({ businessId }) => sql`
      select branch_id, count(*) as sales, max(number) as last from sales
      where business_id = ${businessId} and number is not null
      group by branch_id
      having min(number) <> 1 or max(number) <> count(*) or count(distinct number) <> count(*)`,
  },
];
