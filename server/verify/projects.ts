import { sql } from 'drizzle-orm';
import type { Check } from './check';

export const projectChecks: Check[] = [
  {
    rule: "A subcontract's payments add up to what it counts as paid, and never pass its value",
    breaches: ({ businessId }) => sql`
      select s.id from subcontracts s
      left join subcontract_payments p
        on p.business_id = s.business_id and p.subcontract_id = s.id and p.reversal_reason is null
      where s.business_id = ${businessId}
      group by s.id, s.paid, s.value having coalesce(sum(p.amount), 0) <> s.paid or s.paid > s.value`,
  },
  {
    rule: "A project's issued certificates add up to the certified share of its BOQ",
    breaches: ({ businessId, decimals }) => sql`
      select project_id, sum(amount) as difference from (
        select project_id, amount from certificates where business_id = ${businessId} and status <> 'draft'
        union all
        select project_id, -round(sum(qty * rate * certified_percent * 0.01), ${decimals}::int) from boq_lines
        where business_id = ${businessId} group by project_id
      ) both_sides
      group by project_id having sum(amount) <> 0`,
  },
];
