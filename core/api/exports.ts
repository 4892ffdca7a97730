import { z } from 'zod';
import { keepsStaff, movesStock, seesLoans, type Permission } from '../permissions';
import { datedExport, exportTypes, listExport } from '../schemas/exports';
import { endpoint } from './endpoint';

const exportOf = <Query extends z.ZodType>(
  list: string,
  query: Query,
  access: readonly Permission[],
) =>
  endpoint({
    method: 'GET',
    path: `/exports/${list}`,
    summary: `Download the ${list} as CSV or XLSX`,
    access,
    query,
    reply: z.void(),
    produces: exportTypes.csv,
  });

// A cashier looks records up one at a time, and does not take whole lists away.
const keepsStock = ['items.manage', 'stock.view', ...movesStock] as const;

export const listExportsApi = {
  items: exportOf('items', listExport, keepsStock),
  moves: exportOf('moves', datedExport, keepsStock),
  customers: exportOf('customers', listExport, ['debts.collect', 'reports.view']),
  sales: exportOf('sales', datedExport, ['reports.view', 'acct.post']),
  saleLines: exportOf('sale-lines', datedExport, ['reports.view', 'acct.post']),
  journals: exportOf('journals', datedExport, ['acct.post']),
  employees: exportOf('employees', listExport, keepsStaff),
  loans: exportOf('loans', listExport, seesLoans),
};
export type ExportedList = keyof typeof listExportsApi;
export const exportedLists = Object.keys(listExportsApi) as ExportedList[];
export const exportsAnyList = exportedLists.flatMap((list) => listExportsApi[list].access);

export const exportsApi = {
  archive: endpoint({
    method: 'GET',
    path: '/exports/archive',
    summary: 'Download the whole business as one ZIP archive (Owner only)',
    access: ['admin'],
    reply: z.void(),
    produces: exportTypes.zip,
  }),
};
