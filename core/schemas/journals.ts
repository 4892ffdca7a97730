/** The kind of document that a journal's `sourceId` names. */
export const journalSources = [
  'manual',
  'sale',
  'void',
  'return',
  'debt_payment',
  'debt_write_off',
  'opening_debt',
  'stock_receipt',
  'transfer',
  'revaluation',
  'reconciliation',
  'shift',
  'payroll',
  'loan',
  'certificate',
  'subcontract',
  'work_order',
] as const;
export type JournalSource = (typeof journalSources)[number];
