import { z } from 'zod';
import { day, id, pageQuery } from './common';

export const attendanceStatuses = ['present', 'late', 'absent', 'leave'] as const;
export type AttendanceStatus = (typeof attendanceStatuses)[number];
const status = z.enum(attendanceStatuses);

export const attendance = z.object({ employeeId: id, branchId: id, date: day, status });

export const attendanceQuery = pageQuery.extend({
  branchId: id.optional(),
  employeeId: id.optional(),
  date: day.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type AttendanceQuery = z.output<typeof attendanceQuery>;

export const sheetQuery = z.strictObject({ branchId: id, date: day });
export type SheetQuery = z.output<typeof sheetQuery>;

export const attendanceSheet = z.object({
  branchId: id,
  date: day,
  /** The month's payroll is approved. */
  locked: z.boolean(),
  entries: z.array(
    z.object({
      employeeId: id,
      name: z.string(),
      jobTitle: z.string().nullable(),
      status: status.nullable(),
    }),
  ),
});
export type AttendanceSheet = z.output<typeof attendanceSheet>;

const MAX_ENTRIES = 10_000;

/** Those left out keep their status, and null clears one. */
export const attendanceMarks = sheetQuery.extend({
  entries: z.array(z.strictObject({ employeeId: id, status: status.nullable() })).max(MAX_ENTRIES),
});
export type AttendanceMarks = z.output<typeof attendanceMarks>;
