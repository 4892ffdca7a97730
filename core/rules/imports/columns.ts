import { findCurrency } from '../../currencies';
import { foldForSearch } from '../typed-text';
import { columnNames, type ImportField, type ImportKind } from './column-names';
import { textOf, wordKey, type TableRow } from './table';

export type Mapping = Partial<Record<ImportField, number>>;

/** How far down a header is looked for. */
export const TOP_ROWS = 30;
const MAX_TITLE_LENGTH = 200;
// Without the bracket, a total or a year's pay would pass for a price or a month's.
const CHANGES_MEANING = /total|annual|year|hour|week|daily|anual|سنوي/;

/** Drops what only qualifies a name, as in `Price [Main]`, `Tax (%)`, `price_egp` and `name_en`. */
const withoutQualifiers = (title: string) =>
  title
    .replace(/[[(].*[\])]/, (qualifier) => (CHANGES_MEANING.test(qualifier) ? qualifier : ''))
    .replace(/[\s_-](en|es|ar|[a-z]{3})$/, (suffix, word: string) =>
      word.length === 2 || findCurrency(word.toUpperCase()) ? '' : suffix,
    );

function formsOf(title: string) {
  const folded = foldForSearch(title);
  return { folded, whole: wordKey(folded), bare: wordKey(withoutQualifiers(folded)) };
}

export const titlesOf = ({ cells }: TableRow) =>
  Array.from(cells, (cell) => textOf(cell).slice(0, MAX_TITLE_LENGTH));

/**
 * Each field's columns under its best name. Where there is one for each store, the branch's own
 * comes first.
 */
export function recognise(kind: ImportKind, titles: string[], branchName = '') {
  const columns = titles.map((title, index) => ({ index, ...formsOf(title) }));
  const branch = wordKey(branchName);

  function columnsNamed(name: string) {
    const key = wordKey(name);
    const prefix = name.endsWith('*') ? foldForSearch(name.slice(0, -1)) : undefined;
    const rank = ({ whole }: { whole: string }) => [key, key + branch].lastIndexOf(whole);
    return columns
      .filter(
        (it) => it.whole === key || it.bare === key || (prefix && it.folded.startsWith(prefix)),
      )
      .sort((a, b) => rank(b) - rank(a))
      .map(({ index }) => index);
  }

  const found = new Map<ImportField, number[]>();
  for (const [field, names] of Object.entries(columnNames[kind])) {
    const best = names.map(columnsNamed).find((indexes) => indexes.length > 0);
    if (best) found.set(field as ImportField, best);
  }
  return found;
}

const filled = (row: TableRow) => titlesOf(row).filter(Boolean).length;

/** The top row that names the most fields, or else the first that is as wide as a table's. */
export function findHeader(kind: ImportKind, rows: readonly TableRow[]) {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(...top.map(filled));
  const scored = top.map((row) => ({ row, known: recognise(kind, titlesOf(row)).size }));
  const most = Math.max(...scored.map(({ known }) => known));
  // In a wider table, one known word may as well be a title or an item's name.
  return most >= Math.min(2, widest)
    ? scored.find(({ known }) => known === most)
    : scored.find(({ row }) => filled(row) > widest / 2);
}

/** The columns that were recognised, under those that the user chose. */
export function settleMapping(
  recognised: Map<ImportField, number[]>,
  chosen: Record<string, number | null> = {},
): Mapping {
  const taken = Object.values(chosen);
  const guessed = [...recognised]
    .map(([field, [column = null]]) => [field, column] as const)
    .filter(([field, column]) => !(field in chosen) && !taken.includes(column));
  return Object.fromEntries(
    [...guessed, ...Object.entries(chosen)].filter(([, column]) => column !== null),
  );
}
