export async function tour({ owner, main }) {
  const { id } = await owner.post('/employees', { branchId: main, name: 'Baker', salary: 2000 });
  await owner.patch(`/employees/${id}`, { jobTitle: 'Head baker' });
  await owner.get(`/employees/${id}`);
  await owner.get('/employees', { q: 'baker', active: true });
  await owner.get('/employees/linkable-users');

  const { firstOpenMonth: month } = await owner.get(`/employees/${id}/pay`);
  await owner.post(`/employees/${id}/salaries`, { month, salary: 2100 });
  const { bonuses } = await owner.post(`/employees/${id}/bonuses`, { month, amount: 50 });
  await owner.delete(`/bonuses/${bonuses[0].id}`);

  const sheet = { branchId: main, date: `${month}-01` };
  await owner.put('/attendance', { ...sheet, entries: [{ employeeId: id, status: 'late' }] });
  await owner.get('/attendance/sheet', sheet);
  await owner.get('/attendance');
}
