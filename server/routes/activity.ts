import { activityApi } from '@erp/core/api/activity';
import { getActivity, listActivity } from '../domains/activity/log';
import { route } from '../http/route';

export const activityRoutes = [
  route(activityApi.list, (ctx, { query }) => listActivity(ctx, query)),
  route(activityApi.get, (ctx, { params }) => getActivity(ctx, params.id)),
];
