import { action, pageOf, searchQuery } from '../schemas/common';
import {
  bom,
  bomHead,
  newBom,
  newWorkOrder,
  workOrder,
  workOrderChanges,
  workOrderDetail,
  workOrderQuery,
} from '../schemas/production';
import { endpoint } from './endpoint';

const access = ['prod.manage'] as const;
const topics = ['production', 'stock'] as const;

export const bomsApi = {
  list: endpoint({
    method: 'GET',
    path: '/boms',
    summary: 'List the items that have a bill of materials',
    access,
    query: searchQuery,
    reply: pageOf(bomHead),
    topics,
  }),
  get: endpoint({
    method: 'GET',
    path: '/items/:id/bom',
    summary: "An item's bill of materials",
    access,
    reply: bom,
    topics,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/items/:id/bom',
    summary: "Replace an item's bill of materials",
    access,
    body: newBom,
    reply: bom,
  }),
};

export const workOrdersApi = {
  list: endpoint({
    method: 'GET',
    path: '/workorders',
    summary: 'List work orders, newest first',
    access,
    query: workOrderQuery,
    reply: pageOf(workOrder),
    topics,
  }),
  get: endpoint({
    method: 'GET',
    path: '/workorders/:id',
    summary: "One work order, with its needs beside the branch's stock",
    access,
    reply: workOrderDetail,
    topics,
  }),
  create: endpoint({
    method: 'POST',
    path: '/workorders',
    summary: 'Draft a work order',
    access,
    body: newWorkOrder,
    reply: workOrderDetail,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/workorders/:id',
    summary: 'Change an unfinished work order',
    access,
    body: workOrderChanges,
    reply: workOrderDetail,
  }),
  release: endpoint({
    method: 'POST',
    path: '/workorders/:id/release',
    summary: 'Release a draft, copying its bill of materials',
    access,
    body: action,
    reply: workOrderDetail,
  }),
  complete: endpoint({
    method: 'POST',
    path: '/workorders/:id/complete',
    summary: 'Consume the materials and add the finished stock',
    access,
    body: action,
    reply: workOrderDetail,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/workorders/:id/cancel',
    summary: 'Cancel an unfinished work order',
    access,
    body: action,
    reply: workOrderDetail,
  }),
};
