import { seesSales } from '../permissions';
import { pageOf } from '../schemas/common';
import { customer, customerChanges, customerQuery, newCustomer } from '../schemas/customers';
import { endpoint } from './endpoint';

export const customersApi = {
  list: endpoint({
    method: 'GET',
    path: '/customers',
    summary: 'List customers, with what they owe',
    access: seesSales,
    query: customerQuery,
    reply: pageOf(customer),
    topics: ['customers', 'sales'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/customers/:id',
    summary: 'One customer',
    access: seesSales,
    reply: customer,
    topics: ['customers', 'sales'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/customers',
    summary: 'Create a customer',
    access: ['pos.sell', 'debts.collect'],
    body: newCustomer,
    reply: customer,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Change a customer',
    access: ['pos.sell', 'debts.collect'],
    body: customerChanges,
    reply: customer,
  }),
};
