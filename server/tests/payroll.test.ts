import { describe, expect, test } from 'vitest';
import { accepted, times, useServer } from './support';
import { inboxOf, MONTH, openWorkplace } from './support/workplace';

const server = useServer();
const RUN = `/payroll/${MONTH}`;

describe('a payslip', () => {
  test('of 3,000 with 3 absences and an instalment of 200 nets 2,500, and the books follow', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ();
    const loan = await shop.lend(baker);
    await shop.mark(baker, 3);

    const { slips } = await shop.draft();
    expect(slips).toMatchObject([
      {
        gross: '3000.00',
        absenceDeduction: '300.00',
        loanDeduction: '200.00',
        net: '2500.00',
        loans: [{ loanId: loan.id, withheld: '200.00', owedAfter: '800.00' }],
      },
    ]);
    expect((await shop.reread(loan)).remaining).toBe('1000.00');

    await shop.owner.post(`${RUN}/approve`);
    expect((await shop.reread(loan)).remaining).toBe('800.00');
    expect(await shop.balances()).toMatchObject({
      wages: '2700.00',
      employee_loans: '800.00',
      wages_payable: '-2500.00',
    });

    expect((await shop.owner.post(`${RUN}/pay`, { paidFrom: 'bank' })).status).toBe('paid');
    expect(await shop.balances()).toMatchObject({
      wages_payable: '0.00',
      bank: '-2500.00',
      cash: '-1000.00',
    });
  });

  test('prorates pay and working days alike for joiners and leavers', async () => {
    const shop = await openWorkplace(server);
    await shop.mark(await shop.employ({ name: 'Joiner', hireDate: `${MONTH}-16` }), 3, {
      from: 16,
    });
    const leaver = await shop.employ({ name: 'Leaver' });
    await shop.mark(leaver, 2, { from: 10 });
    await shop.owner.patch(`/employees/${leaver.id}`, { leaveDate: `${MONTH}-10` });
    await shop.employ({ name: 'Gone', leaveDate: '2031-03-31' });
    await shop.employ({ name: 'Not yet', hireDate: '2031-05-01' });
    await shop.employ({ name: 'Switched off', active: false });

    expect((await shop.draft()).slips).toMatchObject([
      { name: 'Joiner', gross: '1500.00', net: '1200.00' },
      { name: 'Leaver', gross: '1000.00', absentDays: 1, net: '900.00' },
    ]);
  });

  test('deducts only for "absent", and never more than the gross', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ();
    await shop.mark(baker, 1, { from: 1, status: 'late' });
    await shop.mark(baker, 1, { from: 2, status: 'leave' });
    expect((await shop.draft()).net).toBe('3000.00');

    await shop.mark(baker, 3, { from: 3 });
    expect(await shop.draft(MONTH, { workingDays: 2 })).toMatchObject({
      absenceDeduction: '3000.00',
      net: '0.00',
    });
    await shop.mark(baker, 2, { from: 3, status: null });
    expect(await shop.draft()).toMatchObject({ workingDays: 2, net: '1500.00' });
  });

  test("takes the business's working days, up to the month's length", async () => {
    const shop = await openWorkplace(server);
    expect((await shop.draft('2031-02')).workingDays).toBe(28);
    await shop.owner.patch('/business', { workingDays: 26 });
    expect((await shop.draft('2031-02')).workingDays).toBe(26);
  });

  test('withholds 100 of an instalment of 200 after 29 absences, and the loan lengthens', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ();
    const loan = await shop.lend(baker);
    await shop.mark(baker, 29);

    expect(await shop.approve()).toMatchObject({ loanDeduction: '100.00', net: '0.00' });
    expect(loan.lastMonth).toBe('2031-08');
    expect(await shop.owner.all('/loans', { view: 'behind' })).toMatchObject([
      { remaining: '900.00', behind: '100.00', lastMonth: '2031-09' },
    ]);
    expect((await shop.owner.post(`/loans/${loan.id}/repayments`, { amount: 150 })).behind).toBe(
      '0.00',
    );
  });

  test('meets the oldest loan first', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ({ salary: 300 });
    const [second, third] = [await shop.lend(baker), await shop.lend(baker)];
    const first = await shop.lend(baker, {
      paidFrom: 'opening',
      remaining: 150,
      paidOutOn: '2030-06-01',
    });

    expect((await shop.approve()).slips[0].loans).toMatchObject([
      { loanId: first.id, withheld: '150.00' },
      { loanId: second.id, withheld: '150.00' },
      { loanId: third.id, withheld: '0.00' },
    ]);
  });

  test('holds a raise from its month on, and a bonus in its month alone', async () => {
    const shop = await openWorkplace(server);
    const { id } = await shop.employ();
    await shop.owner.patch(`/employees/${id}`, { salary: 3300, salaryFrom: '2031-05' });
    await shop.owner.post(`/employees/${id}/bonuses`, { month: '2031-05', amount: 500 });

    const gross = async (month) => (await shop.approve(month)).gross;
    expect([await gross(MONTH), await gross('2031-05'), await gross('2031-06')]).toEqual([
      '3000.00',
      '3800.00',
      '3300.00',
    ]);
  });

  test('is shown to its employee once approved, and to no colleague', async () => {
    const shop = await openWorkplace(server);
    const [worker, colleague] = [await shop.employMember(), await shop.employMember()];
    const slip = `${RUN}/slips/${worker.employee.id}`;
    await shop.draft();
    expect(await worker.all('/me/payslips')).toEqual([]);
    await expect(worker.get(slip)).rejects.toMatchObject({ status: 404 });

    await shop.approve();
    expect(await worker.all('/me/payslips')).toEqual([await worker.get(slip)]);
    await expect(colleague.get(slip)).rejects.toMatchObject({ status: 403 });

    await shop.reverse();
    expect(await worker.all('/me/payslips')).toEqual([]);
    expect(await inboxOf(worker)).toEqual(['payslip_ready', 'payslip_withdrawn']);
  });
});

