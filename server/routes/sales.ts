import { exceptionsApi, salesApi } from '@erp/core/api/sales';
import { holdCounter } from '../domains/sales/counter';
import { listExceptions, markExceptionSeen } from '../domains/sales/exceptions';
import { getSale, listSales } from '../domains/sales/read';
import { recordSale } from '../domains/sales/record';
import { groupedRoute, route } from '../http/route';

export const saleRoutes = [
  groupedRoute(salesApi.create, { hold: holdCounter, book: recordSale }),
  route(salesApi.list, (ctx, { query }) => listSales(ctx, query)),
  route(salesApi.get, (ctx, { params }) => getSale(ctx, params.id)),
  route(exceptionsApi.list, (ctx, { query }) => listExceptions(ctx, query)),
  route(exceptionsApi.markSeen, (ctx, { params }) => markExceptionSeen(ctx, params.id)),
];
