import { seesProfit, seesReports } from '../permissions';
import { pageOf } from '../schemas/common';
import {
  periodQuery,
  profitAndLoss,
  reportQuery,
  stockValuation,
  taxReport,
  trialBalance,
  trialBalanceQuery,
  valuedItem,
  valuedItemQuery,
} from '../schemas/reports';
import { endpoint } from './endpoint';

export const reportsApi = {
  profitAndLoss: endpoint({
    method: 'GET',
    path: '/reports/profit-loss',
    summary: 'Profit and loss over a range of days',
    access: seesReports,
    query: periodQuery,
    reply: profitAndLoss,
    topics: ['books'],
  }),
  trialBalance: endpoint({
    method: 'GET',
    path: '/reports/trial-balance',
    summary: "Each account's balance at the end of a day",
    access: ['acct.post'],
    query: trialBalanceQuery,
    reply: trialBalance,
    topics: ['books'],
  }),
  tax: endpoint({
    method: 'GET',
    path: '/reports/tax',
    summary: 'Tax charged, refunded and paid over a range of days',
    access: seesReports,
    query: periodQuery,
    reply: taxReport,
    topics: ['books'],
  }),
  stockValuation: endpoint({
    method: 'GET',
    path: '/reports/stock-valuation',
    summary: 'What the stock is worth at cost',
    access: seesProfit,
    query: reportQuery,
    reply: stockValuation,
  }),
  valuedItems: endpoint({
    method: 'GET',
    path: '/reports/stock-valuation/items',
    summary: 'List the items in stock, with their value',
    access: seesProfit,
    query: valuedItemQuery,
    reply: pageOf(valuedItem),
  }),
};
