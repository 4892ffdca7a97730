import { dec } from '../../money';
import { foldForSearch, withoutInvisibles } from '../typed-text';

/** Text, or a workbook's number as it is stored, which no locale has touched. */
export type Cell = string | { stored: string };

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface TableRow {
  row: number;
  /** Up to the last that is filled. */
  cells: (Cell | undefined)[];
  /** With the empty cells at its end. */
  width: number;
}

/** Spreadsheets keep this many digits. Any beyond are the noise of a binary fraction. */
export const SHEET_DIGITS = 15;

const PLAIN_WORDS = /^[!-~]+( [!-~]+){0,50}$/;
const PLAIN_NUMBER = /^-?(0|[1-9]\d{0,8})(\.\d{0,5}[1-9])?$/;

/** On one line, with single spaces and nothing unseen. */
export function tidy(text: string) {
  if (text === '' || PLAIN_WORDS.test(text)) return text;
  return withoutInvisibles(text)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
}

export function textOf(cell: Cell = '') {
  if (typeof cell === 'string') return tidy(cell);
  return PLAIN_NUMBER.test(cell.stored)
    ? cell.stored
    : dec(cell.stored).prec(SHEET_DIGITS).toFixed();
}

/** A header or keyword as it is compared: its letters and digits, without the Arabic article. */
export const wordKey = (text: string) =>
  foldForSearch(text).replace(/(^|\s)ال|[^\p{L}\p{N}]/gu, '');

/** Makes the test for whether a text is one of some keywords, however it is spelled. */
export function keywords(list: string) {
  const keys = new Set(list.split('|').map(wordKey));
  return (text: string) => text !== '' && keys.has(wordKey(text));
}

export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));
