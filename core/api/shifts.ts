import { seesSales } from '../permissions';
import { pageOf } from '../schemas/common';
import {
  cashUp,
  daySummary,
  daySummaryQuery,
  newDrawerMove,
  newShift,
  shift,
  shiftDetail,
  shiftQuery,
} from '../schemas/shifts';
import { endpoint } from './endpoint';

export const shiftsApi = {
  open: endpoint({
    method: 'POST',
    path: '/shifts',
    summary: 'Open a shift on a drawer',
    access: ['pos.sell'],
    body: newShift,
    reply: shiftDetail,
  }),
  list: endpoint({
    method: 'GET',
    path: '/shifts',
    summary: 'List shifts, newest first',
    access: seesSales,
    query: shiftQuery,
    reply: pageOf(shift),
    topics: ['shifts'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'One shift, with the cash expected in its drawer',
    access: seesSales,
    reply: shiftDetail,
    topics: ['shifts', 'sales'],
  }),
  moveCash: endpoint({
    method: 'POST',
    path: '/shifts/:id/cash',
    summary: 'Put cash into the drawer or take it out',
    access: ['pos.sell'],
    body: newDrawerMove,
    reply: shiftDetail,
  }),
  close: endpoint({
    method: 'POST',
    path: '/shifts/:id/close',
    summary: 'Count the drawer and post the difference',
    access: ['pos.sell'],
    body: cashUp,
    reply: shiftDetail,
  }),
  daySummary: endpoint({
    method: 'GET',
    path: '/reports/day-summary',
    summary: "A branch's day by payment, cashier and tax",
    access: seesSales,
    query: daySummaryQuery,
    reply: daySummary,
    topics: ['shifts', 'sales'],
  }),
};
