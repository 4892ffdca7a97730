import { debtsApi } from '@erp/core/api/debts';
import { itemsApi } from '@erp/core/api/items';
import { loansApi } from '@erp/core/api/loans';
import { payrollApi } from '@erp/core/api/payroll';
import { workOrdersApi } from '@erp/core/api/production';
import { certificatesApi, subcontractsApi } from '@erp/core/api/projects';
import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { returnsApi } from '@erp/core/api/returns';
import { salesApi } from '@erp/core/api/sales';
import { shiftsApi } from '@erp/core/api/shifts';
import { stockApi } from '@erp/core/api/stock';
import type { Journal, JournalSource } from '@erp/core/schemas/journals';
import type { Guard } from '@/hooks';

const documents: Record<JournalSource, [path: `/${string}`, access: Guard] | null> = {
  manual: null,
  opening_debt: null,
  sale: ['/sales', salesApi.get],
  void: ['/sales', salesApi.get],
  return: ['/returns', returnsApi.get],
  debt_payment: ['/debt-payments', debtsApi.payment],
  debt_write_off: ['/debt-payments', debtsApi.payment],
  stock_receipt: ['/stock/receipts', stockApi.receipt],
  transfer: ['/stock/transfers', stockApi.transfer],
  revaluation: ['/items', itemsApi.get],
  reconciliation: ['/reconciliations', reconciliationsApi.get],
  shift: ['/shifts', shiftsApi.get],
  payroll: ['/payroll', payrollApi.get],
  loan: ['/loans', loansApi.list],
  certificate: ['/certificates', certificatesApi.get],
  subcontract: ['/subcontracts', subcontractsApi.get],
  work_order: ['/workorders', workOrdersApi.get],
};

/** Where the app shows the record that posted a journal, and who may open it. */
export function documentOf({ source, sourceId, memo }: Journal) {
  const [path, access] = documents[source] ?? [];
  // A payroll run is opened by its month, which is its journal's memo.
  return path && { href: `${path}/${source === 'payroll' ? memo : sourceId}` as const, access };
}
