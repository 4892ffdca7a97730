import { dec, round, sum } from '../../money';
import { westernDigits } from '../typed-text';
import { isYes, type RowReader } from './row-reader';
import type { Source } from './source';
import { keywords, textOf } from './table';

const RATE_PLACES = 4;
const isExempt = keywords('exempt|no tax|exento|معفى');

/** The percentages in a text such as `15%`, `IVA 21% (Bienes)` or `Tax - City (2.5%)`. */
const percentagesIn = (text: string) =>
  [...westernDigits(text).matchAll(/(-?\d{1,9})(?:[.,٫](\d{1,20}))? ?[%٪]/g)].map(
    ([, whole, decimals = '0']) => `${whole}.${decimals}`,
  );

/** Makes the function that reads a row's tax rate, as a percentage. */
export function taxRateReader(source: Source) {
  // Square and Loyverse give each tax a column of Y and N, with its rate in the header.
  const switches = source.titles.flatMap((title, column) =>
    / - .*%\)$/.test(title) ? { column, rate: percentagesIn(title).at(-1) ?? '0' } : [],
  );
  if (switches.some(({ column }) => column === source.mapping.taxRate)) {
    return ({ line }: RowReader) => {
      const charged = switches.filter(({ column }) => isYes(textOf(line.cells[column])));
      return sum(charged.map(({ rate }) => rate)).toFixed();
    };
  }

  const hasWholeRates = source.cellsOf('taxRate').some((cell) => /^[1-9][^%]*$/.test(textOf(cell)));
  return (row: RowReader) => {
    const text = row.shown('taxRate');
    if (isExempt(text)) return '0';
    const marked = percentagesIn(text);
    const rate = marked.length > 0 ? sum(marked) : row.number('taxRate', RATE_PLACES);
    if (rate === undefined) return undefined;

    const percent = round(rate, RATE_PLACES);
    if (percent.lt(0) || percent.gt(100)) {
      return row.remark('refused', 'out_of_range', 'taxRate', { max: 100 });
    }
    if (marked.length === 0 && !hasWholeRates && percent.gt(0) && percent.lt(1)) {
      const values = { percent: dec(rate).times(100).toFixed() };
      return row.remark('refused', 'two_way_rate', 'taxRate', values);
    }
    return percent.toFixed();
  };
}
