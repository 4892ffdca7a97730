import { ordersApi } from '@erp/core/api/orders';
import { createOrder, draftForAlerts, listItem } from '../domains/orders/drafts';
import { closeOrder, placeOrder, receiveOrder, updateOrder } from '../domains/orders/progress';
import { getOrder, listOrders, listSuppliers } from '../domains/orders/read';
import { route, steppedRoute } from '../http/route';

export const orderRoutes = [
  route(ordersApi.list, (ctx, { query }) => listOrders(ctx, query)),
  route(ordersApi.get, (ctx, { params }) => getOrder(ctx, params.id)),
  route(ordersApi.create, (ctx, { body }) => createOrder(ctx, body)),
  route(ordersApi.update, (ctx, { params, body }) => updateOrder(ctx, params.id, body)),
  route(ordersApi.addItem, (ctx, { body }) => listItem(ctx, body)),
  steppedRoute(ordersApi.draftAll, (caller, { body }) => draftForAlerts(caller, body.branchId)),
  route(ordersApi.place, (ctx, { params, body }) => placeOrder(ctx, params.id, body)),
  route(ordersApi.receive, (ctx, { params, body }) => receiveOrder(ctx, params.id, body)),
  route(ordersApi.close, (ctx, { params }) => closeOrder(ctx, params.id)),
  route(ordersApi.suppliers, (ctx, { query }) => listSuppliers(ctx, query)),
];
