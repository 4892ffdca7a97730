import { pageOf, pageQuery, reasonedAction } from '../schemas/common';
import { payout } from '../schemas/loan-requests';
import {
  payrollRun,
  payslip,
  payslipQuery,
  runApproval,
  runDraft,
  runQuery,
  listedRun,
} from '../schemas/payroll';
import { endpoint } from './endpoint';

const read = { method: 'GET', access: ['hr.payroll'], topics: ['payroll'] } as const;
const step = { method: 'POST', access: ['hr.payroll'], reply: payrollRun } as const;

export const payrollApi = {
  list: endpoint({
    ...read,
    path: '/payroll',
    summary: 'List payroll runs, newest first',
    query: runQuery,
    reply: pageOf(listedRun),
  }),
  get: endpoint({
    ...read,
    path: '/payroll/:month',
    summary: "A month's run, with its payslips",
    reply: payrollRun,
  }),
  draft: endpoint({
    ...step,
    path: '/payroll/:month/draft',
    summary: "Draft or redraft a month's payslips",
    body: runDraft,
  }),
  approve: endpoint({
    ...step,
    path: '/payroll/:month/approve',
    summary: 'Approve a run: post its journal, lower the loans and lock attendance',
    body: runApproval,
  }),
  pay: endpoint({ ...step, path: '/payroll/:month/pay', summary: 'Mark a run paid', body: payout }),
  reverse: endpoint({
    ...step,
    path: '/payroll/:month/reverse',
    summary: 'Take the latest unpaid run back to a draft',
    body: reasonedAction,
  }),
  slips: endpoint({
    ...read,
    path: '/payslips',
    summary: 'List payslips',
    query: payslipQuery,
    reply: pageOf(payslip),
  }),
  slip: endpoint({
    ...read,
    path: '/payroll/:month/slips/:employeeId',
    summary: 'One payslip, for its employee or for those who run payroll',
    access: 'member',
    reply: payslip,
  }),
  ownSlips: endpoint({
    ...read,
    path: '/me/payslips',
    summary: "The caller's own payslips, newest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(payslip),
    topics: ['payroll', 'staff'],
  }),
};
