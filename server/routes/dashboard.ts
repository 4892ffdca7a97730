import { dashboardApi } from '@erp/core/api/dashboard';
import { getDashboard } from '../domains/dashboard/dashboard';
import { route } from '../http/route';

export const dashboardRoutes = [
  route(dashboardApi.get, (ctx, { query }) => getDashboard(ctx, query)),
];
