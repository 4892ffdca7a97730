import { remarkOn } from '@erp/core/rules/imports/remarks';
import {
  importLimits,
  type ImportLayout,
  type ImportReport,
  type Remark,
} from '@erp/core/schemas/imports';
import type { RowOutcome } from './importer';

export const emptyReport = (dryRun: boolean, rows: number, layout: ImportLayout): ImportReport => ({
  dryRun,
  rows,
  layout,
  ...{ created: 0, updated: 0, unchanged: 0, refused: 0, skipped: 0 },
  ...{ errors: [], errorCount: 0, notes: [], noteCount: 0, changes: [] },
});

export function addRemarks(report: ImportReport, remarks: readonly Remark[]) {
  // A row that was left out is listed before one that only lost a value, should the list fill up.
  const isLeftOut = ({ outcome }: Remark) => Number(outcome === 'refused' || outcome === 'skipped');
  for (const remark of remarks.toSorted((a, b) => isLeftOut(b) - isLeftOut(a))) {
    const isError = remark.outcome === 'refused' || remark.outcome === 'partial';
    const count = ++report[isError ? 'errorCount' : 'noteCount'];
    if (count <= importLimits.listedRemarks) report[isError ? 'errors' : 'notes'].push(remark);
  }
}

export function addOutcome(
  report: ImportReport,
  { row, name, isNew, fields, leftOut }: RowOutcome,
) {
  const outcome = isNew ? 'created' : fields.length > 0 ? 'updated' : 'unchanged';
  if (++report[outcome] <= importLimits.listedChanges && outcome !== 'unchanged') {
    report.changes.push({ row, name, outcome, fields });
  }
  const { columns, mapping } = report.layout;
  for (const [weight, code, field, details] of leftOut) {
    const column = columns[mapping[field] ?? -1]?.title;
    addRemarks(report, [remarkOn({ row, column }, weight, code, details)]);
  }
}

export function sortRemarks(report: ImportReport) {
  for (const remarks of [report.errors, report.notes]) remarks.sort((a, b) => a.row - b.row);
}