describe('a run', () => {
  test('approved from several devices at once deducts once', async () => {
    const shop = await openWorkplace(server);
    const loan = await shop.lend(await shop.employ());
    await times(3, () => shop.draft());

    expect(accepted(await times(8, () => shop.owner.post(`${RUN}/approve`)))).toHaveLength(1);
    expect(accepted(await times(4, () => shop.owner.post(`${RUN}/pay`)))).toHaveLength(1);
    expect((await shop.reread(loan)).remaining).toBe('800.00');
    expect(await shop.balances()).toMatchObject({ wages: '3000.00', cash: '-3800.00' });
  });

  test('is not approved if a figure has changed since the draft that was read', async () => {
    const shop = await openWorkplace(server);
    const loan = await shop.lend(await shop.employ());
    const { version } = await shop.draft();
    await shop.owner.post(`/loans/${loan.id}/write-off`, { reason: 'Hardship' });
    expect(await shop.refusal(() => shop.owner.post(`${RUN}/approve`))).toMatchObject({
      code: 'draft_changed',
      details: { draft: { slips: [{ net: '3000.00' }] } },
    });

    await shop.draft();
    expect((await shop.refusal(() => shop.owner.post(`${RUN}/approve`, { version }))).code).toBe(
      'draft_changed',
    );
    expect((await shop.owner.post(`${RUN}/approve`)).net).toBe('3000.00');
  });

  test('is listed with the slips of the caller’s branches, unless asked to be brief', async () => {
    const shop = await openWorkplace(server);
    const officer = await shop.hire('HR officer');
    const baker = await shop.employ();
    await shop.employ({ branchId: shop.harbour });
    await shop.draft();
    expect((await officer.all('/payroll'))[0].slips).toMatchObject([
      { employeeId: baker.id, net: '3000.00' },
    ]);
    expect((await officer.all('/payroll', { brief: true }))[0]).not.toHaveProperty('slips');
  });

  test('keeps the amount of pay out of the inbox', async () => {
    const shop = await openWorkplace(server);
    const worker = await shop.employMember();
    await shop.approve();
    expect((await worker.all('/notifications'))[0].values).toEqual({ month: MONTH });
  });

  test('when reversed, as a repayment is, restores a loan in its borrower’s present branch', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ();
    const loan = await shop.lend(baker);
    const repaid = await shop.owner.post(`/loans/${loan.id}/repayments`, { amount: 50 });
    await shop.approve();
    await shop.owner.patch(`/employees/${baker.id}`, { branchId: shop.harbour });
    await shop.reverse();
    await shop.undo(repaid);

    const lentIn = async (branchId) =>
      (await shop.owner.all('/accounts', { branchId })).find(
        ({ purpose }) => purpose === 'employee_loans',
      ).balance;
    expect([await lentIn(shop.main), await lentIn(shop.harbour)]).toEqual(['0.00', '1000.00']);
  });

  test('once approved, locks attendance, salaries and bonuses', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ();
    const path = `/employees/${baker.id}`;
    const { bonuses } = await shop.owner.post(`${path}/bonuses`, { month: MONTH, amount: 1 });
    await shop.approve();

    for (const change of [
      () => shop.mark(baker, 1),
      () => shop.draft(),
      () => shop.owner.post(`${path}/salaries`, { month: '2031-03', salary: 1 }),
      () => shop.owner.post(`${path}/bonuses`, { month: MONTH, amount: 1 }),
      () => shop.owner.delete(`/bonuses/${bonuses[0].id}`),
    ]) {
      expect((await shop.refusal(change)).code).toBe('payroll_approved');
    }
    await shop.owner.patch(path, { salary: 3100 });
    expect((await shop.owner.get(`${path}/pay`)).salaries[0]).toMatchObject({
      month: '2031-05',
      salary: '3100.00',
    });
  });

  test("is booked by branch, on the month's last day or today if that is earlier", async () => {
    const shop = await openWorkplace(server);
    await shop.employ();
    await shop.employ({ branchId: shop.harbour, salary: 1000 });
    expect([(await shop.approve('2031-03')).date, (await shop.approve()).date]).toEqual([
      '2031-03-31',
      `${MONTH}-20`,
    ]);

    const lastOfMarch = { from: '2031-03-31', to: '2031-03-31', branchId: shop.harbour };
    expect((await shop.owner.get('/reports/profit-loss', lastOfMarch)).expenses).toBe('1000.00');
    await shop.reverse();
    await shop.reverse('2031-03');
    expect((await shop.owner.get('/reports/profit-loss', lastOfMarch)).expenses).toBe('0.00');
  });

  test('that took the last 200 leaves the loan open at 200 when reversed, and takes it once again', async () => {
    const shop = await openWorkplace(server);
    const baker = await shop.employ();
    const loan = await shop.lend(baker, { amount: 200 });
    await shop.approve();
    expect((await shop.reread(loan)).status).toBe('settled');

    await shop.reverse();
    expect(await shop.reread(loan)).toMatchObject({ status: 'open', remaining: '200.00' });
    await shop.mark(baker, 1);
    expect((await shop.approve()).net).toBe('2700.00');
    expect(await shop.balances()).toMatchObject({ employee_loans: '0.00', wages: '2900.00' });
    expect((await shop.approve('2031-05')).loanDeduction).toBe('0.00');
  });

  test('is reversed only while it is the latest, unpaid, and no later loan entry stands', async () => {
    const shop = await openWorkplace(server);
    const loan = await shop.lend(await shop.employ());
    await shop.approve('2031-03');
    await shop.approve();
    expect((await shop.refusal(() => shop.reverse('2031-03'))).code).toBe('payroll_not_latest');

    const repaid = await shop.owner.post(`/loans/${loan.id}/repayments`, { amount: 50 });
    expect((await shop.refusal(() => shop.reverse())).code).toBe('later_loan_entry');
    await shop.undo(repaid);
    await shop.reverse();
    expect((await shop.reread(loan)).remaining).toBe('1000.00');

    expect((await shop.refusal(() => shop.owner.post(`${RUN}/pay`))).code).toBe(
      'payroll_not_approved',
    );
    await shop.owner.post('/payroll/2031-03/pay');
    expect((await shop.refusal(() => shop.reverse('2031-03'))).code).toBe('payroll_paid');
  });

  test("shows a branch's HR their own payslips, and is not theirs to approve for other branches", async () => {
    const shop = await openWorkplace(server);
    const hr = await shop.hire('HR officer');
    await shop.employ();
    await hr.post(`${RUN}/draft`);
    await shop.employ({ branchId: shop.harbour });
    expect((await shop.refusal(() => hr.post(`${RUN}/draft`))).status).toBe(403);

    await shop.draft();
    expect((await shop.refusal(() => hr.post(`${RUN}/approve`))).status).toBe(403);
    expect(await hr.get(RUN)).toMatchObject({ net: '3000.00', slips: [{ branchId: shop.main }] });
    expect(await hr.all('/payroll')).toMatchObject([{ net: '3000.00', headcount: 1 }]);
  });
});

