import { dec } from '@erp/core/money';
import { SHEET_DIGITS, type Cell } from '@erp/core/rules/imports/table';
import writeXlsxFile from 'write-excel-file/node';
import { answerParent } from '../../child-process';

export interface WorkbookJob {
  titles: string[];
  /** Each page of rows as JSON, which the server can hand over without a pause. */
  pages: string[];
}

const WIDTH = { least: 10, most: 40 };

/** A text is never a formula. A figure too long for a spreadsheet's number stays exact as text. */
function sheetCell(cell: Cell) {
  if (typeof cell === 'string') return cell ? { type: String, value: cell } : null;
  return dec(cell.stored).c.length > SHEET_DIGITS ? cell.stored : Number(cell.stored);
}

answerParent(({ titles, pages }: WorkbookJob) => {
  const rows = pages.flatMap((page) => JSON.parse(page) as Cell[][]);
  const columns = titles.map((title, index) => {
    const lengths = rows
      .slice(0, 100)
      .map(({ [index]: cell }) => (typeof cell === 'string' ? cell.length : 0));
    return { width: Math.min(WIDTH.most, Math.max(WIDTH.least, title.length, ...lengths) + 2) };
  });
  const header = titles.map((value) => ({ value, fontWeight: 'bold' as const }));
  const cells = rows.map((row) => row.map(sheetCell));
  return writeXlsxFile([header, ...cells], { columns, stickyRowsCount: 1 }).toBuffer();
});
