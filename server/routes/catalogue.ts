import { catalogueApi } from '@erp/core/api/catalogue';
import { changedCustomers, changedItems, changedLevels } from '../domains/catalogue/changes';
import { route } from '../http/route';

export const catalogueRoutes = [
  route(catalogueApi.items, (ctx, { query }) => changedItems(ctx, query)),
  route(catalogueApi.levels, (ctx, { query }) => changedLevels(ctx, query)),
  route(catalogueApi.customers, (ctx, { query }) => changedCustomers(ctx, query)),
];
