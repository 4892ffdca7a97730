import type { DecimalSign } from '../typed-text';
import type { ImportField } from './column-names';
import type { Mapping } from './columns';
import { dateReadings, type DateOrder } from './dates';
import { cellReadings, provenWays, soleOf } from './numbers';
import { textOf, type Cell, type TableRow } from './table';

export interface Conventions {
  currency: string;
  decimals: number;
  decimalSign?: DecimalSign;
  dateOrder?: DateOrder;
}

const numberFields = ['price', 'cost', 'qty', 'reorderLevel', 'debt', 'salary'] as const;
const dateFields = ['dueDate', 'hireDate', 'leaveDate'] as const;

function onceEach<Value>(work: (field: ImportField) => Value) {
  const known = new Map<ImportField, Value>();
  return (field: ImportField) => {
    if (!known.has(field)) known.set(field, work(field));
    return known.get(field);
  };
}

/** The rows under a header, and what their columns settle that a single value cannot. */
export function sourceOf(rows: TableRow[], titles: string[], mapping: Mapping, given: Conventions) {
  const cellOf = ({ cells }: TableRow, field: ImportField) => {
    const column = mapping[field];
    return column === undefined ? undefined : cells[column];
  };
  const cellsOf = (field: ImportField) => rows.flatMap((row) => cellOf(row, field) || []);
  const numberReadings = cellReadings(given.currency);

  /** A column speaks for itself. One that proves nothing follows the file's other columns. */
  function waysIn<Way extends string>(
    field: ImportField,
    others: readonly ImportField[],
    read: (cell: Cell) => Record<Way, string | undefined>,
  ) {
    const own = provenWays(cellsOf(field).map(read));
    return own.size > 0 ? own : provenWays(others.flatMap(cellsOf).map(read));
  }

  return {
    rows,
    titles,
    mapping,
    decimals: given.decimals,
    cellOf,
    cellsOf,
    numberReadings,
    titleOf: (field: ImportField) => titles[mapping[field] ?? -1],
    decimalSignOf: onceEach((field): DecimalSign | undefined => {
      const signs = waysIn(field, numberFields, numberReadings);
      // Where money has three decimals, `1.250` is how every price looks.
      if (signs.size === 0 && given.decimals === 3) {
        if (!cellsOf(field).some((cell) => textOf(cell).includes(','))) signs.add('.');
      }
      return given.decimalSign ?? soleOf(signs);
    }),
    dateOrderOf: onceEach(
      (field) =>
        given.dateOrder ?? soleOf(waysIn(field, dateFields, (cell) => dateReadings(textOf(cell)))),
    ),
  };
}

export type Source = ReturnType<typeof sourceOf>;
