import { seesLoans } from '../permissions';
import { pageOf, pageQuery } from '../schemas/common';
import {
  borrower,
  loanKind,
  loanKindChanges,
  newLoanKind,
  ownBorrowing,
} from '../schemas/loan-kinds';
import { endpoint } from './endpoint';

const read = {
  method: 'GET',
  access: [...seesLoans, 'loans.override'],
  topics: ['loans'],
} as const;
// Whoever could raise a limit could also get round it.
const edit = { access: ['loans.override'], reply: loanKind } as const;
const topics = ['loans', 'payroll', 'staff'] as const;

export const loanKindsApi = {
  list: endpoint({
    ...read,
    path: '/loan-kinds',
    summary: 'List the kinds of loan, with their limits',
    query: pageQuery,
    reply: pageOf(loanKind),
  }),
  get: endpoint({ ...read, path: '/loan-kinds/:id', summary: 'One kind of loan', reply: loanKind }),
  create: endpoint({
    ...edit,
    method: 'POST',
    path: '/loan-kinds',
    summary: 'Create a kind of loan',
    body: newLoanKind,
  }),
  update: endpoint({
    ...edit,
    method: 'PATCH',
    path: '/loan-kinds/:id',
    summary: 'Change a kind of loan',
    body: loanKindChanges,
  }),
  borrower: endpoint({
    method: 'GET',
    path: '/employees/:id/borrowing',
    summary: 'What decides how much an employee may borrow',
    access: seesLoans,
    reply: borrower,
    topics,
  }),
  ownBorrowing: endpoint({
    method: 'GET',
    path: '/me/borrowing',
    summary: 'What decides how much the caller may borrow',
    access: 'member',
    reply: ownBorrowing,
    topics,
  }),
};
