import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { postReconciliation } from '../domains/reconciliations/post';
import {
  getReconciliation,
  listCountSheet,
  listReconciliations,
} from '../domains/reconciliations/read';
import { route } from '../http/route';

export const reconciliationRoutes = [
  route(reconciliationsApi.sheet, (ctx, { query }) => listCountSheet(ctx, query)),
  route(reconciliationsApi.create, (ctx, { body }) => postReconciliation(ctx, body)),
  route(reconciliationsApi.list, (ctx, { query }) => listReconciliations(ctx, query)),
  route(reconciliationsApi.get, (ctx, { params }) => getReconciliation(ctx, params.id)),
];
