import { seesLoans } from '../permissions';
import { action, pageOf, pageQuery, reasonedAction } from '../schemas/common';
import {
  loanAcceptance,
  loanChanges,
  loanOffer,
  loanProposal,
  loanRequest,
  newLoan,
  payout,
} from '../schemas/loan-requests';
import {
  loan,
  loanOverview,
  loanPreview,
  loanQuery,
  loanSummary,
  overviewQuery,
  settlement,
} from '../schemas/loans';
import { endpoint } from './endpoint';

const read = { method: 'GET', access: seesLoans, topics: ['loans', 'payroll', 'staff'] } as const;
const manage = { method: 'POST', access: ['loans.manage'], reply: loan } as const;
const decide = { ...manage, access: ['loans.approve'] } as const;
const asBorrower = { ...manage, access: 'member' } as const;

export const loansApi = {
  list: endpoint({
    ...read,
    path: '/loans',
    summary: 'List loans, newest first',
    query: loanQuery,
    reply: pageOf(loanSummary),
  }),
  overview: endpoint({
    ...read,
    path: '/loans/overview',
    summary: 'What is owed, what needs attention and what is expected',
    query: overviewQuery,
    reply: loanOverview,
  }),
  get: endpoint({
    ...read,
    path: '/loans/:id',
    summary: 'One loan, for its borrower or for those who keep loans',
    access: 'member',
    reply: loan,
  }),
  own: endpoint({
    ...read,
    path: '/me/loans',
    summary: "The caller's own loans, newest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(loanSummary),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/loans/preview',
    summary: 'Work out a schedule',
    access: 'member',
    preview: true,
    body: loanProposal,
    reply: loanPreview,
  }),
  create: endpoint({ ...manage, path: '/loans', summary: 'Record a loan', body: newLoan }),

  request: endpoint({
    ...asBorrower,
    path: '/me/loans',
    summary: 'Ask for a loan',
    body: loanRequest,
  }),
  approve: endpoint({
    ...decide,
    path: '/loans/:id/approve',
    summary: 'Offer a loan, as asked for or on other terms',
    body: loanOffer,
  }),
  decline: endpoint({
    ...decide,
    path: '/loans/:id/decline',
    summary: 'Decline a request',
    body: reasonedAction,
  }),
  accept: endpoint({
    ...asBorrower,
    path: '/loans/:id/accept',
    summary: "Accept the terms of one's own loan",
    body: loanAcceptance,
  }),
  cancel: endpoint({
    ...asBorrower,
    path: '/loans/:id/cancel',
    summary: "Withdraw one's own request",
    body: action,
  }),
  payOut: endpoint({
    ...manage,
    path: '/loans/:id/payout',
    summary: 'Pay out an accepted loan',
    body: payout,
  }),

  reverseEntry: endpoint({
    ...decide,
    path: '/loans/:id/entries/:entryId/reverse',
    summary: 'Reverse a mistaken entry',
    body: reasonedAction,
  }),
  settlement: endpoint({
    ...read,
    path: '/employees/:id/settlement',
    summary: "What a leaver's final pay can repay",
    access: ['loans.manage'],
    reply: settlement,
  }),
  settle: endpoint({
    ...manage,
    path: '/employees/:id/settlement',
    summary: "Take a leaver's settlement from their final pay",
    body: action,
    reply: settlement,
  }),
};

/** The changes to a running loan, by the kind of entry that each makes. */
export const loanChangesApi = {
  skip: endpoint({
    ...manage,
    path: '/loans/:id/skip',
    summary: 'Skip a month',
    body: loanChanges.skip,
  }),
  pause: endpoint({
    ...manage,
    path: '/loans/:id/pause',
    summary: 'Skip several months',
    body: loanChanges.pause,
  }),
  resume: endpoint({
    ...manage,
    path: '/loans/:id/resume',
    summary: 'Deduct again in the skipped months still to come',
    body: loanChanges.resume,
  }),
  instalment: endpoint({
    ...manage,
    path: '/loans/:id/instalment',
    summary: 'Change the monthly deduction',
    body: loanChanges.instalment,
  }),
  top_up: endpoint({
    ...manage,
    path: '/loans/:id/top-up',
    summary: 'Lend more on a running loan',
    body: loanChanges.top_up,
  }),
  repayment: endpoint({
    ...manage,
    path: '/loans/:id/repayments',
    summary: 'Record a repayment outside payroll',
    body: loanChanges.repayment,
  }),
  write_off: endpoint({
    ...decide,
    path: '/loans/:id/write-off',
    summary: 'Write off all or part of what is owed',
    body: loanChanges.write_off,
  }),
};
