import { z } from 'zod';
import { movesStock, watchesStock } from '../permissions';
import { action, pageOf, searchQuery } from '../schemas/common';
import {
  delivery,
  draftScope,
  listedItem,
  newOrder,
  order,
  orderChanges,
  orderQuery,
  orderSummary,
  placement,
} from '../schemas/orders';
import { changedCount } from '../schemas/outlook';
import { endpoint } from './endpoint';

export const ordersApi = {
  list: endpoint({
    method: 'GET',
    path: '/orders',
    summary: 'List purchase orders, newest first',
    access: watchesStock,
    query: orderQuery,
    reply: pageOf(orderSummary),
    topics: ['orders'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/orders/:id',
    summary: 'One purchase order',
    access: watchesStock,
    reply: order,
    topics: ['orders'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Draft a purchase order',
    access: movesStock,
    body: newOrder,
    reply: order,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orders/:id',
    summary: 'Edit an order that is still open',
    access: movesStock,
    body: orderChanges,
    reply: order,
  }),
  addItem: endpoint({
    method: 'POST',
    path: '/orders/lines',
    summary: "Put an item on its supplier's draft, starting one if need be",
    access: movesStock,
    body: listedItem,
    reply: order,
  }),
  draftAll: endpoint({
    method: 'PUT',
    path: '/orders/drafts',
    summary: "Put every item with an open alert on its supplier's draft",
    access: movesStock,
    body: draftScope,
    reply: changedCount,
  }),
  place: endpoint({
    method: 'POST',
    path: '/orders/:id/place',
    summary: 'Mark a draft as ordered, and its alerts with it',
    access: movesStock,
    body: placement,
    reply: order,
  }),
  receive: endpoint({
    method: 'POST',
    path: '/orders/:id/receive',
    summary: 'Receive an order into stock, in whole or in part',
    access: movesStock,
    body: delivery,
    reply: order,
  }),
  close: endpoint({
    method: 'POST',
    path: '/orders/:id/close',
    summary: 'Stop expecting the rest of an order',
    access: movesStock,
    body: action,
    reply: order,
  }),
  suppliers: endpoint({
    method: 'GET',
    path: '/items/suppliers',
    summary: 'List the suppliers that items name',
    access: watchesStock,
    query: searchQuery,
    reply: pageOf(z.object({ name: z.string() })),
    topics: ['items'],
  }),
};
