import { monthOf, shiftMonth } from '@erp/core/calendar';
import { dec, greatest } from '@erp/core/money';
import { lentOn, planLoan } from '@erp/core/rules/loans/plan';
import { barringLimits, brokenLimits, roomFor } from '@erp/core/rules/loans/policy';
import { ALWAYS_PAID, scheduleOf } from '@erp/core/rules/loans/schedule';
import type { Borrower, LoanKind } from '@erp/core/schemas/loan-kinds';
import type { NewLoan } from '@erp/core/schemas/loan-requests';
import { FormScreen, type AnyForm } from '@/components/form';
import { Card, Column, Inline, Notice, Section, Text } from '@/components/ui';
import { useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { loanErrorsText } from '@/i18n/loan-errors';
import { loanFormsText } from '@/i18n/loan-forms';
import { loansText } from '@/i18n/loans';
import { limitRule, Limits, limitsOf } from './Limits';
import { briefMonth, Schedule } from './Schedule';

interface Proposed {
  proposal?: Partial<NewLoan>;
  borrower?: Borrower | null;
  kind?: LoanKind;
  loanId?: string;
}

/** What the terms typed so far come to, by the same rules as the server's. */
function useOutcome({ proposal = {}, borrower, kind, loanId }: Proposed) {
  const places = useBusiness().decimals;
  const thisMonth = monthOf(useFormat().today());
  if (!borrower || !kind) return {};

  const applicant = { kind, borrower, loanId, places };
  const {
    amount,
    startMonth = thisMonth,
    annualRate = kind.annualRate,
    method = kind.method,
  } = proposal;
  const plan = amount
    ? planLoan({ ...proposal, amount, startMonth, annualRate, method }, places)
    : undefined;
  if (!plan || 'fault' in plan)
    return { applicant, broken: barringLimits(applicant), fault: plan?.fault };

  const loan = lentOn(plan, proposal.remaining);
  const after =
    borrower.firstOpenMonth > thisMonth ? shiftMonth(borrower.firstOpenMonth, -1) : null;
  const schedule = scheduleOf(loan, places, { ...ALWAYS_PAID, after });
  const deductions = roomFor(applicant).instalments.plus(schedule[0]?.payment ?? 0);
  const takeHome = borrower.salary
    ? greatest(dec(borrower.salary).minus(deductions), 0)
    : undefined;
  if (proposal.paidFrom === 'opening') return { schedule, takeHome };
  return { schedule, takeHome, applicant, broken: brokenLimits(applicant, loan) };
}

const Outcome = ({ label, value }: { label: string; value: string }) => (
  <Column gap="none">
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <Text variant="row" numeric>
      {value}
    </Text>
  </Column>
);

interface TermsScreenProps extends Omit<Proposed, 'proposal'> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: AnyForm & { parsed?: Partial<NewLoan> };
  /** The borrower is asking. */
  own?: boolean;
}

/** A form of loan terms, whose outcome stays in view above the keyboard while they are typed. */
export function TermsScreen({ form, own, ...props }: TermsScreenProps) {
  const t = useText(loanFormsText);
  const loans = useText(loansText);
  const errors = useText(loanErrorsText);
  const format = useFormat();
  const {
    applicant,
    broken = [],
    fault,
    schedule = [],
    takeHome,
  } = useOutcome({ ...props, proposal: form.parsed });

  const warning = fault
    ? errors(`error.${fault}`)
    : applicant && broken[0] && t('outsidePolicy', { rule: limitRule(applicant.kind, broken[0]) });
  const limits = applicant && (own || limitsOf(applicant.kind).length > 0) && (
    <Section title={t(own ? 'yourLimits' : 'limits')}>
      <Limits applicant={applicant} broken={broken} />
    </Section>
  );

  return (
    <FormScreen
      {...props}
      form={form}
      footer={
        <>
          {schedule[0] && (
            <Inline spread wrap aria-live="polite">
              <Outcome
                label={t('deductionCount', { count: schedule.length })}
                value={format.money(schedule[0].payment)}
              />
              <Outcome label={loans('lastMonth')} value={briefMonth(schedule.at(-1)?.month)} />
              {takeHome && <Outcome label={t('takeHome')} value={format.money(takeHome)} />}
            </Inline>
          )}
          {!!warning && !form.failure && <Notice tone="warning" text={warning} />}
        </>
      }
    >
      {limits}
      {schedule.length > 0 && (
        <Section title={loans('schedule')}>
          <Card>
            <Schedule schedule={schedule} />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
