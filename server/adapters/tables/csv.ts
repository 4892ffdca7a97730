import { isUtf8 } from 'node:buffer';
import type { Cell } from '@erp/core/rules/imports/table';
import { MEGABYTE } from '@erp/core/schemas/imports';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid } from '../../failure';
import { notATable } from './file-fault';
import { rowCollector, type Sheet } from './sheet';

const SEPARATORS = ['\t', '; ', ';', ', ', ',', '|'];
const SAMPLE_BYTES = MEGABYTE / 4;

// An apostrophe keeps a spreadsheet from running a text as a formula, or from taking a code for a
// number. One that was there before is doubled, so that reading gives back what was written.
const NEEDS_GUARD = /^('*[=+\-@\t\r]|'+\d+$)/;
const unguarded = (text: string) => text.replace(/^'(?='*(?:[=+\-@]|\d+$))|^="(.*)"$/, '$1');

function readRows(text: string, delimiter: string, extent: 'top' | 'whole') {
  const { rows, add, isFull } = rowCollector(extent);
  let row = 0;
  Papa.parse<string[]>(extent === 'top' ? text.slice(0, SAMPLE_BYTES) : text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      add(++row, data.map(unguarded));
      // After a stray quote, the rows below would be taken for one cell.
      if (errors.length > 0 && extent === 'whole') {
        const message = `A quotation mark in row ${row} is not closed where its cell ends`;
        throw invalid('file', 'stray_quote', message, { row });
      }
      if (isFull()) parser.abort();
    },
  });
  return rows;
}

function looksLikeATable(text: string) {
  const start = text.slice(0, 4000);
  const controls = start.match(/[^\P{Cc}\s]/gu)?.length ?? 0;
  if (controls > 2 + start.length / 50 || /^\s*(%PDF|<[!?a-z]|\[?\s*\{)/i.test(start)) return false;
  for (let at = 0; at + MEGABYTE < text.length; at += MEGABYTE) {
    if (!text.slice(at, at + MEGABYTE).includes('\n')) return false;
  }
  return true;
}

const OTHER_ALPHABETS = /1256|1251|874|GB18030|Big5|Shift_JIS|EUC-KR/;

/**
 * chardet takes a whole table, which is mostly codes and figures, for Western text. So it is shown
 * only the words of another alphabet, where bytes outside ASCII come in runs.
 */
function encodingOf(bytes: Buffer) {
  if (/^(fffe|feff|..00)/.test(bytes.toString('hex', 0, 2))) return 'UTF-16';
  if (isUtf8(bytes)) return 'UTF-8';
  const from = bytes.findIndex((byte) => byte > 127);
  const runs = bytes.toString('latin1', from, from + SAMPLE_BYTES).match(/[\x80-\xff]+/g) ?? [];
  if (runs.filter((run) => run.length > 2).length < runs.length / 4) return 'windows-1252';
  const guesses = chardet.analyse(Buffer.from(` ${runs.join(' ')} `, 'latin1'));
  return guesses.find(({ name }) => OTHER_ALPHABETS.test(name))?.name ?? 'windows-1256';
}

export function openCsv(bytes: Buffer, encoding = encodingOf(bytes)) {
  if (!iconv.encodingExists(encoding)) {
    throw invalid('encoding', 'unknown_encoding', 'This encoding is not known');
  }
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (!looksLikeATable(text)) throw notATable();
  const sheets = SEPARATORS.map((separator): Sheet => ({
    name: null,
    read: (extent) => readRows(text, separator, extent),
  }));
  return { encoding, sheets };
}

/** Tells a spreadsheet that the text is UTF-8. */
export const CSV_START = '\ufeff';

function written(cell: Cell) {
  if (typeof cell === 'string') return NEEDS_GUARD.test(cell) ? `'${cell}` : cell;
  // A fourth decimal shows that the dot in 1.125 marks no thousands.
  return /^-?[1-9]\d{0,2}\.\d{3}$/.test(cell.stored) ? `${cell.stored}0` : cell.stored;
}

export const csvLines = (rows: Cell[][]) =>
  rows.length > 0 ? `${Papa.unparse(rows.map((cells) => cells.map(written)))}\r\n` : '';
