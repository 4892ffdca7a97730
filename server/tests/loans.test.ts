import { describe, expect, test } from 'vitest';
import { accepted, times, useServer } from './support';
import { inboxOf, MONTH, openWorkplace, paymentsOf } from './support/workplace';

const server = useServer();

/** A shop, its baker and the baker's loan, with a short way to change that loan. */
async function withLoan(terms, details) {
  const shop = await openWorkplace(server, details);
  const baker = await shop.employ();
  const loan = await shop.lend(baker, terms);
  const change = (step, body) => shop.owner.post(`/loans/${loan.id}/${step}`, body);
  return { shop, baker, loan, change };
}

describe('a request', () => {
  const terms = { amount: 1200, months: 4 };

  test('is changed, accepted, paid out and settled, and each step reaches the right inbox', async () => {
    const shop = await openWorkplace(server);
    const [worker, hr] = [await shop.employMember(), await shop.hire('HR officer')];
    const harbourHr = await shop.hire('HR officer', [shop.harbour]);
    const path = `/loans/${(await worker.post('/me/loans', terms)).id}`;

    expect(await hr.post(`${path}/approve`, { amount: 1000 })).toMatchObject({
      status: 'offered',
      monthlyDeduction: '250.00',
      remaining: '0.00',
    });
    expect((await shop.refusal(() => hr.post(`${path}/payout`))).code).toBe('loan_status');
    expect((await shop.refusal(() => hr.post(`${path}/accept`))).status).toBe(403);
    await worker.post(`${path}/accept`);
    expect((await shop.draft()).loanDeduction).toBe('0.00');

    expect(
      accepted(await times(3, () => hr.post(`${path}/payout`, { paidFrom: 'bank' }))),
    ).toHaveLength(1);
    expect(await shop.balances()).toMatchObject({ bank: '-1000.00', employee_loans: '1000.00' });
    await shop.approve();
    expect((await hr.post(`${path}/repayments`, { amount: 750 })).status).toBe('settled');

    expect(await inboxOf(worker)).toEqual([
      'loan_offered',
      'loan_paid_out',
      'payslip_ready',
      'loan_settled',
    ]);
    expect(await inboxOf(hr)).toEqual(['loan_requested', 'loan_accepted']);
    expect(await inboxOf(harbourHr)).toEqual([]);
  });

  test('is accepted only on the terms that were read, and again after any change', async () => {
    const shop = await openWorkplace(server);
    const worker = await shop.employMember();
    const path = `/loans/${(await worker.post('/me/loans', terms)).id}`;
    const offerId = (await shop.owner.post(`${path}/approve`)).entries.at(-1).id;
    await worker.post(`${path}/accept`, { offerId });

    expect((await shop.owner.post(`${path}/approve`, { annualRate: 20 })).status).toBe('offered');
    expect((await shop.refusal(() => worker.post(`${path}/accept`, { offerId }))).code).toBe(
      'offer_changed',
    );
  });

  test('waits alone, and a declined one tells why and makes room for another', async () => {
    const shop = await openWorkplace(server);
    const worker = await shop.employMember();
    const { id } = await worker.post('/me/loans', terms);
    expect((await shop.refusal(() => worker.post('/me/loans', terms))).code).toBe(
      'request_waiting',
    );

    await shop.owner.post(`/loans/${id}/decline`, { reason: 'After the season' });
    expect((await worker.all('/notifications'))[0].body).toContain('After the season');
    expect((await worker.post('/me/loans', terms)).status).toBe('requested');
  });

  test('is never decided or changed by its own borrower, nor shown to a colleague', async () => {
    const shop = await openWorkplace(server);
    const [hr, colleague] = [await shop.employMember('HR officer'), await shop.employMember()];
    const harbourHr = await shop.hire('HR officer', [shop.harbour]);
    const running = await shop.lend(hr.employee);
    const asked = await hr.post('/me/loans', terms);

    for (const client of [hr, harbourHr]) {
      for (const [path, body] of [
        ['/loans', { employeeId: hr.employee.id, ...terms }],
        [`/loans/${asked.id}/approve`],
        [`/loans/${running.id}/skip`],
        [`/loans/${running.id}/write-off`, { reason: 'Mine' }],
        [`/loans/${running.id}/entries/${running.id}/reverse`, { reason: 'Mine' }],
      ]) {
        expect((await shop.refusal(() => client.post(path, body))).status).toBe(403);
      }
    }
    expect(await hr.all('/me/loans')).toHaveLength(2);
    expect(await colleague.all('/me/loans')).toEqual([]);
    await expect(colleague.get(`/loans/${running.id}`)).rejects.toMatchObject({ status: 403 });
  });
});

