import { z } from 'zod';
import { fieldsOf, importKinds, type ImportKind } from '../rules/imports/column-names';
import { dateOrders } from '../rules/imports/dates';
import { remarkCodes } from '../rules/imports/remarks';
import { decimalSigns } from '../rules/typed-text';
import { flag, id, text } from './common';

export const MEGABYTE = 1024 * 1024;

export const importLimits = {
  megabytes: 50,
  unpackedMegabytes: 400,
  rows: 200_000,
  columns: 500,
  cells: 20_000_000,
  /** Of a report's lists. Its counts are always whole. */
  listedRemarks: 5000,
  listedChanges: 100,
};

const field = z.enum(importKinds.flatMap(fieldsOf));

/** `name:0,price:6,sku:` gives two fields their columns, counted from 0, and one field none. */
const mappingOf = (kind: ImportKind) =>
  z
    .string()
    .regex(/^\w+:\d{0,3}(,\w+:\d{0,3})*$/, 'Use the form name:0,price:6')
    .transform((pairs): Record<string, number | null> =>
      Object.fromEntries(
        pairs.split(',').map((pair) => {
          const [name = '', column] = pair.split(':');
          return [name, column ? Number(column) : null];
        }),
      ),
    )
    .refine(
      (mapping) => Object.keys(mapping).every((name) => fieldsOf(kind).some((f) => f === name)),
      `The fields are ${fieldsOf(kind).join(', ')}`,
    );

export const importQueryFor = (kind: ImportKind) =>
  z.strictObject({
    dryRun: flag.default(false),
    /** Takes the opening stock, debts or employees. By default the caller's only branch. */
    branchId: id.optional(),
    /** Lets the caller follow the import at `GET /imports/:id`. */
    importId: id.optional(),
    mapping: mappingOf(kind).optional(),
    sheet: text().optional(),
    /** 0 for a file without a header. */
    headerRow: z.coerce.number<number>().int().min(0).optional(),
    encoding: text(40).optional(),
    decimalSign: z.enum(decimalSigns).optional(),
    dateOrder: z.enum(dateOrders).optional(),
  });
export type ImportQuery = z.output<ReturnType<typeof importQueryFor>>;

const remark = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  column: z.string().nullable(),
  /** A `partial` row came in without this value. A `note` needs no action. */
  outcome: z.enum(['refused', 'partial', 'skipped', 'note']),
  code: z.enum(remarkCodes),
  message: z.string(),
  details: z.record(z.string(), z.string()),
});
export type Remark = z.output<typeof remark>;

const rowChange = z.object({
  row: z.int(),
  name: z.string(),
  outcome: z.enum(['created', 'updated']),
  fields: z.array(z.object({ field, from: z.string().nullable(), to: z.string().nullable() })),
});
export type RowChange = z.output<typeof rowChange>;

const layout = z.object({
  /** The sheets that hold something; none for CSV. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  encoding: z.string().nullable(),
  headerRow: z.int(),
  columns: z.array(z.object({ title: z.string(), example: z.string() })),
  mapping: z.partialRecord(field, z.int()),
});
export type ImportLayout = z.output<typeof layout>;

export const importReport = z.object({
  dryRun: z.boolean(),
  /** The rows under the header that hold something. The next five counts add up to it. */
  rows: z.int(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  skipped: z.int(),
  errors: z.array(remark),
  errorCount: z.int(),
  notes: z.array(remark),
  noteCount: z.int(),
  changes: z.array(rowChange),
  layout,
});
export type ImportReport = z.output<typeof importReport>;

export const importProgress = z.object({
  id,
  status: z.enum(['running', 'done', 'stopped']),
  done: z.int(),
  /** 0 while the file is being read. */
  total: z.int(),
  report: importReport.nullable(),
});
export type ImportProgress = z.output<typeof importProgress>;
