export const accountTypes = ['asset', 'liability', 'equity', 'income', 'expense'] as const;
export type AccountType = (typeof accountTypes)[number];

export const accountGroups: Record<AccountType, { code: string; name: string }> = {
  asset: { code: '1000', name: 'Assets' },
  liability: { code: '2000', name: 'Liabilities' },
  equity: { code: '3000', name: 'Equity' },
  income: { code: '4000', name: 'Income' },
  expense: { code: '5000', name: 'Expenses' },
};

/** The accounts that the system posts to, by purpose. Every business starts with them. */
export const systemAccounts = {
  cash: { code: '1010', name: 'Cash', type: 'asset' },
  bank: { code: '1020', name: 'Bank', type: 'asset' },
  card_clearing: { code: '1030', name: 'Card clearing', type: 'asset' },
  receivable: { code: '1110', name: 'Customer debts', type: 'asset' },
  certificate_receivable: { code: '1120', name: 'Certificates receivable', type: 'asset' },
  employee_loans: { code: '1130', name: 'Employee loans', type: 'asset' },
  interest_receivable: { code: '1135', name: 'Loan interest due', type: 'asset' },
  input_tax: { code: '1140', name: 'Input tax', type: 'asset' },
  inventory: { code: '1210', name: 'Inventory', type: 'asset' },
  suppliers: { code: '2010', name: 'Suppliers', type: 'liability' },
  output_tax: { code: '2020', name: 'Tax charged', type: 'liability' },
  wages_payable: { code: '2030', name: 'Wages payable', type: 'liability' },
  capital: { code: '3010', name: "Owner's capital", type: 'equity' },
  opening_equity: { code: '3020', name: 'Opening equity', type: 'equity' },
  drawings: { code: '3030', name: "Owner's drawings", type: 'equity' },
  sales: { code: '4010', name: 'Sales', type: 'income' },
  project_income: { code: '4020', name: 'Project income', type: 'income' },
  interest_income: { code: '4030', name: 'Loan interest', type: 'income' },
  stock_gain: { code: '4040', name: 'Stock gains', type: 'income' },
  other_income: { code: '4090', name: 'Other income', type: 'income' },
  cogs: { code: '5010', name: 'Cost of goods sold', type: 'expense' },
  stock_loss: { code: '5020', name: 'Stock losses', type: 'expense' },
  stock_revaluation: { code: '5030', name: 'Stock revaluation', type: 'expense' },
  wages: { code: '5110', name: 'Wages', type: 'expense' },
  subcontract_cost: { code: '5120', name: 'Subcontractors', type: 'expense' },
  bad_debts: { code: '5130', name: 'Bad debts', type: 'expense' },
  cash_difference: { code: '5140', name: 'Cash over and short', type: 'expense' },
  general_expenses: { code: '5190', name: 'General expenses', type: 'expense' },
  cost_absorbed: { code: '5210', name: 'Untracked costs absorbed', type: 'expense' },
  labour_absorbed: { code: '5220', name: 'Labour absorbed', type: 'expense' },
  overhead_absorbed: { code: '5230', name: 'Overhead absorbed', type: 'expense' },
} as const satisfies Record<string, { code: string; name: string; type: AccountType }>;

export type AccountPurpose = keyof typeof systemAccounts;
export const accountPurposes = Object.keys(systemAccounts) as [AccountPurpose, ...AccountPurpose[]];