describe('the policy', () => {
  test('sets no limit by default, and names each limit that a loan breaks', async () => {
    const { shop, baker, loan } = await withLoan({ amount: 5000, monthlyDeduction: 500 });
    await shop.owner.patch(`/loan-kinds/${loan.kindId}`, {
      maxSalaryMonths: 2,
      maxMonths: 10,
      maxPayShare: 25,
    });
    const broken = async (terms) =>
      (await shop.refusal(() => shop.lend(baker, terms))).details.limits;

    expect(await broken({ amount: '1000.01' })).toEqual(['maxSalaryMonths']);
    expect(await broken({ months: 11 })).toEqual(['maxMonths']);
    expect(await broken({ monthlyDeduction: '250.01' })).toEqual(['maxPayShare']);

    await shop.owner.patch(`/loan-kinds/${loan.kindId}`, { minServiceMonths: 6, maxOpenLoans: 1 });
    await shop.owner.patch(`/employees/${baker.id}`, { hireDate: '2030-10-21' });
    expect(await broken()).toEqual(['minServiceMonths', 'maxOpenLoans']);

    await shop.owner.patch(`/loan-kinds/${loan.kindId}`, { maxOpenLoans: 2 });
    await shop.owner.patch(`/employees/${baker.id}`, { hireDate: '2030-10-20' });
    expect((await shop.lend(baker, { monthlyDeduction: 250 })).status).toBe('open');
  });

  test('is overridden only with the permission and a reason', async () => {
    const { shop, loan, change } = await withLoan();
    const hr = await shop.hire('HR officer');
    await shop.owner.patch(`/loan-kinds/${loan.kindId}`, { maxSalaryMonths: 1 });
    const topUp = { amount: 2500, overrideReason: 'Hospital bill' };

    expect((await shop.refusal(() => change('top-up', { amount: 2500 }))).code).toBe(
      'outside_policy',
    );
    expect((await shop.refusal(() => hr.post(`/loans/${loan.id}/top-up`, topUp))).status).toBe(403);
    expect((await change('top-up', topUp)).entries.at(-1).overrideReason).toBe('Hospital bill');
    // It is over the limit now, but repaying faster makes nothing worse.
    expect(
      (await hr.post(`/loans/${loan.id}/instalment`, { monthlyDeduction: 500 })).schedule,
    ).toHaveLength(7);
  });
});

describe('a running loan', () => {
  test('entered with its balance is booked against opening equity', async () => {
    const { shop, loan } = await withLoan({ paidFrom: 'opening', remaining: 300 });
    expect(paymentsOf(loan)).toEqual(['2031-04 200.00', '2031-05 100.00']);
    expect(await shop.balances()).toMatchObject({
      employee_loans: '300.00',
      opening_equity: '-300.00',
      cash: '0.00',
    });
  });

  test('is not deducted before its first month', async () => {
    const { shop } = await withLoan({ startMonth: '2031-05' });
    expect((await shop.approve()).slips[0].loans).toEqual([]);
    expect((await shop.approve('2031-05')).loanDeduction).toBe('200.00');
  });

  test('is lengthened by a skipped month, which adds no interest', async () => {
    const { shop, loan, change } = await withLoan({ months: 2, annualRate: 12 });
    expect(paymentsOf(loan)).toEqual(['2031-04 507.51', '2031-05 507.51']);
    expect(paymentsOf(await change('skip'))).toEqual(['2031-05 507.51', '2031-06 507.51']);

    expect((await shop.approve()).slips[0].loans).toMatchObject([
      { due: '0.00', owedAfter: '1000.00' },
    ]);
    expect(await shop.reread(loan)).toMatchObject({ owed: '1000.00', behind: '0.00' });
    expect((await shop.refusal(() => change('skip', { month: MONTH }))).code).toBe(
      'nothing_to_skip',
    );
  });

  test('can be paused, resumed, topped up and repaid faster, and each change undone in turn', async () => {
    const { shop, loan, change } = await withLoan({ amount: 400 });
    const paused = await change('pause', { until: '2031-06' });
    expect(paymentsOf(paused)).toEqual(['2031-07 200.00', '2031-08 200.00']);
    const resumed = await change('resume');
    expect(resumed.schedule).toEqual(loan.schedule);
    const toppedUp = await change('top-up', { amount: 100, monthlyDeduction: 300 });
    expect(paymentsOf(toppedUp)).toEqual(['2031-04 300.00', '2031-05 200.00']);

    expect((await shop.refusal(() => shop.undo(paused))).code).toBe('entry_stands');
    expect(await shop.undo(toppedUp)).toMatchObject({ amount: '400.00', schedule: loan.schedule });
    expect((await shop.refusal(() => shop.undo(toppedUp))).code).toBe('entry_stands');
    expect((await shop.undo(resumed)).schedule).toEqual(paused.schedule);
    await shop.undo(paused);
    expect((await shop.undo(loan)).status).toBe('cancelled');
    expect(await shop.balances()).toMatchObject({ cash: '0.00', employee_loans: '0.00' });
  });

  test('of 12,000 with 7,000 repaid and 5,000 written off deducts nothing more', async () => {
    const { shop, change } = await withLoan({ amount: 12000, monthlyDeduction: 1000 });
    await change('repayments', { amount: 7000 });
    const writtenOff = await change('write-off', { reason: 'Hardship' });
    expect(writtenOff).toMatchObject({
      status: 'written_off',
      writtenOff: '5000.00',
      schedule: [],
    });
    expect((await shop.approve()).loanDeduction).toBe('0.00');
    expect(await shop.balances()).toMatchObject({ bad_debts: '5000.00', employee_loans: '0.00' });

    expect(await shop.undo(writtenOff)).toMatchObject({
      status: 'open',
      remaining: '5000.00',
      writtenOff: '0.00',
    });
  });

  test('takes no more than is owed, also from two devices at once', async () => {
    const { shop, loan, change } = await withLoan();
    expect((await shop.refusal(() => change('repayments', { amount: '1000.01' }))).code).toBe(
      'above_loan_owed',
    );
    expect(accepted(await times(4, () => change('repayments', { amount: 600 })))).toHaveLength(1);
    expect((await shop.reread(loan)).remaining).toBe('400.00');
  });

  test('refuses an instalment that would never repay it, or that the currency has no coin for', async () => {
    const { shop, loan, change } = await withLoan(
      { months: 3, annualRate: 12 },
      { currency: 'JPY' },
    );
    expect(loan.schedule.map(({ payment }) => payment)).toEqual(['340', '340', '340']);
    const refusalOf = (monthlyDeduction) =>
      shop.refusal(() => change('instalment', { monthlyDeduction }));
    expect((await refusalOf(10)).code).toBe('instalment_too_small');
    expect((await refusalOf('100.5')).code).toBe('too_many_decimals');
  });

  test('earns interest as it falls due, and carries what is unpaid without compounding', async () => {
    const { shop, baker, loan } = await withLoan({ amount: 12000, months: 12, annualRate: 12 });
    await shop.owner.post(`/employees/${baker.id}/salaries`, { month: MONTH, salary: 50 });
    await shop.approve();
    await shop.approve('2031-05');

    expect(await shop.reread(loan)).toMatchObject({ remaining: '12000.00', interestDue: '140.00' });
    expect(await shop.balances()).toMatchObject({
      interest_income: '-240.00',
      interest_receivable: '140.00',
    });
  });

  test('settled early pays no flat interest for the months saved', async () => {
    const { shop, loan, change } = await withLoan({
      amount: 1200,
      months: 12,
      annualRate: 10,
      method: 'flat',
    });
    expect(loan.monthlyDeduction).toBe('110.00');
    await shop.approve();
    expect((await change('repayments', { amount: 1100 })).status).toBe('settled');
    expect((await shop.balances()).interest_income).toBe('-10.00');
  });
});

