import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dec, sum } from '../money';
import { lentOn, planLoan } from '../rules/loans/plan';
import { moved, scheduleOf } from '../rules/loans/schedule';
import { payFor, payPeriod } from '../rules/payslips';

const plan = (proposal, places = 2) => planLoan({ startMonth: '2031-11', ...proposal }, places);
const schedule = (proposal, places = 2) => scheduleOf(lentOn(plan(proposal, places)), places);
const column = (rows, name) => rows.map((row) => row[name]);

test('without interest, instalments round up and the last takes the difference', () => {
  const thirds = { amount: '1000', months: 3 };
  expect(column(schedule(thirds), 'payment')).toEqual(['333.34', '333.34', '333.32']);
  expect(column(schedule(thirds, 0), 'payment')).toEqual(['334', '334', '332']);
  expect(column(schedule(thirds, 3), 'payment')).toEqual(['333.334', '333.334', '333.332']);
  expect(column(schedule(thirds), 'month')).toEqual(['2031-11', '2031-12', '2032-01']);
});

test('280,000 over 20 months at 8.4% on the reducing balance is 15,051.72 a month', () => {
  const rows = schedule({ amount: '280000', months: 20, annualRate: '8.4' });
  expect(rows).toHaveLength(20);
  expect(rows[0]).toMatchObject({ payment: '15051.72', interest: '1960.00' });
});

test('a flat rate is charged on the whole amount, rounded once', () => {
  const rows = schedule({ amount: '1000', months: 3, annualRate: '10', method: 'flat' });
  expect(column(rows, 'interest')).toEqual(['8.33', '8.33', '8.34']);
  expect(column(rows, 'payment')).toEqual(['341.67', '341.67', '341.66']);
});

test.each([
  { amount: '1000', monthlyDeduction: '1' },
  { amount: '1000', monthlyDeduction: '10', annualRate: '12' },
  { amount: '1000', monthlyDeduction: '10', annualRate: '12', method: 'flat' },
  { amount: '1000', months: 600, annualRate: '100' },
])('terms that do not repay are refused: %o', (proposal) => {
  expect(plan(proposal).fault).toBe('instalment_too_small');
});

test('a schedule repays the amount in the months asked for, and payroll takes exactly what it shows', () => {
  const proposals = fc.record({
    amount: fc.integer({ min: 50_000, max: 2e9 }).map((cents) => dec(cents).div(100).toFixed(2)),
    months: fc.integer({ min: 1, max: 60 }),
    annualRate: fc.constantFrom('0', '3.75', '8.4', '24'),
    method: fc.constantFrom('flat', 'reducing'),
  });
  const earner = { salary: '99999999', bonus: '0', absentDays: 0, hireDate: null, leaveDate: null };

  const property = fc.property(proposals, (proposal) => {
    const rows = schedule(proposal);
    expect(rows).toHaveLength(proposal.months);
    expect(sum(column(rows, 'principal')).toFixed(2)).toBe(proposal.amount);

    let loan = lentOn(plan(proposal));
    const withheld = rows.map(({ month }) => {
      const pay = payFor(earner, [loan], payPeriod(month, { workingDays: 30, decimals: 2 }));
      loan = moved(loan, pay.deductions[0].movement, 2);
      return pay.loanDeduction.toFixed(2);
    });
    expect(withheld).toEqual(column(rows, 'payment'));
    expect(loan.remaining).toBe('0.00');
  });
  fc.assert(property, { seed: 11, numRuns: 150 });
});
