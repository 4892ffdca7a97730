import { branchesApi, businessApi } from '@erp/core/api/business';
import { createBranch, listBranches, updateBranch } from '../domains/business/branches';
import { createBusiness } from '../domains/business/create';
import { updateBusiness } from '../domains/business/settings';
import { findBranch } from '../domains/shared/access';
import { route, userRoute } from '../http/route';

export const businessRoutes = [
  userRoute(businessApi.create, (services, session, { body }) =>
    createBusiness(services, session, body),
  ),
  route(businessApi.get, (ctx) => ctx.business),
  route(businessApi.update, (ctx, { body }) => updateBusiness(ctx, body)),
  route(branchesApi.list, (ctx, { query }) => listBranches(ctx, query)),
  route(branchesApi.get, (ctx, { params }) => findBranch(ctx, params.id)),
  route(branchesApi.create, (ctx, { body }) => createBranch(ctx, body)),
  route(branchesApi.update, (ctx, { params, body }) => updateBranch(ctx, params.id, body)),
];