describe('a leaver', () => {
  async function leaving() {
    const made = await withLoan({ amount: 900, monthlyDeduction: 100 });
    const path = `/employees/${made.baker.id}`;
    const hr = await made.shop.hire('HR officer');
    await made.shop.owner.patch(path, { leaveDate: `${MONTH}-06` });
    return { ...made, path, hr };
  }

  test('who owes 900 with a final pay of 600 is offered 600, and 300 stays in sight', async () => {
    const { shop, path, hr, change } = await leaving();
    expect(await inboxOf(hr)).toEqual(['loan_leaver']);
    expect(await hr.get(`${path}/settlement`)).toMatchObject({
      finalPay: '600.00',
      offered: '600.00',
      left: '300.00',
      accepted: false,
    });
    expect((await hr.post(`${path}/settlement`)).accepted).toBe(true);

    expect(await shop.approve()).toMatchObject({ loanDeduction: '600.00', net: '0.00' });
    expect(await hr.all('/loans', { view: 'leavers' })).toMatchObject([
      { remaining: '300.00', nextDeduction: null },
    ]);
    expect((await shop.refusal(() => change('top-up', { amount: 1 }))).code).toBe('borrower_left');
  });

  test('who stays after all pays the usual instalment', async () => {
    const { shop, path, hr } = await leaving();
    await hr.post(`${path}/settlement`);
    await hr.patch(path, { leaveDate: null });
    expect((await shop.approve()).loanDeduction).toBe('100.00');
  });
});

test("the overview follows a borrower's branch, and expects what the schedules hold", async () => {
  const { shop, baker } = await withLoan({ amount: 500 });
  await shop.lend(await shop.employ(), { amount: 300, months: 1, startMonth: '2031-05' });
  await shop.owner.patch(`/employees/${baker.id}`, { branchId: shop.harbour });

  const { open, branches, expected } = await shop.owner.get('/loans/overview');
  expect(open).toEqual({ count: 2, amount: '800.00' });
  expect(branches).toMatchObject([
    { branchId: shop.harbour, amount: '500.00' },
    { branchId: shop.main, amount: '300.00' },
  ]);
  expect(expected.map(({ amount }) => Number(amount))).toEqual([
    200,
    500,
    100,
    ...Array(9).fill(0),
  ]);
  expect((await (await shop.hire('HR officer')).get('/loans/overview')).open.amount).toBe('300.00');
});
