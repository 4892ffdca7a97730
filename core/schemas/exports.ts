import { z } from 'zod';
import { day, id } from './common';

export const exportTypes = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** A workbook is built in memory. CSV is streamed, and has no limit. */
export const MAX_WORKBOOK_ROWS = 200_000;

export const listExport = z.strictObject({
  format: z.enum(['csv', 'xlsx']).default('csv'),
  /** By default all of the caller's branches. */
  branchId: id.optional(),
});

export const datedExport = listExport.extend({ from: day.optional(), to: day.optional() });
export type ExportQuery = z.output<typeof datedExport>;
