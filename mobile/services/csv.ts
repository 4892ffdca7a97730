import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

// What a spreadsheet would run. A plain negative number is left as a number.
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** The byte order mark makes Excel read the file as UTF-8. */
export const toCsv = (rows: CsvCell[][]) =>
  Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA });
