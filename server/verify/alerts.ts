import { sql } from 'drizzle-orm';
import type { Check } from './check';

export const alertChecks: Check[] = [
  {
    rule: 'An item has at most one unresolved alert in a branch',
    breaches: ({ businessId }) => sql`
      select item_id, branch_id, count(*) as alerts from alerts
      where business_id = ${businessId} and resolved_at is null
      group by item_id, branch_id having count(*) > 1`,
  },
  {
    rule: 'A stock level is flagged as low exactly when it has an unresolved alert',
    breaches: ({ businessId }) => sql`
      select item_id, branch_id from (
        select item_id, branch_id from stock_levels where business_id = ${businessId} and low_alerted
        union all
        select item_id, branch_id from alerts where business_id = ${businessId} and resolved_at is null
      ) both_sides
      group by item_id, branch_id having count(*) = 1`,
  },
];
