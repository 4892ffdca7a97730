import { dec, sum } from '@erp/core/money';
import { lentOn } from '@erp/core/rules/loans/plan';
import { scheduleOf } from '@erp/core/rules/loans/schedule';
import type { Business } from '@erp/core/schemas/business';
import type { Instalment, Loan, LoanTerms } from '@erp/core/schemas/loans';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { loanDocumentsText } from '@/i18n/loan-documents';
import { loanFormsText } from '@/i18n/loan-forms';
import { loansText } from '@/i18n/loans';
import { currentFormat } from '@/services/current-format';
import { html, htmlFacts, htmlTable, type PrintedDocument } from '@/services/documents';
import { scheduleCells } from './Schedule';
import { entryAmount, entryTitle, interestLabel, loanName } from './wording';

const { t } = loanDocumentsText;

/** A loan's terms in words, the same on screen and on paper. */
export function termFacts(
  loan: Loan,
  terms: LoanTerms = loan,
  schedule = loan.schedule,
): [label: string, value: string | null | undefined][] {
  const format = currentFormat();
  const forms = loanFormsText.t;
  const last = schedule.at(-1);
  return [
    [commonText.t('amount'), format.money(terms.amount)],
    [forms('monthlyDeduction'), format.money(terms.monthlyDeduction)],
    [forms('startMonth'), format.month(terms.startMonth)],
    [loansText.t('lastMonth'), last && format.month(last.month)],
    [loansText.t('column.interest'), interestLabel(terms)],
    [forms('paidOutOn'), loan.paidOutOn && format.day(loan.paidOutOn)],
    [forms('purpose'), loan.purpose],
  ];
}

function scheduleTable(schedule: Instalment[]) {
  const { headings, rows } = scheduleCells(schedule);
  const columns = headings.map((label, index) => ({ label, numeric: index > 0 }));
  return (
    schedule.length > 0 &&
    html`<h2>${loansText.t('schedule')}</h2>
      ${htmlTable(columns, rows)}`
  );
}

/** The terms as they were agreed. What has changed since is in the statement. */
function agreement(loan: Loan, business: Business) {
  const lending = loan.entries.find(({ kind }) => kind === 'payout' || kind === 'opening');
  const since = lending ? loan.entries.slice(loan.entries.indexOf(lending)) : [];
  const firstChange = since.find(({ termsBefore }) => termsBefore);
  const charged = since
    .slice(0, firstChange && since.indexOf(firstChange))
    .map((entry) => entry.interestCharged);
  const then = firstChange?.termsBefore ?? loan;
  const terms = { ...then, flatInterestLeft: sum([then.flatInterestLeft, ...charged]).toFixed() };
  const schedule = scheduleOf(lentOn(terms, lending?.principal), business.decimals);
  const accepted =
    loan.status !== 'offered' && loan.entries.filter(({ kind }) => kind === 'accepted').at(-1);

  return html`<p>${t('parties', { business: business.name, name: loan.employeeName })}</p>
    ${htmlFacts(termFacts(loan, terms, schedule))}
    <ol>
      <li>${t('clause.deduction')}</li>
      <li>${t('clause.shortfall')}</li>
      <li>${t(dec(terms.annualRate).gt(0) ? 'clause.earlyWithInterest' : 'clause.early')}</li>
      <li>${t('clause.leaving')}</li>
    </ol>
    ${scheduleTable(schedule)} ${accepted && html`<p>${t('acceptedInApp', accepted)}</p>`}
    ${htmlTable([{ label: t('employeeSigns') }, { label: t('businessSigns') }], [[html`<br /><br />`, '']])}`;
}

function statement(loan: Loan) {
  const format = currentFormat();
  const figures = [
    loansText.t('column.interest'),
    commonText.t('amount'),
    loansText.t('column.balance'),
  ];
  const rows = loan.entries.map((entry) => {
    const amount = entryAmount(entry);
    return [
      format.day(entry.date),
      dotted(entryTitle(loan, entry), entry.reason),
      !dec(entry.interestCharged).eq(0) && format.amount(entry.interestCharged),
      amount && format.amount(amount),
      format.amount(entry.owedAfter),
    ];
  });
  return html`${htmlFacts(termFacts(loan))}
  ${htmlTable(
    [
      { label: commonText.t('date') },
      { label: t('entry') },
      ...figures.map((label) => ({ label, numeric: true })),
    ],
    rows,
    [[format.day(format.today()), loansText.t('stillOwed'), '', '', format.money(loan.owed)]],
  )}
  ${scheduleTable(loan.schedule)}`;
}

const bodies = { agreement, statement };

export const loanDocument = (
  kind: keyof typeof bodies,
  loan: Loan,
  business: Business,
): PrintedDocument => ({
  business,
  title: t(kind),
  subtitle: dotted(loan.employeeName, loanName(loan)),
  body: bodies[kind](loan, business),
});
