import type { ImportKind } from '@erp/core/rules/imports/column-names';
import { findHeader, titlesOf } from '@erp/core/rules/imports/columns';
import { columnLetter } from '@erp/core/rules/imports/table';
import { importLimits, type ImportQuery } from '@erp/core/schemas/imports';
import { openCsv } from '../../adapters/tables/csv';
import { notATable, tableTooLarge } from '../../adapters/tables/file-fault';
import type { Sheet } from '../../adapters/tables/sheet';
import { isZip, openXlsx } from '../../adapters/tables/xlsx';
import { Failure, invalid } from '../../failure';

type Options = Pick<ImportQuery, 'sheet' | 'headerRow' | 'encoding'>;

const noRows = () => invalid('file', 'no_rows', 'The file has no rows under its header');

/** The sheets that hold something: first the one with the most known headers, or the evenest rows. */
function rankSheets(kind: ImportKind, sheets: Sheet[]) {
  const looked = sheets.flatMap((sheet) => {
    const top = sheet.read('top');
    const header = findHeader(kind, top);
    if (!header) return [];
    const width = header.row.width;
    const even = width > 1 && !sheet.name ? top.filter((row) => row.width === width).length : 0;
    return { ...sheet, header: header.row, known: header.known, even };
  });
  return looked.sort((a, b) => b.known - a.known || b.even - a.even);
}

function openTable(kind: ImportKind, bytes: Buffer, options: Options) {
  const { encoding, sheets } = isZip(bytes)
    ? { encoding: null, sheets: openXlsx(bytes) }
    : openCsv(bytes, options.encoding);
  const ranked = rankSheets(kind, sheets);
  const sheet = ranked.find(({ name }) => name === (options.sheet ?? name));
  if (!sheet) {
    throw options.sheet
      ? invalid('sheet', 'no_such_sheet', 'The file has no such sheet')
      : noRows();
  }

  const { headerRow = sheet.header.row } = options;
  const all = sheet.read('whole');
  const rows = all.filter(({ row }) => row > headerRow);
  if (rows.length === 0) throw noRows();
  if (rows.length > importLimits.rows) throw tableTooLarge();

  const header = all.find(({ row }) => row === headerRow);
  const named = header ? titlesOf(header) : [];
  // Only in a text can a row be wider than its header because its cells have slipped.
  const length =
    header && encoding ? header.width : all.reduce((most, row) => Math.max(most, row.width), 0);
  return {
    rows,
    titles: Array.from({ length }, (_, index) => named[index] || `(${columnLetter(index)})`),
    origin: {
      sheets: ranked.flatMap(({ name }) => name ?? []),
      sheet: sheet.name,
      encoding,
      headerRow,
    },
  };
}

/** Finds the table in a CSV or XLSX file. */
export function readTable(kind: ImportKind, bytes: Buffer, options: Options) {
  try {
    return openTable(kind, bytes, options);
  } catch (error) {
    // A damaged archive or sheet fails in its parser's own words.
    throw error instanceof Failure || !isZip(bytes) ? error : notATable();
  }
}
