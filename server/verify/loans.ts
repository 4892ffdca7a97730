import { sql } from 'drizzle-orm';
import { differsFromAccount, type Check } from './check';

export const loanChecks: Check[] = [
  {
    rule: "Loans' unpaid principal equals the employee loans account",
    breaches: (subject) =>
      differsFromAccount(
        subject,
        'employee_loans',
        sql`select sum(remaining) from loans where business_id = ${subject.businessId}`,
      ),
  },
  {
    rule: "A loan's balances are the sums of its entries",
    breaches: ({ businessId }) => sql`
      select loans.number, loans.remaining, sum(principal) as entered
      from loans left join loan_entries on loan_entries.business_id = loans.business_id and loan_id = loans.id
      where loans.business_id = ${businessId}
      group by loans.business_id, loans.id
      having (remaining, interest_due, loans.written_off, behind, entry_count) is distinct from (
        sum(principal), sum(interest_charged - interest_cleared), sum(loan_entries.written_off), sum(shortfall), count(position))`,
  },
  {
    rule: 'A loan is open exactly while something is owed, and never owes less than nothing',
    breaches: ({ businessId }) => sql`
      select number, status, remaining, interest_due from loans
      where business_id = ${businessId}
      and (least(remaining, interest_due) < 0 or (status = 'open') <> (remaining + interest_due > 0))`,
  },
  {
    rule: "Each month's approved payslips withhold what its deductions took off the loans",
    breaches: ({ businessId }) => sql`
      select month, sum(amount) as difference from (
        select month, loan_deduction as amount from payslips join payroll_runs using (business_id, month)
        where business_id = ${businessId} and status <> 'draft'
        union all
        select month, principal - interest_cleared from loan_entries
        where business_id = ${businessId} and month is not null
      ) both_sides
      group by month having sum(amount) <> 0`,
  },
];
