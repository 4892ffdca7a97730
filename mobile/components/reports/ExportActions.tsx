import { Actions } from '@/components/ui';
import { useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { sharePdf } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { toCsv } from '@/services/csv';
import { htmlTable } from '@/services/documents';
import { describePeriod } from './period';

export interface ReportTable {
  /** Figures are plain decimals, which the PDF formats and the CSV leaves for a spreadsheet. */
  columns: { label: string; figure?: 'amount' | 'quantity' }[];
  rows: string[][];
  totals: string[][];
}

interface ExportActionsProps {
  title: string;
  scope: { from?: string; to: string; branchId?: string };
  table: () => ReportTable | Promise<ReportTable>;
}

export function ExportActions({ title, scope, table }: ExportActionsProps) {
  const t = useText(commonText);
  const format = useFormat();
  const business = useBusiness();
  const { mine, nameOf } = useBranches();
  const branch = scope.branchId && nameOf(scope.branchId);

  async function asPdf() {
    const { columns, rows, totals } = await table();
    const formatted = (cells: string[]) =>
      cells.map((cell, index) => {
        const figure = columns[index]?.figure;
        return figure && cell ? format[figure](cell) : cell;
      });
    const branches = branch ?? format.list(mine.map(({ name }) => name));
    await sharePdf({
      title,
      subtitle: dotted(describePeriod(scope), branches, business.currency),
      business,
      body: htmlTable(
        columns.map(({ label, figure }) => ({ label, numeric: Boolean(figure) })),
        rows.map(formatted),
        totals.map(formatted),
      ),
    });
  }

  async function asCsv() {
    const { columns, rows, totals } = await table();
    const name = [title, branch, scope.from, scope.to].filter(Boolean).join(' ');
    const csv = toCsv([columns.map(({ label }) => label), ...rows, ...totals]);
    await shareFile(`${name}.csv`, csv, 'text/csv');
  }

  return (
    <Actions
      actions={[
        { label: t('sharePdf'), icon: 'file-pdf-box', onPress: asPdf },
        { label: t('exportCsv'), icon: 'table-arrow-down', onPress: asCsv },
      ]}
    />
  );
}
