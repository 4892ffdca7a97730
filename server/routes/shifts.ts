import { shiftsApi } from '@erp/core/api/shifts';
import { summariseDay } from '../domains/shifts/day-summary';
import { getShift, listShifts } from '../domains/shifts/read';
import { closeShift, moveCash, openShift } from '../domains/shifts/shifts';
import { route } from '../http/route';

export const shiftRoutes = [
  route(shiftsApi.open, (ctx, { body }) => openShift(ctx, body)),
  route(shiftsApi.list, (ctx, { query }) => listShifts(ctx, query)),
  route(shiftsApi.get, (ctx, { params }) => getShift(ctx, params.id)),
  route(shiftsApi.moveCash, (ctx, { params, body }) => moveCash(ctx, params.id, body)),
  route(shiftsApi.close, (ctx, { params, body }) => closeShift(ctx, params.id, body)),
  route(shiftsApi.daySummary, (ctx, { query }) => summariseDay(ctx, query)),
];
