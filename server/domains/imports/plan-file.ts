import { readFile } from 'node:fs/promises';
import type { ImportField, ImportKind } from '@erp/core/rules/imports/column-names';
import { recognise, settleMapping } from '@erp/core/rules/imports/columns';
import { itemRules } from '@erp/core/rules/imports/items';
import { customerRules, employeeRules } from '@erp/core/rules/imports/people';
import {
  planRows,
  type RowRules,
  type StoredRecord,
  type Surroundings,
} from '@erp/core/rules/imports/plan';
import { remarkOn, type RemarkCode } from '@erp/core/rules/imports/remarks';
import { sourceOf, type Conventions, type Source } from '@erp/core/rules/imports/source';
import { textOf } from '@erp/core/rules/imports/table';
import type { ImportQuery, ImportReport, Remark } from '@erp/core/schemas/imports';
import { v5 } from 'uuid';
import { invalid } from '../../failure';
import { readTable } from './read-table';
import { addRemarks, emptyReport } from './report';

export interface FileJob extends Omit<Surroundings, 'records'> {
  kind: ImportKind;
  path: string;
  query: ImportQuery;
  business: Pick<Conventions, 'currency' | 'decimals'> & { id: string };
  /** The fields to leave out, each with the reason. */
  barred: Partial<Record<ImportField, RemarkCode>>;
  /** Lists travel between processes as pieces of JSON, which the server handles one at a time. */
  recordPages: string[];
}

export interface FilePlan {
  /** What is known before any row is compared with its record. */
  report: ImportReport;
  steps: string[];
}

const EXAMPLE_LENGTH = 60;
// A step holds the embedded database's one connection, and a till may be waiting for it.
const ROWS_A_STEP = { items: 300, customers: 300, employees: 15 };
/** How many rows one with opening stock or debt counts for. */
const BOOKED_ROW_WEIGHT = 4;

const namingFields: ImportField[] = ['name', 'sku', 'firstName', 'lastName', 'company'];

function inSteps(rows: readonly { values: object }[], size: number) {
  const steps: string[] = [];
  let [start, weight] = [0, 0];
  rows.forEach(({ values }, index) => {
    const { qty, debt } = values as Partial<Record<ImportField, unknown>>;
    weight += (qty ?? debt ?? '0') === '0' ? 1 : BOOKED_ROW_WEIGHT;
    if (weight < size && index < rows.length - 1) return;
    steps.push(JSON.stringify(rows.slice(start, index + 1)));
    [start, weight] = [index + 1, 0];
  });
  return steps;
}

function mapColumns(job: FileJob, titles: string[], row: number) {
  const branch = job.branches.find(({ id }) => id === job.branchId);
  const recognised = recognise(job.kind, titles, branch?.name);
  const mapping = settleMapping(recognised, job.query.mapping);
  const remarks: Remark[] = [];

  for (const [name, index] of Object.entries(mapping)) {
    const field = name as ImportField;
    const place = { row, column: titles[index] };
    const [bar, rival] = [job.barred[field], titles[recognised.get(field)?.[1] ?? -1]];
    if (bar) {
      delete mapping[field];
      remarks.push(remarkOn(place, 'partial', bar));
    } else if (rival && field !== 'taxRate' && job.query.mapping?.[field] === undefined) {
      remarks.push(remarkOn(place, 'note', 'rival_column', { other: rival }));
    }
  }
  return { mapping, remarks };
}

function planOf(job: FileJob, source: Source) {
  const records = job.recordPages.flatMap((page) => JSON.parse(page) as StoredRecord[]);
  const deriveId = (text: string) => v5(Buffer.from(`${job.kind} ${text}`), job.business.id);
  const plan = <Values>(rules: (source: Source, around: Surroundings) => RowRules<Values>) =>
    planRows(source, rules(source, { ...job, records }), records, deriveId);
  if (job.kind === 'items') return plan(itemRules);
  return job.kind === 'customers' ? plan(customerRules) : plan(employeeRules);
}

/** Does all of an import that needs no database: reads the file, and finds each row's record. */
export async function planFile(job: FileJob): Promise<FilePlan> {
  const { rows, titles, origin } = readTable(job.kind, await readFile(job.path), job.query);
  const header = { row: origin.headerRow };
  const { mapping, remarks } = mapColumns(job, titles, header.row);
  const columns = titles.map((title, index) => {
    const cell = rows.find(({ cells }) => cells[index])?.cells[index];
    return { title, example: textOf(cell).slice(0, EXAMPLE_LENGTH) };
  });

  const report = emptyReport(job.query.dryRun, rows.length, { ...origin, columns, mapping });
  const unread = origin.sheets.filter((name) => name !== origin.sheet);
  addRemarks(report, remarks);
  addRemarks(
    report,
    unread.map((name) => remarkOn(header, 'note', 'other_sheet', { name })),
  );
  const { encoding } = origin;
  if (encoding && !encoding.startsWith('UTF') && !job.query.encoding) {
    addRemarks(report, [remarkOn(header, 'note', 'guessed_encoding', { encoding })]);
  }
  if (!namingFields.some((field) => field in mapping)) {
    const remark = remarkOn(header, 'refused', 'no_name_column');
    // A preview answers with the columns, so that they can be mapped.
    if (!job.query.dryRun) throw invalid('file', remark.code, remark.message);
    addRemarks(report, [remark]);
    return { report: { ...report, refused: rows.length }, steps: [] };
  }

  const plan = planOf(job, sourceOf(rows, titles, mapping, { ...job.business, ...job.query }));
  addRemarks(report, plan.remarks);
  return {
    report: { ...report, refused: plan.refused, skipped: plan.skipped },
    steps: inSteps(plan.accepted, ROWS_A_STEP[job.kind]),
  };
}
