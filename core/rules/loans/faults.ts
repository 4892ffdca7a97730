import { MAX_LOAN_MONTHS } from '../../schemas/loan-kinds';

export const MAX_PAUSE_MONTHS = 60;

export const loanFaults = {
  instalment_too_small: `This would not repay the loan within ${MAX_LOAN_MONTHS} months`,
  balance_above_loan: 'The balance cannot be above the amount lent',
  above_loan_owed: 'This is more than is owed',
  nothing_to_skip: 'No deduction is due then',
  nothing_to_resume: 'No month to come is skipped',
  pause_too_long: `A pause lasts from 1 to ${MAX_PAUSE_MONTHS} months`,
};

export interface LoanFault {
  fault: keyof typeof loanFaults;
  field?: string;
}
