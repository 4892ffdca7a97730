import { dec } from '@erp/core/money';
import { daysIn } from '@erp/core/rules/payslips';
import type { Business } from '@erp/core/schemas/business';
import type { LoanLine, Payslip } from '@erp/core/schemas/payroll';
import { loanName } from '@/components/loans/wording';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { payrollText } from '@/i18n/payroll';
import { currentFormat } from '@/services/current-format';
import { html, htmlTable, type PrintedDocument } from '@/services/documents';
import { deducted } from './wording';

const { t } = payrollText;

interface Line {
  title: string;
  /** Why it is this much. */
  subtitle?: string;
  value: string;
  href?: `/loans/${string}`;
}

const loanLine = (line: LoanLine): Line => ({
  title: loanName(line),
  subtitle: dotted(
    dec(line.due).eq(0) && t('skipped'),
    line.due !== line.withheld && t('shortOf', line),
    dec(line.interest).gt(0) && t('ofWhichInterest', line),
    t(dec(line.owedAfter).gt(0) ? 'leftToPay' : 'paidOff', line),
  ),
  value: deducted(line.withheld),
  href: `/loans/${line.loanId}`,
});

/** A payslip in words, the same on screen and on paper. */
export function payslipLines(slip: Payslip) {
  const { money } = currentFormat();
  const days = daysIn(slip.month);
  const salary = {
    title: t('salary'),
    subtitle: slip.daysEmployed < days ? t('partMonth', { ...slip, days }) : undefined,
    value: money(dec(slip.gross).minus(slip.bonus)),
  };
  const absence = {
    title: t('absences'),
    subtitle: t('absenceSum', slip),
    value: deducted(slip.absenceDeduction),
  };
  const bonus = { title: t('bonus'), value: money(slip.bonus) };
  const earnings: Line[] = dec(slip.bonus).gt(0) ? [salary, bonus] : [salary];
  const deductions: Line[] = [
    ...(slip.absentDays > 0 ? [absence] : []),
    ...slip.loans.map(loanLine),
  ];
  return { earnings, deductions };
}

export function payslipDocument(slip: Payslip, business: Business): PrintedDocument {
  const { earnings, deductions } = payslipLines(slip);
  return {
    business,
    title: t('slipOf', slip),
    subtitle: dotted(slip.name, slip.jobTitle, t(`status.${slip.status}`)),
    body: htmlTable(
      [{ label: t('item') }, { label: commonText.t('amount'), numeric: true }],
      [...earnings, ...deductions].map(({ title, subtitle, value }) => [
        html`${title}
          <div class="muted">${subtitle}</div>`,
        value,
      ]),
      [[t('net'), currentFormat().money(slip.net)]],
    ),
  };
}
