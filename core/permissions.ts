export const permissions = [
  'pos.sell',
  'pos.discount', // also changing a price or tax rate at the till
  'pos.return',
  'pos.void', // also reversing a return, and sending another seller's queue
  'cost.view', // costs and profit
  'items.manage',
  'stock.view',
  'stock.move', // receiving, ordering and transferring
  'stock.adjust', // counts, reversing a receipt, selling beyond stock
  'debts.collect',
  'debts.writeoff', // also reversing a payment
  'reports.view',
  'acct.post',
  'hr.staff', // employees and attendance
  'hr.salary',
  'hr.payroll',
  'hr.review',
  'loans.manage',
  'loans.approve',
  'loans.override',
  'proj.manage',
  'prod.manage',
  'admin', // settings, branches, roles and staff
] as const;

export type Permission = (typeof permissions)[number];

export const holdsAny = (held: readonly Permission[], wanted: readonly Permission[]) =>
  wanted.some((permission) => held.includes(permission));

// Groups, of which any one permission is enough.
export const movesStock = ['stock.move', 'stock.adjust'] as const;
export const setsLevels = [...movesStock, 'items.manage'] as const;
export const watchesStock = [...setsLevels, 'stock.view', 'prod.manage'] as const;
export const seesStock = [...watchesStock, 'pos.sell'] as const;
export const seesSales = [
  'pos.sell',
  'pos.return',
  'pos.void',
  'debts.collect',
  'debts.writeoff',
  'reports.view',
  'acct.post',
] as const;
export const keepsStaff = ['hr.staff', 'hr.payroll'] as const;
export const seesSalaries = ['hr.salary', 'hr.payroll'] as const;
export const seesLoans = ['loans.manage', 'loans.approve'] as const;
export const seesStaff = [...keepsStaff, ...seesLoans, 'hr.salary', 'hr.review'] as const;
export const seesReports = ['reports.view', 'acct.post'] as const;
export const seesDebts = [...seesReports, 'debts.collect', 'debts.writeoff'] as const;
// Whoever keeps the books reads the expense accounts, and so knows the profit.
export const seesProfit = ['cost.view', 'acct.post'] as const;
