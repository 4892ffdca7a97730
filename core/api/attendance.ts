import { keepsStaff } from '../permissions';
import {
  attendance,
  attendanceMarks,
  attendanceQuery,
  attendanceSheet,
  sheetQuery,
} from '../schemas/attendance';
import { pageOf } from '../schemas/common';
import { endpoint } from './endpoint';

export const attendanceApi = {
  list: endpoint({
    method: 'GET',
    path: '/attendance',
    summary: 'List attendance, newest first',
    access: keepsStaff,
    query: attendanceQuery,
    reply: pageOf(attendance),
    topics: ['staff'],
  }),
  sheet: endpoint({
    method: 'GET',
    path: '/attendance/sheet',
    summary: "A branch's employees on one day, each with their status",
    access: keepsStaff,
    query: sheetQuery,
    reply: attendanceSheet,
    topics: ['staff', 'payroll'],
  }),
  mark: endpoint({
    method: 'PUT',
    path: '/attendance',
    summary: "Mark attendance on a branch's sheet",
    access: keepsStaff,
    body: attendanceMarks,
    reply: attendanceSheet,
  }),
};
