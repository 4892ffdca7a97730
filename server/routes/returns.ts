import { returnsApi } from '@erp/core/api/returns';
import { getReturn, listReturns } from '../domains/returns/read';
import { reverseReturn } from '../domains/returns/reverse';
import { takeReturn, voidSale } from '../domains/returns/take';
import { findSaleByReference } from '../domains/sales/read';
import { route } from '../http/route';

export const returnRoutes = [
  route(returnsApi.findSale, (ctx, { query }) => findSaleByReference(ctx, query.reference)),
  route(returnsApi.create, (ctx, { body }) => takeReturn(ctx, body)),
  route(returnsApi.list, (ctx, { query }) => listReturns(ctx, query)),
  route(returnsApi.get, (ctx, { params }) => getReturn(ctx, params.id)),
  route(returnsApi.reverse, (ctx, { params, body }) => reverseReturn(ctx, params.id, body)),
  route(returnsApi.voidSale, (ctx, { params, body }) => voidSale(ctx, params.id, body)),
];
