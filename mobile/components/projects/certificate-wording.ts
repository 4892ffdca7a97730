import { certificateAmounts } from '@erp/core/rules/certificates';
import type { Business } from '@erp/core/schemas/business';
import type { Certificate, CertificateHead } from '@erp/core/schemas/projects';
import type { RowProps } from '@/components/ui';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { projectsText } from '@/i18n/projects';
import { currentFormat } from '@/services/current-format';
import { html, htmlFacts, htmlTable, type PrintedDocument } from '@/services/documents';

const { t } = projectsText;
const tones = { draft: 'neutral', issued: 'warning', paid: 'good' } as const;

export const draftHref = (projectId: string, id = '') =>
  `/certificates/draft?projectId=${projectId}&id=${id}` as const;

export const certificateRow = ({ id, number, status, amount, issuedOn }: CertificateHead) =>
  ({
    title: t('certificateNumber', { number }),
    subtitle: issuedOn && currentFormat().day(issuedOn),
    value: currentFormat().money(amount),
    pill: { label: t(`certificate.${status}`), tone: tones[status] },
    href: `/certificates/${id}`,
  }) satisfies RowProps;

export const certificateTotals = (certificate: Certificate) =>
  (['previous', 'amount', 'toDate'] as const).map((figure) => ({
    label: t(`figure.${figure}`),
    value: currentFormat().money(certificate[figure]),
    strong: figure === 'amount',
  }));

/** A line's own previous, this and to date. */
export function lineAmounts(line: Certificate['lines'][number], places: number) {
  const before = certificateAmounts([{ ...line, cumPercent: line.previousPercent }], 0, places);
  return certificateAmounts([line], before.toDate, places);
}

export function certificateDocument(certificate: Certificate, business: Business): PrintedDocument {
  const { money, percent } = currentFormat();
  const { title, subtitle, pill } = certificateRow(certificate);
  const totals = certificateTotals(certificate);
  const columns = [
    { label: t('description') },
    ...[t('done'), ...totals.map(({ label }) => label)].map((label) => ({ label, numeric: true })),
  ];
  const rows = certificate.lines.map((line) => {
    const { previous, amount, toDate } = lineAmounts(line, business.decimals);
    return [
      html`<bdi>${line.description}</bdi>
        <div class="muted">${t('measured', line)}</div>`,
      percent(line.cumPercent),
      money(previous),
      money(amount),
      money(toDate),
    ];
  });
  return {
    title,
    subtitle: dotted(pill.label, subtitle),
    business,
    body: html`${[
      htmlFacts([
        [t('project'), certificate.projectName],
        [t('client'), certificate.clientName],
      ]),
      htmlTable(columns, rows, [[commonText.t('total'), '', ...totals.map(({ value }) => value)]]),
    ]}`,
  };
}
