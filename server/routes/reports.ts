import { reportsApi } from '@erp/core/api/reports';
import { getProfitAndLoss } from '../domains/reports/profit';
import { getTaxReport } from '../domains/reports/tax';
import { getTrialBalance } from '../domains/reports/trial-balance';
import { getStockValuation, listValuedItems } from '../domains/reports/valuation';
import { route, steppedRoute } from '../http/route';

export const reportRoutes = [
  route(reportsApi.profitAndLoss, (ctx, { query }) => getProfitAndLoss(ctx, query)),
  route(reportsApi.trialBalance, (ctx, { query }) => getTrialBalance(ctx, query)),
  route(reportsApi.tax, (ctx, { query }) => getTaxReport(ctx, query)),
  steppedRoute(reportsApi.stockValuation, (caller, { query }) => getStockValuation(caller, query)),
  route(reportsApi.valuedItems, (ctx, { query }) => listValuedItems(ctx, query)),
];
