import type { DaySummary, Takings } from '@erp/core/schemas/shifts';
import { shiftsText } from '@/i18n/shifts';
import { currentFormat } from '@/services/current-format';
import { html, htmlFacts, htmlTable } from '@/services/documents';

const { t } = shiftsText;

export function dayFacts(day: DaySummary): [label: string, value: string][] {
  const { money, quantity } = currentFormat();
  return [
    [t('saleCount'), quantity(day.saleCount)],
    [t('sold'), money(day.sold)],
    [t('refunded'), money(day.refunded)],
    [t('discounts'), money(day.discount)],
    [t('difference'), money(day.cashDifference)],
  ];
}

export function dayDocumentBody(day: DaySummary) {
  const { money, percent } = currentFormat();
  const table = (labels: string[], rows: string[][]) =>
    htmlTable(
      labels.map((label, index) => ({ label, numeric: index > 0 })),
      rows,
    );
  const figures = ({ sold, refunded, net }: Takings) =>
    [sold, refunded, net].map((amount) => money(amount));
  const headings = [t('sold'), t('refunded'), t('net')];
  return html`${[
    htmlFacts([[t('net'), money(day.net)], ...dayFacts(day)]),
    table(
      [t('byPayment'), ...headings],
      day.byPayment.map((row) => [t(`payment.${row.payment}`), ...figures(row)]),
    ),
    table(
      [t('byCashier'), ...headings],
      day.byCashier.map((row) => [row.name, ...figures(row)]),
    ),
    table(
      [t('byTax'), t('base'), t('tax')],
      day.byTax.map((row) => [percent(row.taxRate), money(row.base), money(row.tax)]),
    ),
  ]}`;
}
