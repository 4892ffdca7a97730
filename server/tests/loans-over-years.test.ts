import { shiftMonth } from '@erp/core/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from './support';
import { MONTH, openWorkplace } from './support/workplace';

const server = useServer();

// The model counts whole cents from what was sent and what the payslips say, with none of the rules' code.
const cents = (amount) => Math.round(Number(amount) * 100);
const asAmount = (count) => (count / 100).toFixed(2);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));

const anEvent = fc.record({
  kind: fc.constantFrom(
    'lend',
    'lend',
    'absence',
    'skip',
    'repay',
    'topUp',
    'writeOff',
    'instalment',
    'undo',
  ),
  pick: between(0, 999),
  size: between(1, 300_000),
  months: between(1, 18),
  annualRate: fc.constantFrom(0, 0, '8.4', 36),
  method: fc.constantFrom('flat', 'reducing'),
});
const aMonth = fc.record({
  events: fc.array(anEvent, { minLength: 1, maxLength: 3 }),
  /** What happens between reversing the month's run and approving it again. */
  correction: fc.oneof(fc.constant(null), fc.constant(null), anEvent),
});

async function live(years) {
  const shop = await openWorkplace(server);
  await shop.owner.patch('/business', { workingDays: 3 });
  const staff = [
    await shop.employ({ salary: '433.33' }),
    await shop.employ({ salary: 1500, branchId: shop.harbour }),
  ];
  const loans = [];
  const seen = new Set();

  async function change(loan, step, body, figure) {
    const reply = await shop.owner.post(`/loans/${loan.id}/${step}`, body);
    const amount = figure ? cents(body.amount) : 0;
    if (figure) loan[figure] += amount;
    loan.made.push({ entry: reply.entries.at(-1), figure, amount });
  }

  async function happen({ kind, pick, size, ...terms }, month) {
    const employee = staff[pick % staff.length];
    const loan = loans.at(-1 - (pick % Math.min(loans.length, 4)));
    const amount = asAmount(Math.ceil(size / 10));
    if (kind === 'absence') return shop.mark(employee, (size % 3) + 1, { month });
    if (kind === 'lend' || !loan) {
      const { id } = await shop.lend(employee, {
        ...terms,
        amount: asAmount(size),
        startMonth: month,
      });
      return loans.push({ id, paidOut: size, paidIn: 0, forgiven: 0, made: [] });
    }
    if (kind === 'skip') return change(loan, 'skip');
    if (kind === 'instalment') return change(loan, 'instalment', { monthlyDeduction: amount });
    if (kind === 'repay') return change(loan, 'repayments', { amount }, 'paidIn');
    if (kind === 'topUp') return change(loan, 'top-up', { amount }, 'paidOut');
    if (kind === 'writeOff')
      return change(loan, 'write-off', { amount, reason: 'Hardship' }, 'forgiven');

    const mistake = loan.made[size % loan.made.length];
    if (mistake) await shop.undo(loan, mistake.entry);
    if (mistake?.figure) loan[mistake.figure] -= mistake.amount;
  }

  const attempt = (event, month) =>
    happen(event, month).then(
      () => seen.add(event.kind),
      (refusal) => expect(refusal.status, refusal.message).toBe(409),
    );

  for (const [index, { events, correction }] of years.entries()) {
    const month = shiftMonth(MONTH, index);
    for (const event of events) await attempt(event, month);
    if (correction) {
      await shop.approve(month);
      await shop.reverse(month);
      await attempt(correction, month);
    }
    for (const slip of (await shop.approve(month)).slips) {
      let net = cents(slip.gross) - cents(slip.absenceDeduction);
      for (const { loanId, due, withheld, owedAfter } of slip.loans) {
        expect(cents(withheld)).toBe(Math.min(cents(due), net));
        expect(cents(owedAfter)).toBeGreaterThanOrEqual(0);
        if (withheld !== due) seen.add('shortfall');
        net -= cents(withheld);
        loans.find(({ id }) => id === loanId).paidIn += cents(withheld);
      }
      expect(cents(slip.net)).toBe(net);
      expect(net).toBeGreaterThanOrEqual(0);
    }
  }
  return { shop, loans, seen };
}

test('over years of loans, absences, skips, prepayments and reversed runs, every cent is accounted for', async () => {
  const threeYears = fc.array(aMonth, { minLength: 36, maxLength: 36 });
  const property = fc.asyncProperty(threeYears, async (years) => {
    const { shop, loans, seen } = await live(years);
    const totals = { employee_loans: 0, interest_receivable: 0, interest_income: 0, bad_debts: 0 };
    for (const { paidOut, paidIn, forgiven, ...loan } of loans) {
      const { entries, remaining, interestDue, writtenOff } = await shop.reread(loan);
      const all = (part) => entries.reduce((sum, entry) => sum + cents(entry[part]), 0);
      const principalRepaid = paidIn + forgiven - cents(writtenOff) - all('interestCleared');
      expect(principalRepaid + cents(writtenOff) + cents(remaining)).toBe(paidOut);
      expect(
        Math.min(principalRepaid, cents(remaining), cents(interestDue)),
      ).toBeGreaterThanOrEqual(0);

      totals.employee_loans += cents(remaining);
      totals.interest_receivable += cents(interestDue);
      totals.interest_income -= all('interestCharged');
      totals.bad_debts += forgiven;
    }
    const balances = await shop.balances();
    for (const [account, figure] of Object.entries(totals))
      expect(cents(balances[account]), account).toBe(figure);
    expect(seen.size, 'kinds of event met').toBe(9);
  });
  await fc.assert(property, { seed: 5, numRuns: 2, endOnFailure: true });
}, 120_000);
