import { debtsApi } from '@erp/core/api/debts';
import { getStatement } from '../domains/debts/owed';
import { getPayment, listPayments, listSalePayments } from '../domains/debts/read';
import { reversePayment } from '../domains/debts/reverse';
import { payLumpSum, paySale, writeOffDebt } from '../domains/debts/settle';
import { route } from '../http/route';

export const debtRoutes = [
  route(debtsApi.statement, (ctx, { params }) => getStatement(ctx, params.id)),
  route(debtsApi.paySale, (ctx, { params, body }) => paySale(ctx, params.id, body)),
  route(debtsApi.salePayments, (ctx, { params, query }) => listSalePayments(ctx, params.id, query)),
  route(debtsApi.payLumpSum, (ctx, { params, body }) => payLumpSum(ctx, params.id, body)),
  route(debtsApi.writeOff, (ctx, { params, body }) => writeOffDebt(ctx, params.id, body)),
  route(debtsApi.payments, (ctx, { query }) => listPayments(ctx, query)),
  route(debtsApi.payment, (ctx, { params }) => getPayment(ctx, params.id)),
  route(debtsApi.reverse, (ctx, { params, body }) => reversePayment(ctx, params.id, body)),
];
