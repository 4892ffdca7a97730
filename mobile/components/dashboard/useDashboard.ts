import { dashboardApi } from '@erp/core/api/dashboard';
import { useApiQuery, useBranches } from '@/hooks';

/** The dashboard's figures for the branch in view. All who call it share one request. */
export const useDashboard = () =>
  useApiQuery(dashboardApi.get, { query: { branchId: useBranches().selectedId } });
