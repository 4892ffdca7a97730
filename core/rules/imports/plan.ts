import type { Remark } from '../../schemas/imports';
import type { ImportField } from './column-names';
import { titlesOf } from './columns';
import { matchRows, type DeriveId, type Identity, type Match } from './matching';
import type { RemarkCode } from './remarks';
import { RowReader } from './row-reader';
import type { Source } from './source';
import { keywords, textOf, tidy } from './table';

/** A stored record, with no more than rows are matched by. */
export interface StoredRecord {
  id: string;
  name: string;
  sku?: string;
  barcode?: string | null;
  phone?: string | null;
  branchId?: string;
}

export interface Surroundings {
  records: StoredRecord[];
  /** The caller's open branches, and the one that was chosen. */
  branches: { id: string; name: string }[];
  branchId?: string;
}

export type MatchedRow<Values> = Match & { reader: RowReader; values: Values };

/** How one kind of record is read. A value left undefined leaves the record's own as it is. */
export interface RowRules<Values> {
  read: (row: RowReader) => Values;
  identify: (record: Values | StoredRecord) => Identity;
  fileIdOf?: (row: RowReader) => string | undefined;
  /** Remarks on what shows only once every row has its record. */
  check: (rows: MatchedRow<Values>[]) => void;
}

export interface PlannedRow<Values> {
  row: number;
  id: string;
  values: Values;
}

export const nameKey = (name?: string) => name && tidy(name).toLowerCase();

const SAYS_SOMETHING = /[\p{L}\p{N}\p{So}]/u;
const isTotal = keywords('total|totals|grand total|sum|totales|total general|الإجمالي|المجموع');
const isSubtotal = keywords('subtotal|المجموع الفرعي');

function reasonToSkip(row: RowReader, fields: ImportField[]): RemarkCode | undefined {
  const { source, line } = row;
  if (!fields.some((field) => SAYS_SOMETHING.test(row.shown(field)))) return 'nothing_to_import';
  if (fields.every((field) => row.shown(field) === source.titleOf(field))) return 'repeated_header';

  // Total is also a brand, so only the foot of a table is taken for one.
  const label = textOf(line.cells.find((cell) => textOf(cell)));
  const sumsUp = isSubtotal(label) || (line === source.rows.at(-1) && isTotal(label));
  const hasOtherWords = () => titlesOf(line).filter((text) => /\p{L}/u.test(text)).length > 1;
  return sumsUp && !hasOtherWords() ? 'total_row' : undefined;
}

/** Refuses each row whose key an earlier row has. */
export function refuseRepeats<Values>(
  rows: MatchedRow<Values>[],
  keyOf: (values: Values) => string | undefined,
  code: RemarkCode,
  field: ImportField,
) {
  const firstRows = new Map<string, number>();
  for (const { reader, values } of rows) {
    const key = keyOf(values);
    if (!key) continue;
    const first = firstRows.get(key);
    if (first) reader.remark('refused', code, field, { first });
    else firstRows.set(key, reader.line.row);
  }
}

/** Sorts a file's rows into those to save, each with its record's id, and those left out. */
export function planRows<Values>(
  source: Source,
  rules: RowRules<Values>,
  records: StoredRecord[],
  deriveId: DeriveId,
) {
  const fields = (Object.keys(source.mapping) as ImportField[]).filter((it) => it !== 'handle');
  const readers = source.rows.map((line) => new RowReader(source, line));
  const read = readers.flatMap((reader) => {
    const reason = reasonToSkip(reader, fields);
    if (reason) return reader.remark('skipped', reason) ?? [];
    if (reader.line.cells.length > source.titles.length) reader.remark('refused', 'extra_cells');
    return { reader, values: rules.read(reader) };
  });

  const matches = matchRows(
    read.map(({ reader, values }) => ({
      fileId: reader.code('fileId', 200) ?? rules.fileIdOf?.(reader),
      ...rules.identify(values),
    })),
    records.map((record) => ({ id: record.id, ...rules.identify(record) })),
    deriveId,
  );
  const matched = read.flatMap(({ reader, values }, index) => {
    const match = matches[index];
    return match ? { reader, values, ...match } : [];
  });
  rules.check(matched);

  const accepted = matched
    .filter(({ reader }) => !reader.refused)
    .map(({ reader, id, values }): PlannedRow<Values> => ({ row: reader.line.row, id, values }));
  return {
    accepted,
    refused: read.length - accepted.length,
    skipped: readers.length - read.length,
    remarks: readers.flatMap((reader): Remark[] => reader.remarks),
  };
}
