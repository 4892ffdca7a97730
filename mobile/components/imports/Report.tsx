import type { ImportReport, Remark, RowChange } from '@erp/core/schemas/imports';
import { useState, type ReactNode } from 'react';
import { LongRows } from '@/components/layout';
import { Button, Facts, Segments, Text, type RowProps } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { fieldsText } from '@/i18n/import-fields';
import { remarksText } from '@/i18n/import-remarks';
import { importsText } from '@/i18n/imports';
import { shareFile } from '@/platform/share';
import { toCsv } from '@/services/csv';

const { t } = importsText;
const tones = { refused: 'bad', partial: 'warning', skipped: 'neutral' } as const;
/** What a new record's row shows beside its name. */
const TELLING = [
  'sku',
  'barcode',
  'price',
  'cost',
  'qty',
  'phone',
  'debt',
  'dueDate',
  'salary',
  'branch',
  'hireDate',
];

const remarkRow = ({ row, column, outcome, code, details }: Remark): RowProps => ({
  title: t('row', { row }),
  subtitle: column,
  pill: outcome !== 'note' && { label: t(`outcome.${outcome}`), tone: tones[outcome] },
  children: <Text tone="muted">{remarksText.t(code, details)}</Text>,
});

const worded = (value: string | null) =>
  value === 'true' || value === 'false' ? t(value) : (value ?? t('none'));

function changeRow({ row, name, outcome, fields }: RowChange): RowProps {
  const shown = fields
    .filter(
      ({ field, to }) =>
        outcome === 'updated' ||
        TELLING.includes(field) ||
        (field === 'priceAtTill' && to === 'true'),
    )
    .map(({ field, from, to }) =>
      t(from === null ? 'given' : 'changed', {
        field: fieldsText.t(field),
        from: worded(from),
        to: worded(to),
      }),
    );
  return {
    title: name,
    subtitle: dotted(...shown),
    note: t('row', { row }),
    pill: { label: t(outcome), tone: outcome === 'created' ? 'good' : 'brand' },
  };
}

function shareProblems({ errors }: ImportReport) {
  const rows = errors.map(({ row, column, code, details }) => [
    String(row),
    column ?? '',
    remarksText.t(code, details),
  ]);
  return shareFile(
    'import-problems.csv',
    toCsv([[t('rowTitle'), t('column'), t('problem')], ...rows]),
    'text/csv',
  );
}

type Tab = 'changes' | 'problems' | 'notes' | 'columns';

/** What an import did or would do. A preview also gives its `columns`. */
export function Report({ report, columns }: { report: ImportReport; columns?: ReactNode }) {
  const t = useText(importsText);
  const format = useFormat();
  const counts = {
    changes: report.created + report.updated,
    problems: report.errorCount,
    notes: report.noteCount,
    columns: columns ? 1 : 0,
  };
  const tabs = (['changes', 'problems', 'notes', 'columns'] as const).filter((it) => counts[it]);
  const lacksColumn = report.errors.some(
    ({ code }) => code === 'no_name_column' || code === 'no_price_column',
  );
  const [chosen, setTab] = useState<Tab>(
    lacksColumn ? 'columns' : report.refused ? 'problems' : 'changes',
  );
  const tab = tabs.includes(chosen) ? chosen : tabs[0];
  const remarks = tab === 'problems' ? report.errors : report.notes;
  const listed = tab === 'changes' ? report.changes.length : remarks.length;

  const count = (name: 'created' | 'updated' | 'unchanged' | 'refused' | 'skipped') =>
    report[name] > 0 && {
      label: t(name),
      value: format.quantity(report[name]),
      tone: name === 'refused' ? tones.refused : undefined,
    };

  return (
    <>
      <Facts
        facts={[
          ...(['created', 'updated', 'unchanged', 'refused', 'skipped'] as const).map(count),
          { label: t('rows'), value: format.quantity(report.rows), strong: true },
          counts.problems > 0 && {
            label: t('problems'),
            value: format.quantity(counts.problems),
            tone: 'warning',
          },
        ]}
      />
      {tabs.length > 1 && (
        <Segments
          options={tabs.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'columns' && columns}
      {tab && tab !== 'columns' && listed < counts[tab] && (
        <Text tone="muted">{t('someListed', { listed, all: counts[tab] })}</Text>
      )}
      {tab === 'changes' && <LongRows records={report.changes} row={changeRow} />}
      {tab === 'problems' && (
        <Button
          kind="secondary"
          small
          icon="tray-arrow-down"
          label={t('saveProblems')}
          onPress={() => shareProblems(report)}
        />
      )}
      {(tab === 'problems' || tab === 'notes') && <LongRows records={remarks} row={remarkRow} />}
    </>
  );
}
