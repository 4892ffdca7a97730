import { sum } from '@erp/core/money';
import type { Borrower } from '@erp/core/schemas/loan-kinds';
import type { LoanSummary } from '@erp/core/schemas/loans';
import { Figure, Figures } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { employeesText } from '@/i18n/employees';
import { loansText } from '@/i18n/loans';

/** An employee's salary, beside what the next payroll takes for all their loans. */
export function NextPay({ borrower, loans }: { borrower: Borrower; loans: LoanSummary[] }) {
  const t = useText(loansText);
  const employees = useText(employeesText);
  const format = useFormat();
  const coming = loans.flatMap(
    ({ status, nextDeduction }) => (status === 'open' && nextDeduction) || [],
  );
  const [month] = coming.map((row) => row.month).sort();
  const payments = coming.filter((row) => row.month === month).map(({ payment }) => payment);
  return (
    <Figures>
      <Figure
        label={employees('salary')}
        value={format.money(borrower.salary ?? 0)}
        note={format.month(borrower.firstOpenMonth)}
      />
      {!!month && (
        <Figure
          label={t('nextDeduction')}
          value={format.money(sum(payments))}
          note={format.month(month)}
        />
      )}
    </Figures>
  );
}
