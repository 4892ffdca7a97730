import { accountsApi, costCentersApi } from '@erp/core/api/accounts';
import {
  createCostCenter,
  getCostCenter,
  listCostCenterEntries,
  listCostCenters,
  renameCostCenter,
} from '../domains/accounts/cost-centers';
import { getAccount, listAccountEntries, listAccounts } from '../domains/accounts/read';
import { createAccount, deleteAccount, updateAccount } from '../domains/accounts/write';
import { route } from '../http/route';

export const accountRoutes = [
  route(accountsApi.list, (ctx, { query }) => listAccounts(ctx, query)),
  route(accountsApi.get, (ctx, { params, query }) => getAccount(ctx, params.id, query)),
  route(accountsApi.entries, (ctx, { params, query }) => listAccountEntries(ctx, params.id, query)),
  route(accountsApi.create, (ctx, { body }) => createAccount(ctx, body)),
  route(accountsApi.update, (ctx, { params, body }) => updateAccount(ctx, params.id, body)),
  route(accountsApi.remove, (ctx, { params }) => deleteAccount(ctx, params.id)),
  route(costCentersApi.list, (ctx, { query }) => listCostCenters(ctx, query)),
  route(costCentersApi.get, (ctx, { params }) => getCostCenter(ctx, params.id)),
  route(costCentersApi.entries, (ctx, { params, query }) =>
    listCostCenterEntries(ctx, params.id, query),
  ),
  route(costCentersApi.create, (ctx, { body }) => createCostCenter(ctx, body)),
  route(costCentersApi.update, (ctx, { params, body }) =>
    renameCostCenter(ctx, params.id, body.name),
  ),
];
