import type { ExportedList } from '@erp/core/api/exports';
import { dayIn } from '@erp/core/calendar';
import { MAX_WORKBOOK_ROWS, type ExportQuery } from '@erp/core/schemas/exports';
import pLimit from 'p-limit';
import { CSV_START, csvLines } from '../../adapters/tables/csv';
import { runInChild } from '../../child-process';
import { tooLarge } from '../../failure';
import type { Download } from '../../http/download';
import type { Caller } from '../../http/route';
import { requireBranch } from '../shared/access';
import { pagesOf } from '../shared/in-steps';
import type { List } from './list';
import { loanList } from './loan-list';
import { customerList, employeeList, journalList } from './office-lists';
import { saleLineList, saleList } from './sale-lists';
import { itemList, moveList } from './stock-lists';
import type { WorkbookJob } from './workbook.child';

const lists: Record<ExportedList, List> = {
  items: itemList,
  moves: moveList,
  customers: customerList,
  sales: saleList,
  saleLines: saleLineList,
  journals: journalList,
  employees: employeeList,
  loans: loanList,
};

type Table = ReturnType<List>;

export async function* asCsv(caller: Caller, { titles, read }: Table) {
  yield CSV_START + csvLines([titles]);
  for await (const rows of pagesOf(caller, read)) yield csvLines(rows);
}

// A workbook is held whole while it is made.
const takeTurn = pLimit(2);

async function asWorkbook(caller: Caller, { titles, read }: Table) {
  const job: WorkbookJob = { titles, pages: [] };
  let count = 0;
  for await (const rows of pagesOf(caller, read)) {
    count += rows.length;
    if (count > MAX_WORKBOOK_ROWS) {
      const message = `This is more than ${MAX_WORKBOOK_ROWS} rows: choose CSV, or fewer days`;
      throw tooLarge('workbook_too_large', message, { details: { rows: MAX_WORKBOOK_ROWS } });
    }
    job.pages.push(JSON.stringify(rows));
  }
  return runInChild<Buffer>(new URL('./workbook.child', import.meta.url), job);
}

export const datedName = ({ business, services }: Caller, name: string, extension: string) =>
  `${name}-${dayIn(business.timeZone, services.clock.now())}.${extension}`;

export async function exportList(
  caller: Caller,
  list: ExportedList,
  query: ExportQuery,
): Promise<Download> {
  if (query.branchId) requireBranch(caller, query.branchId, 'branchId');
  const table = lists[list](caller, query);
  return {
    name: datedName(caller, list, query.format),
    content:
      query.format === 'csv'
        ? asCsv(caller, table)
        : [await takeTurn(() => asWorkbook(caller, table))],
  };
}
