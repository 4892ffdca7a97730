import { payrollApi } from '@erp/core/api/payroll';
import { approveRun } from '../domains/payroll/approve';
import { getRun, getSlip, listOwnSlips, listRuns, listSlips } from '../domains/payroll/read';
import { reverseRun } from '../domains/payroll/reverse';
import { draftRun, payRun } from '../domains/payroll/runs';
import { route } from '../http/route';

export const payrollRoutes = [
  route(payrollApi.list, (ctx, { query }) => listRuns(ctx, query)),
  route(payrollApi.get, (ctx, { params }) => getRun(ctx, params.month)),
  route(payrollApi.draft, (ctx, { params, body }) => draftRun(ctx, params.month, body)),
  route(payrollApi.approve, (ctx, { params, body }) => approveRun(ctx, params.month, body)),
  route(payrollApi.pay, (ctx, { params, body }) => payRun(ctx, params.month, body)),
  route(payrollApi.reverse, (ctx, { params, body }) => reverseRun(ctx, params.month, body)),
  route(payrollApi.slips, (ctx, { query }) => listSlips(ctx, query)),
  route(payrollApi.slip, (ctx, { params }) => getSlip(ctx, params.month, params.employeeId)),
  route(payrollApi.ownSlips, (ctx, { query }) => listOwnSlips(ctx, query)),
];
