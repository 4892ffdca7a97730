import { TOP_ROWS } from '@erp/core/rules/imports/columns';
import type { TableRow } from '@erp/core/rules/imports/table';
import { importLimits } from '@erp/core/schemas/imports';
import { tableTooLarge } from './file-fault';

/** One table that a file may hold: a workbook's sheet, or a text split at one separator. */
export interface Sheet {
  name: string | null;
  /** The rows that hold something. */
  read: (extent: 'top' | 'whole') => TableRow[];
}

const LAST_SHEET_ROW = 2 ** 20;
const isFilled = (cell: TableRow['cells'][number]) =>
  typeof cell === 'string' ? cell.trim() : cell;

/** Gathers rows as they are parsed, and stops at the first that passes a limit. */
export function rowCollector(extent: 'top' | 'whole') {
  const rows: TableRow[] = [];
  let cellCount = 0;
  return {
    rows,
    isFull: () => extent === 'top' && rows.length >= TOP_ROWS,
    add: (row: number, given: TableRow['cells']) => {
      const cells = given.slice(0, given.findLastIndex(isFilled) + 1);
      if (cells.length > 0)
        rows.push({ row, cells, width: Math.min(given.length, importLimits.columns) });
      cellCount += cells.length;
      if (
        row > LAST_SHEET_ROW + TOP_ROWS ||
        rows.length > importLimits.rows + TOP_ROWS ||
        cells.length > importLimits.columns ||
        cellCount > importLimits.cells
      ) {
        throw tableTooLarge();
      }
    },
  };
}
