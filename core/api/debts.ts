import { seesDebts, seesSales } from '../permissions';
import { pageOf, pageQuery, reasonedAction } from '../schemas/common';
import {
  debtPayment,
  debtPaymentQuery,
  newDebtPayment,
  newWriteOff,
  statement,
} from '../schemas/debts';
import { endpoint } from './endpoint';

export const debtsApi = {
  statement: endpoint({
    method: 'GET',
    path: '/customers/:id/statement',
    summary: 'What a customer owes, sale by sale',
    access: seesSales,
    reply: statement,
    topics: ['customers', 'sales'],
  }),
  paySale: endpoint({
    method: 'POST',
    path: '/sales/:id/payments',
    summary: 'Take a payment against one sale',
    access: ['debts.collect'],
    body: newDebtPayment,
    reply: debtPayment,
  }),
  salePayments: endpoint({
    method: 'GET',
    path: '/sales/:id/payments',
    summary: 'List the payments and write-offs that met one sale, newest first',
    access: seesDebts,
    query: pageQuery,
    reply: pageOf(debtPayment),
    topics: ['sales'],
  }),
  payLumpSum: endpoint({
    method: 'POST',
    path: '/customers/:id/payments',
    summary: 'Take a lump sum, which pays the oldest sales first',
    access: ['debts.collect'],
    body: newDebtPayment,
    reply: debtPayment,
  }),
  writeOff: endpoint({
    method: 'POST',
    path: '/sales/:id/write-off',
    summary: 'Write a debt off to bad debts',
    access: ['debts.writeoff'],
    body: newWriteOff,
    reply: debtPayment,
  }),
  payments: endpoint({
    method: 'GET',
    path: '/debt-payments',
    summary: 'List payments and write-offs, newest first',
    access: seesDebts,
    query: debtPaymentQuery,
    reply: pageOf(debtPayment),
    topics: ['sales'],
  }),
  payment: endpoint({
    method: 'GET',
    path: '/debt-payments/:id',
    summary: 'One payment or write-off',
    access: seesDebts,
    reply: debtPayment,
    topics: ['sales'],
  }),
  reverse: endpoint({
    method: 'POST',
    path: '/debt-payments/:id/reverse',
    summary: 'Reverse a payment or write-off',
    access: ['debts.writeoff'],
    body: reasonedAction,
    reply: debtPayment,
  }),
};
