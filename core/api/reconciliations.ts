import { pageOf } from '../schemas/common';
import {
  countSheetQuery,
  countSheetRow,
  newReconciliation,
  reconciliation,
  reconciliationSummary,
} from '../schemas/reconciliations';
import { branchPageQuery } from '../schemas/stock';
import { endpoint } from './endpoint';

const seesCounts = ['stock.adjust', 'acct.post'] as const;

export const reconciliationsApi = {
  sheet: endpoint({
    method: 'GET',
    path: '/stock/count-sheet',
    summary: "List the items to count, with a branch's quantities",
    access: ['stock.adjust'],
    query: countSheetQuery,
    reply: pageOf(countSheetRow),
    topics: ['stock', 'items'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/reconciliations',
    summary: 'Post a stock count',
    access: ['stock.adjust'],
    body: newReconciliation,
    reply: reconciliation,
  }),
  list: endpoint({
    method: 'GET',
    path: '/reconciliations',
    summary: 'List stock counts, newest first',
    access: seesCounts,
    query: branchPageQuery,
    reply: pageOf(reconciliationSummary),
    topics: ['stock'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/reconciliations/:id',
    summary: 'One stock count',
    access: seesCounts,
    reply: reconciliation,
    topics: ['stock'],
  }),
};
