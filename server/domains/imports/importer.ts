import { dec } from '@erp/core/money';
import type { Permission } from '@erp/core/permissions';
import type { ImportField, ImportKind } from '@erp/core/rules/imports/column-names';
import type { PlannedRow, StoredRecord } from '@erp/core/rules/imports/plan';
import type { RemarkCode } from '@erp/core/rules/imports/remarks';
import { tidy } from '@erp/core/rules/imports/table';
import type { RowChange } from '@erp/core/schemas/imports';
import type { BusinessTable } from '../../db/tables';
import type { Context } from '../shared/context';
import type { ReadPage } from '../shared/in-steps';

export interface RowOutcome {
  row: number;
  name: string;
  isNew: boolean;
  fields: RowChange['fields'];
  /** The values that were not taken: a `partial` asks for the user's attention, a `note` does not. */
  leftOut: ['partial' | 'note', RemarkCode, ImportField, Record<string, string>?][];
}

/** How one kind of record is stored. A preview makes the same comparison, and does not save. */
export interface Importer<Values> {
  kind: ImportKind;
  /** The fields that take one of some further permissions. */
  guards: Partial<Record<ImportField, readonly Permission[]>>;
  /** The field that is booked to a branch. */
  opening?: ImportField;
  /** Those that it fills and looks rows up in. */
  tables: BusinessTable[];
  stored: ReadPage<StoredRecord>;
  compare: (
    ctx: Context,
    rows: PlannedRow<Values>[],
    branchId: string | undefined,
  ) => Promise<{ outcomes: RowOutcome[]; save: () => Promise<void> | void }>;
}

type Value = string | number | boolean | null | undefined;
type Fields = Partial<Record<ImportField, Value>>;

const figures = new Set<string>([
  'price',
  'cost',
  'taxRate',
  'reorderLevel',
  'targetLevel',
  'packSize',
  'salary',
]);

function isSame(field: string, stored: Value, given: Value) {
  if (typeof stored !== 'string' || typeof given !== 'string') return stored === given;
  return figures.has(field) ? dec(stored).eq(given) : tidy(stored) === given;
}

/** The values that a row gives and its record does not have yet. */
export const differences = <Given extends Fields>(stored: Fields | undefined, given: Given) =>
  Object.fromEntries(
    Object.entries(given).filter(
      ([field, value]) =>
        value !== undefined && !isSame(field, stored?.[field as ImportField], value),
    ),
  ) as Partial<Given>;

export const describe = (stored: Fields | undefined, changes: Fields): RowChange['fields'] =>
  (Object.keys(changes) as ImportField[])
    .filter((field) => changes[field] !== undefined)
    .map((field) => ({
      field,
      from: stored?.[field]?.toString() ?? null,
      to: changes[field]?.toString() ?? null,
    }));