describe('an employee', () => {
  test('has a salary that only some may see or change', async () => {
    const shop = await openWorkplace(server);
    const clerk = await shop.hire(['hr.staff', 'loans.manage']);
    const path = `/employees/${(await shop.employ({ leaveDate: `${MONTH}-30` })).id}`;
    expect(await clerk.get(path)).not.toHaveProperty('salary');
    expect((await clerk.get(`${path}/borrowing`)).salary).toBeNull();
    await expect(clerk.get(`${path}/settlement`)).rejects.toMatchObject({ status: 403 });
    expect((await shop.refusal(() => clerk.patch(path, { salary: 3000 }))).status).toBe(403);
  });

  test('other than the Owner changes neither their own pay nor their own link', async () => {
    const shop = await openWorkplace(server);
    const hr = await shop.employMember('HR officer', { hireDate: `${MONTH}-15` });
    const [own, other] = [`/employees/${hr.employee.id}`, await shop.employ()];

    for (const change of [
      () => hr.patch(own, { salary: 9000 }),
      () => hr.patch(own, { hireDate: null }),
      () => hr.patch(own, { userId: null }),
      () => hr.patch(`/employees/${other.id}`, { userId: hr.userId }),
      () => hr.post(`${own}/bonuses`, { month: MONTH, amount: 1 }),
    ]) {
      expect((await shop.refusal(change)).code).toBe('own_pay');
    }
    const linked = await shop.owner.patch(`/employees/${other.id}`, { userId: shop.owner.userId });
    expect((await shop.owner.patch(`/employees/${linked.id}`, { salary: 9000 })).salary).toBe(
      '9000.00',
    );
  });

  test('has one user, no circle of managers, and dates and amounts that make sense', async () => {
    const shop = await openWorkplace(server);
    const { employee: manager, userId } = await shop.employMember();
    const baker = await shop.employ({ managerId: manager.id, hireDate: `${MONTH}-10` });

    expect(await shop.refusalCode(() => shop.employ({ userId }))).toBe('user_linked');
    expect(await shop.refusalCode(() => shop.employ({ salary: '10.005' }))).toBe(
      'too_many_decimals',
    );
    expect(
      await shop.refusalCode(() =>
        shop.owner.patch(`/employees/${manager.id}`, { managerId: baker.id }),
      ),
    ).toBe('own_manager');
    expect(
      await shop.refusalCode(() =>
        shop.owner.patch(`/employees/${baker.id}`, { leaveDate: `${MONTH}-09` }),
      ),
    ).toBe('leaves_before_hire');
    expect(await shop.refusalCode(() => shop.mark(baker, 1))).toBe('not_employed');
  });
});
