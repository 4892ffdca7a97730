import { bomsApi, workOrdersApi } from '@erp/core/api/production';
import { getBom, listBoms, setBom } from '../domains/production/boms';
import { getWorkOrder, listWorkOrders } from '../domains/production/read';
import {
  cancelWorkOrder,
  completeWorkOrder,
  createWorkOrder,
  releaseWorkOrder,
  updateWorkOrder,
} from '../domains/production/work-orders';
import { route } from '../http/route';

export const productionRoutes = [
  route(bomsApi.list, (ctx, { query }) => listBoms(ctx, query)),
  route(bomsApi.get, (ctx, { params }) => getBom(ctx, params.id)),
  route(bomsApi.set, (ctx, { params, body }) => setBom(ctx, params.id, body)),

  route(workOrdersApi.list, (ctx, { query }) => listWorkOrders(ctx, query)),
  route(workOrdersApi.get, (ctx, { params }) => getWorkOrder(ctx, params.id)),
  route(workOrdersApi.create, (ctx, { body }) => createWorkOrder(ctx, body)),
  route(workOrdersApi.update, (ctx, { params, body }) => updateWorkOrder(ctx, params.id, body)),
  route(workOrdersApi.release, (ctx, { params }) => releaseWorkOrder(ctx, params.id)),
  route(workOrdersApi.complete, (ctx, { params }) => completeWorkOrder(ctx, params.id)),
  route(workOrdersApi.cancel, (ctx, { params }) => cancelWorkOrder(ctx, params.id)),
];
