import { seesSales, seesStock } from '../permissions';
import { changedCustomers, changedItems, changedLevels, changesQuery } from '../schemas/catalogue';
import { endpoint } from './endpoint';

export const catalogueApi = {
  items: endpoint({
    method: 'GET',
    path: '/catalogue/items',
    summary: 'Items changed since a time, for the copy on a device',
    access: seesStock,
    query: changesQuery,
    reply: changedItems,
  }),
  levels: endpoint({
    method: 'GET',
    path: '/catalogue/levels',
    summary: 'Stock levels changed since a time',
    access: seesStock,
    query: changesQuery,
    reply: changedLevels,
  }),
  customers: endpoint({
    method: 'GET',
    path: '/catalogue/customers',
    summary: 'Customers changed since a time',
    access: seesSales,
    query: changesQuery,
    reply: changedCustomers,
  }),
};
