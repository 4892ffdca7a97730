import { employeesApi } from '@erp/core/api/employees';
import { loansApi } from '@erp/core/api/loans';
import { isWaiting, type Loan } from '@erp/core/schemas/loans';
import { router } from 'expo-router';
import { useState } from 'react';
import { DetailScreen } from '@/components/layout';
import { Actions, Card, Facts, IconButton, Notice, Segments, Summary } from '@/components/ui';
import { useApiQuery, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { loanDocumentsText } from '@/i18n/loan-documents';
import { loanStepsText } from '@/i18n/loan-steps';
import { loansText } from '@/i18n/loans';
import { sharePdf } from '@/platform/print';
import { loanDocument, termFacts } from './documents';
import { LoanHistory } from './LoanHistory';
import { RunningLoan } from './RunningLoan';
import { Schedule } from './Schedule';
import { LoanProgress } from './useLoanRow';
import { RequestActions, RequestSteps } from './WaitingLoan';
import { loanName, loanPill } from './wording';

const askedTerms = ['amount', 'monthlyDeduction', 'annualRate', 'startMonth'] as const;

/** What the approver had to say: a refusal's reason, a note, or other terms than were asked for. */
function Answer({ loan }: { loan: Loan }) {
  const t = useText(loanStepsText);
  const { reason } = loan.entries.at(-1) ?? {};
  const asked = loan.entries.find(({ kind }) => kind === 'offered')?.termsBefore;
  const changed = asked && askedTerms.some((term) => asked[term] !== loan[term]);
  if (loan.status === 'declined')
    return <Notice tone="neutral" title={t('whyDeclined')} text={reason ?? ''} />;
  if (loan.status !== 'offered') return null;
  return (
    <>
      {changed && <Notice tone="warning" text={t('termsChanged', asked)} />}
      {!!reason && <Notice icon="message-text-outline" text={reason} />}
    </>
  );
}

function Details({ loan }: { loan: Loan }) {
  const t = useText(loansText);
  const documents = useText(loanDocumentsText);
  const format = useFormat();
  const business = useBusiness();
  const [open, waiting] = [loan.status === 'open', isWaiting(loan.status)];
  const lent = loan.paidOutOn !== null && loan.status !== 'cancelled';

  const parts = (
    [loan.schedule.length > 0 && 'schedule', 'history', !waiting && 'terms'] as const
  ).filter((each) => each !== false);
  const [chosen, choose] = useState<string>();
  const part = parts.find((each) => each === chosen) ?? parts[0];
  const terms = (
    <Facts
      facts={termFacts(loan)
        .slice(waiting ? 1 : 0)
        .map(([label, value]) => ({ label, value }))}
    />
  );
  const pdf = (kind: 'agreement' | 'statement') =>
    ({
      label: documents(`get.${kind}`),
      icon: 'file-pdf-box',
      onPress: () => sharePdf(loanDocument(kind, loan, business)),
    }) as const;

  return (
    <>
      <Summary
        title={loan.employeeName}
        subtitle={loanName(loan)}
        pill={loanPill(loan)}
        valueLabel={open ? t('stillOwed') : undefined}
        value={format.money(open ? loan.owed : loan.amount)}
      >
        {lent ? <LoanProgress loan={loan} /> : <RequestSteps loan={loan} />}
      </Summary>
      <Answer loan={loan} />
      {waiting && terms}
      {waiting && <RequestActions loan={loan} />}
      {open && <RunningLoan loan={loan} />}

      <Segments
        options={parts.map((value) => ({ value, label: t(value) }))}
        value={part}
        onChange={choose}
      />
      {part === 'schedule' && (
        <Card>
          <Schedule schedule={loan.schedule} />
        </Card>
      )}
      {part === 'history' && <LoanHistory loan={loan} />}
      {part === 'terms' && terms}
      <Actions
        actions={[
          (lent || (waiting && loan.status !== 'requested')) && pdf('agreement'),
          lent && pdf('statement'),
        ]}
      />
    </>
  );
}

export function LoanDetail({ id }: { id: string }) {
  const t = useText(loansText);
  return (
    <DetailScreen
      title={t('loan')}
      query={useApiQuery(loansApi.get, { params: { id } })}
      actions={({ employeeId }) => (
        <IconButton
          icon="account-outline"
          label={t('openEmployee')}
          access={employeesApi.get}
          onPress={() => router.push(`/employees/${employeeId}`)}
        />
      )}
    >
      {(loan) => <Details loan={loan} />}
    </DetailScreen>
  );
}
