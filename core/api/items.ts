import { z } from 'zod';
import { seesStock } from '../permissions';
import { done, pageOf, pageQuery } from '../schemas/common';
import { itemChanges, itemQuery, newItem, quickItem, stockedItem } from '../schemas/items';
import { endpoint } from './endpoint';

export const itemsApi = {
  list: endpoint({
    method: 'GET',
    path: '/items',
    summary: 'List items, with their stock in each branch',
    access: seesStock,
    query: itemQuery,
    reply: pageOf(stockedItem),
    topics: ['items', 'stock'],
  }),
  categories: endpoint({
    method: 'GET',
    path: '/items/categories',
    summary: 'List the categories in use',
    access: seesStock,
    query: pageQuery,
    reply: pageOf(z.object({ name: z.string() })),
    topics: ['items'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/items/:id',
    summary: 'One item',
    access: seesStock,
    reply: stockedItem,
    topics: ['items', 'stock'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/items',
    summary: 'Create an item; from someone who only sells, an untracked one',
    access: ['items.manage', 'pos.sell'],
    body: newItem,
    reply: stockedItem,
  }),
  createAtTill: endpoint({
    method: 'POST',
    path: '/items/quick',
    summary: 'Create an untracked item at the till, for the stock staff to complete',
    access: ['pos.sell'],
    body: quickItem,
    reply: stockedItem,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Change or archive an item',
    access: ['items.manage'],
    body: itemChanges,
    reply: stockedItem,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete an item that has never been used',
    access: ['items.manage'],
    reply: done,
  }),
};
