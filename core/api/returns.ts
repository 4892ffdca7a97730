import { seesSales } from '../permissions';
import { pageOf } from '../schemas/common';
import {
  newReturn,
  referenceQuery,
  returnQuery,
  saleReturn,
  tillReversal,
} from '../schemas/returns';
import { sale } from '../schemas/sales';
import { endpoint } from './endpoint';

export const returnsApi = {
  findSale: endpoint({
    method: 'GET',
    path: '/returns/sale',
    summary: 'A sale of any branch, by the code on its receipt',
    access: ['pos.return'],
    query: referenceQuery,
    reply: sale,
    topics: ['sales'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/returns',
    summary: 'Take goods back and refund them',
    access: ['pos.return'],
    body: newReturn,
    reply: saleReturn,
  }),
  list: endpoint({
    method: 'GET',
    path: '/returns',
    summary: 'List returns, newest first',
    access: seesSales,
    query: returnQuery,
    reply: pageOf(saleReturn),
    topics: ['sales'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/returns/:id',
    summary: 'One return',
    access: seesSales,
    reply: saleReturn,
    topics: ['sales'],
  }),
  reverse: endpoint({
    method: 'POST',
    path: '/returns/:id/reverse',
    summary: 'Undo a mistaken return',
    access: ['pos.void'],
    body: tillReversal,
    reply: saleReturn,
  }),
  voidSale: endpoint({
    method: 'POST',
    path: '/sales/:id/void',
    summary: 'Reverse a whole sale that has no return or debt payment',
    access: ['pos.void'],
    body: tillReversal,
    reply: sale,
  }),
};
