import { accountsApi } from '@erp/core/api/accounts';
import { listAccounts } from '../domains/accounts/accounts';
import { route } from '../http/route';

export const accountRoutes = [
  route(accountsApi.list, (ctx, { query }) => listAccounts(ctx, query)),
];
