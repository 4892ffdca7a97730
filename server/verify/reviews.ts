import { sql } from 'drizzle-orm';
import type { Check } from './check';

export const reviewChecks: Check[] = [
  {
    rule: 'A finished review has a score, and a shared one has frozen its facts',
    breaches: ({ businessId }) => sql`
      select id, status from reviews
      where business_id = ${businessId} and (
        (status in ('submitted', 'shared', 'acknowledged') and coalesce(weighted_score, 0) not between 1 and 5)
        or (status in ('shared', 'acknowledged')) <> (facts is not null))`,
  },
  {
    rule: "A review's raise is in the pay once approved, and no raise or bonus is before that",
    breaches: ({ businessId }) => sql`
      select award.id, award.status from review_awards award
      left join salaries on salaries.business_id = award.business_id and salaries.id = award.id
      left join bonuses on bonuses.business_id = award.business_id and bonuses.id = award.id
      where award.business_id = ${businessId} and case award.status
        when 'approved' then award.kind = 'raise' and salaries.id is null
        else coalesce(salaries.id, bonuses.id) is not null end`,
  },
];
