import { sql } from 'drizzle-orm';
import type { Check } from './check';

export const debtChecks: Check[] = [
  {
    rule: 'What a credit sale counts as paid is its down payment, payments, write-offs and returns',
    breaches: ({ businessId }) => sql`
      select sale_id, sum(amount) as difference from (
        select id as sale_id, cash_amount + card_amount - paid_amount as amount from sales
        where business_id = ${businessId} and payment = 'credit'
        union all
        select a.sale_id, a.amount from debt_allocations a
        join debt_payments p on p.business_id = a.business_id and p.id = a.payment_id
        where a.business_id = ${businessId} and p.reversed_at is null
        union all
        select sale_id, debt_cancelled from returns
        where business_id = ${businessId} and kind <> 'void'
      ) parts
      group by sale_id having sum(amount) <> 0`,
  },
];
