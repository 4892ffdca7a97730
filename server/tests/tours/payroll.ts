export async function tour({ owner, main, hire }) {
  // Long past, so that no other tour finds its month locked.
  const month = '2020-01';
  const worker = await hire('Employee');
  const { id } = await owner.post('/employees', {
    branchId: main,
    name: 'Porter',
    salary: 1800,
    userId: worker.userId,
  });
  await owner.post('/loans', { employeeId: id, amount: 300, months: 3, startMonth: month });

  await owner.post(`/payroll/${month}/draft`);
  await owner.post(`/payroll/${month}/approve`);
  await owner.post(`/payroll/${month}/reverse`, { reason: 'Checking again' });
  await owner.post(`/payroll/${month}/approve`);
  await owner.post(`/payroll/${month}/pay`);
  await owner.get(`/payroll/${month}`);
  await owner.get('/payroll');
  await owner.get('/payslips', { month });
  await worker.get(`/payroll/${month}/slips/${id}`);
  await worker.get('/me/payslips');
}
