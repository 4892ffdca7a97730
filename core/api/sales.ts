import { seesSales } from '../permissions';
import { action, done, pageOf } from '../schemas/common';
import { exceptionQuery, newSale, sale, saleException, saleQuery } from '../schemas/sales';
import { endpoint } from './endpoint';

export const salesApi = {
  create: endpoint({
    method: 'POST',
    path: '/sales',
    summary: 'Record a sale',
    access: ['pos.sell'],
    body: newSale,
    reply: sale,
  }),
  list: endpoint({
    method: 'GET',
    path: '/sales',
    summary: 'List sales, newest first',
    access: seesSales,
    query: saleQuery,
    reply: pageOf(sale),
    topics: ['sales'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/sales/:id',
    summary: 'One sale',
    access: seesSales,
    reply: sale,
    topics: ['sales'],
  }),
};

export const exceptionsApi = {
  list: endpoint({
    method: 'GET',
    path: '/exceptions',
    summary: 'List what was booked against the usual rules',
    access: ['admin', 'pos.void'],
    query: exceptionQuery,
    reply: pageOf(saleException),
    topics: ['sales'],
  }),
  markSeen: endpoint({
    method: 'POST',
    path: '/exceptions/:id/seen',
    summary: 'Mark an exception as seen',
    access: ['admin', 'pos.void'],
    body: action,
    reply: done,
  }),
};
