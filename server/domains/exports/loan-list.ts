import { listLoans } from '../loans/read';
import { branchName, figure, tableOf, yesOrNo, type List } from './list';

// Fewer than other lists' rows, since each has its schedule worked out.
const LOANS_A_STEP = 200;

export const loanList: List = (caller, { branchId }) =>
  tableOf((ctx, { cursor }) => listLoans(ctx, { cursor, limit: LOANS_A_STEP, branchId }), {
    Number: (loan) => figure(loan.number),
    Employee: (loan) => loan.employeeName,
    Branch: (loan) => branchName(caller, loan.branchId),
    Kind: (loan) => loan.kindName,
    Status: (loan) => loan.status,
    'Paid out': (loan) => loan.paidOutOn,
    Amount: (loan) => figure(loan.amount),
    'Monthly deduction': (loan) => figure(loan.monthlyDeduction),
    'Annual rate': (loan) => figure(loan.annualRate),
    Remaining: (loan) => figure(loan.remaining),
    'Interest due': (loan) => figure(loan.interestDue),
    'Written off': (loan) => figure(loan.writtenOff),
    Behind: (loan) => figure(loan.behind),
    'Next month': (loan) => loan.nextDeduction?.month ?? null,
    'Last month': (loan) => loan.lastMonth,
    Leaver: (loan) => yesOrNo(loan.leaver),
    Purpose: (loan) => loan.purpose,
  });
