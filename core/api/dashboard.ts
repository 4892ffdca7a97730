import { dashboard, dashboardQuery } from '../schemas/dashboard';
import { endpoint } from './endpoint';

export const dashboardApi = {
  get: endpoint({
    method: 'GET',
    path: '/dashboard',
    summary: 'The figures that the caller may see',
    access: 'member',
    query: dashboardQuery,
    reply: dashboard,
    topics: ['sales', 'items', 'stock', 'alerts', 'books', 'staff', 'projects', 'production'],
  }),
};
