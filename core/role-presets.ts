import { permissions, type Permission } from './permissions';

export const OWNER_ROLE = 'Owner';

/** The roles that a new business starts with. */
export const rolePresets = {
  [OWNER_ROLE]: permissions,
  Cashier: ['pos.sell', 'pos.return'],
  Storekeeper: ['items.manage', 'stock.view', 'stock.move', 'stock.adjust', 'cost.view'],
  Accountant: [
    'acct.post',
    'reports.view',
    'debts.collect',
    'debts.writeoff',
    'cost.view',
    'stock.view',
  ],
  'HR officer': [
    'hr.staff',
    'hr.salary',
    'hr.payroll',
    'hr.review',
    'loans.manage',
    'loans.approve',
  ],
  'Project manager': ['proj.manage'],
  'Production manager': ['prod.manage', 'items.manage', 'stock.view', 'cost.view'],
  // Any member who is linked to an employee sees their own payslips, loans and reviews.
  Employee: [],
} as const satisfies Record<string, readonly Permission[]>;

export type PresetRole = keyof typeof rolePresets;
