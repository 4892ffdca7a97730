import { itemsApi } from '@erp/core/api/items';
import { getItem, listCategories, listItems } from '../domains/items/read';
import { createItem, createItemAtTill, deleteItem, updateItem } from '../domains/items/write';
import { route } from '../http/route';

export const itemRoutes = [
  route(itemsApi.list, (ctx, { query }) => listItems(ctx, query)),
  route(itemsApi.categories, (ctx, { query }) => listCategories(ctx, query)),
  route(itemsApi.get, (ctx, { params }) => getItem(ctx, params.id)),
  route(itemsApi.create, (ctx, { body }) => createItem(ctx, body)),
  route(itemsApi.createAtTill, (ctx, { body }) => createItemAtTill(ctx, body)),
  route(itemsApi.update, (ctx, { params, body }) => updateItem(ctx, params.id, body)),
  route(itemsApi.delete, (ctx, { params }) => deleteItem(ctx, params.id)),
];
