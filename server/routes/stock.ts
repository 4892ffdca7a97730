import { stockApi } from '@erp/core/api/stock';
import { getReceipt, getTransfer, listReceipts, listTransfers } from '../domains/stock/documents';
import { listLevels, listMoves } from '../domains/stock/levels';
import { receiveStock, reverseReceipt } from '../domains/stock/receive';
import { transferStock } from '../domains/stock/transfer';
import { route } from '../http/route';

export const stockRoutes = [
  route(stockApi.levels, (ctx, { query }) => listLevels(ctx, query)),
  route(stockApi.moves, (ctx, { query }) => listMoves(ctx, query)),
  route(stockApi.receive, (ctx, { body }) => receiveStock(ctx, body)),
  route(stockApi.receipts, (ctx, { query }) => listReceipts(ctx, query)),
  route(stockApi.receipt, (ctx, { params }) => getReceipt(ctx, params.id)),
  route(stockApi.reverseReceipt, (ctx, { params, body }) => reverseReceipt(ctx, params.id, body)),
  route(stockApi.sendTransfer, (ctx, { body }) => transferStock(ctx, body)),
  route(stockApi.transfers, (ctx, { query }) => listTransfers(ctx, query)),
  route(stockApi.transfer, (ctx, { params }) => getTransfer(ctx, params.id)),
];
