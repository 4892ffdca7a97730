import { lastDayOf, shiftMonth } from '@erp/core/calendar';

export async function tour({ owner, main, hire }) {
  const worker = await hire('Employee');
  const employee = await owner.post('/employees', {
    branchId: main,
    name: 'Driver',
    salary: 3000,
    userId: worker.userId,
  });
  const { firstOpenMonth: month } = await owner.get(`/employees/${employee.id}/borrowing`);
  await worker.get('/me/borrowing');

  const kind = await owner.post('/loan-kinds', { name: 'Car loan', annualRate: 6 });
  await owner.patch(`/loan-kinds/${kind.id}`, { maxMonths: 36 });
  await owner.get(`/loan-kinds/${kind.id}`);
  await owner.get('/loan-kinds');

  const terms = { amount: 1200, months: 6 };
  await worker.post('/loans/preview', terms);
  const ask = async () => `/loans/${(await worker.post('/me/loans', terms)).id}`;
  await worker.post(`${await ask()}/cancel`);
  await owner.post(`${await ask()}/decline`, { reason: 'Not this month' });
  const loan = await ask();
  await owner.post(`${loan}/approve`, { annualRate: 6 });
  await worker.post(`${loan}/accept`);
  await owner.post(`${loan}/payout`, { paidFrom: 'bank' });

  await owner.post(`${loan}/skip`);
  await owner.post(`${loan}/pause`, { until: shiftMonth(month, 2) });
  await owner.post(`${loan}/resume`);
  await owner.post(`${loan}/instalment`, { monthlyDeduction: 250 });
  await owner.post(`${loan}/top-up`, { amount: 300 });
  await owner.post(`${loan}/repayments`, { amount: 100 });
  const { entries } = await owner.post(`${loan}/write-off`, { amount: 50, reason: 'Goodwill' });
  await owner.post(`${loan}/entries/${entries.at(-1).id}/reverse`, { reason: 'Wrong loan' });
  await owner.post('/loans', { employeeId: employee.id, amount: 4000, monthlyDeduction: 200 });

  await owner.patch(`/employees/${employee.id}`, { leaveDate: lastDayOf(month) });
  await owner.get(`/employees/${employee.id}/settlement`);
  await owner.post(`/employees/${employee.id}/settlement`);
  await worker.get(loan);
  await worker.get('/me/loans');
  await owner.get('/loans', { view: 'leavers' });
  await owner.get('/loans/overview');
}
