import { seesReports } from '../permissions';
import {
  account,
  accountChanges,
  accountQuery,
  costCenter,
  costCenterChanges,
  newAccount,
  newCostCenter,
} from '../schemas/accounts';
import { done, pageOf, searchQuery } from '../schemas/common';
import { entry, entryQuery } from '../schemas/journals';
import { endpoint } from './endpoint';

export const accountsApi = {
  list: endpoint({
    method: 'GET',
    path: '/accounts',
    summary: 'List accounts, with their balances',
    access: ['acct.post'],
    query: accountQuery,
    reply: pageOf(account),
    topics: ['books'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/accounts/:id',
    summary: 'One account, with its balance over any range of days',
    access: seesReports,
    query: entryQuery.omit({ limit: true, cursor: true }),
    reply: account,
    topics: ['books'],
  }),
  entries: endpoint({
    method: 'GET',
    path: '/accounts/:id/entries',
    summary: "List an account's posted lines, newest first",
    access: seesReports,
    query: entryQuery,
    reply: pageOf(entry),
    topics: ['books'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/accounts',
    summary: 'Create an account',
    access: ['acct.post'],
    body: newAccount,
    reply: account,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/accounts/:id',
    summary: 'Change an account',
    access: ['acct.post'],
    body: accountChanges,
    reply: account,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/accounts/:id',
    summary: 'Delete an account that was never used',
    access: ['acct.post'],
    reply: done,
  }),
};

const seesCostCenters = ['acct.post', 'proj.manage'] as const;

export const costCentersApi = {
  list: endpoint({
    method: 'GET',
    path: '/cost-centers',
    summary: 'List cost centers',
    access: seesCostCenters,
    query: searchQuery,
    reply: pageOf(costCenter),
    topics: ['books', 'projects'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/cost-centers/:id',
    summary: 'One cost center',
    access: seesCostCenters,
    reply: costCenter,
    topics: ['books', 'projects'],
  }),
  entries: endpoint({
    method: 'GET',
    path: '/cost-centers/:id/entries',
    summary: "List a cost center's posted lines, newest first",
    access: ['acct.post'],
    query: entryQuery,
    reply: pageOf(entry),
    topics: ['books'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/cost-centers',
    summary: 'Create a cost center',
    access: ['acct.post'],
    body: newCostCenter,
    reply: costCenter,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/cost-centers/:id',
    summary: 'Rename a cost center',
    access: ['acct.post'],
    body: costCenterChanges,
    reply: costCenter,
  }),
};
