import {
  branch,
  branchChanges,
  branchQuery,
  business,
  businessChanges,
  newBranch,
  newBusiness,
} from '../schemas/business';
import { pageOf } from '../schemas/common';
import { endpoint } from './endpoint';

export const businessApi = {
  create: endpoint({
    method: 'POST',
    path: '/business',
    summary: 'Create a business, with the caller as its Owner',
    access: 'user',
    body: newBusiness,
    reply: business,
  }),
  get: endpoint({
    method: 'GET',
    path: '/business',
    summary: 'The business and its settings',
    access: 'member',
    reply: business,
    topics: ['access'],
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/business',
    summary: 'Change the settings of the business',
    access: ['admin'],
    body: businessChanges,
    reply: business,
  }),
};

export const branchesApi = {
  list: endpoint({
    method: 'GET',
    path: '/branches',
    summary: 'List branches',
    access: 'member',
    query: branchQuery,
    reply: pageOf(branch),
    topics: ['access'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/branches/:id',
    summary: 'One branch',
    access: 'member',
    reply: branch,
    topics: ['access'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/branches',
    summary: 'Open a branch',
    access: ['admin'],
    body: newBranch,
    reply: branch,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Rename or archive a branch',
    access: ['admin'],
    body: branchChanges,
    reply: branch,
  }),
};
