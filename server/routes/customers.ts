import { customersApi } from '@erp/core/api/customers';
import {
  createCustomer,
  getCustomer,
  listCustomers,
  updateCustomer,
} from '../domains/customers/customers';
import { route } from '../http/route';

export const customerRoutes = [
  route(customersApi.list, (ctx, { query }) => listCustomers(ctx, query)),
  route(customersApi.get, (ctx, { params }) => getCustomer(ctx, params.id)),
  route(customersApi.create, (ctx, { body }) => createCustomer(ctx, body)),
  route(customersApi.update, (ctx, { params, body }) => updateCustomer(ctx, params.id, body)),
];
