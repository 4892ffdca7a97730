import { account } from '../schemas/accounts';
import { pageOf, pageQuery } from '../schemas/common';
import { endpoint } from './endpoint';

export const accountsApi = {
  list: endpoint({
    method: 'GET',
    path: '/accounts',
    summary: 'List accounts, with their balances',
    access: ['acct.post'],
    query: pageQuery,
    reply: pageOf(account),
    topics: ['books'],
  }),
};
