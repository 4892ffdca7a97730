export async function tour({ server, owner, main, hire }) {
  const [worker, colleague] = [await hire('Cashier'), await hire('Cashier')];
  const employ = (name, { userId }) =>
    owner.post('/employees', { branchId: main, name, salary: 2000, userId });
  const [{ id: employeeId }, other] = [
    await employ('Reviewed', worker),
    await employ('Excused', colleague),
  ];
  const period = server.clock.now().toISOString().slice(0, 4);
  const dueDate = '2999-01-01';

  const criteria = [{ name: 'Service', weight: 100, measures: ['netSales'] }];
  const { id: templateId } = await owner.post('/review-templates', { name: 'Front', criteria });
  await owner.patch(`/review-templates/${templateId}`, { jobTitle: 'Cashier' });
  await owner.get(`/review-templates/${templateId}`);
  await owner.get('/review-templates');

  const opened = await owner.post('/review-cycles', {
    period,
    branchIds: [main],
    templateId,
    dueDate,
  });
  const cycle = `/review-cycles/${opened.id}`;
  const pathFor = async (id) =>
    `/reviews/${(await owner.all('/reviews', { employeeId: id }))[0].id}`;
  const review = await pathFor(employeeId);
  await owner.patch(cycle, { repeats: false });
  await owner.post(`${cycle}/remind`);
  await owner.post(`${await pathFor(other.id)}/skip`, { reason: 'On leave' });
  await owner.post(`${review}/reassign`, { reviewerId: owner.userId });

  await worker.patch(`${review}/self`, { ratings: [5], note: 'A good year' });
  await worker.post(`${review}/self/submit`);
  await owner.get(`${review}/colleagues`);
  const asked = await owner.post(`${review}/feedback`, { userId: colleague.userId });
  await colleague.get('/me/feedback');
  await colleague.get(`/review-feedback/${asked.id}`);
  await colleague.post(`/review-feedback/${asked.id}/answer`, { answer: 'Always helps' });

  await owner.get(`${review}/facts`);
  await owner.patch(review, { ratings: [4], note: 'Steady', privateNote: 'Could lead' });
  await owner.post(`${review}/submit`);
  await owner.post(`${review}/adjust`, { weightedScore: 4.2, reason: 'A strict reviewer' });
  await owner.get(`${cycle}/spread`);
  await owner.post(`${review}/share`);
  await owner.post(`${review}/reopen`, { reason: 'Shared too soon' });
  await owner.post(`${review}/submit`);
  await owner.post(`${cycle}/share`);
  await worker.post(`${review}/acknowledge`, { reply: 'Thank you' });
  await owner.post(`${cycle}/close`);
  await owner.post('/reviews', { employeeId, period: `${period}-Q4`, score: 3, note: 'Quick' });

  const propose = (kind) => owner.post(`${review}/awards`, { kind, month: '2998-01', amount: 50 });
  await owner.post(`/review-awards/${(await propose('raise')).id}/approve`);
  await owner.post(`/review-awards/${(await propose('bonus')).id}/decline`, { reason: 'Not both' });

  const aim = { title: 'Sell more', measure: 'netSales', target: 500, dueDate };
  const plan = await owner.post(`${review}/plan`, {
    summary: 'Offer add-ons',
    goals: [aim],
    checkInDates: [dueDate],
  });
  await owner.post(`/improvement-plans/${plan.id}/check-ins`, { date: dueDate, note: 'Better' });
  await owner.post(`/improvement-plans/${plan.id}/close`, { result: 'met' });
  await owner.get(`/improvement-plans/${plan.id}`);

  const goal = await owner.post('/goals', { ...aim, employeeId });
  await owner.patch(`/goals/${goal.id}`, { target: 600 });
  await owner.get(`/goals/${goal.id}`);
  await owner.get('/goals', { employeeId });
  const note = (kind) => owner.post('/staff-notes', { employeeId, kind, text: 'Stayed late' });
  await note('praise');
  await owner.delete(`/staff-notes/${(await note('concern')).id}`);
  await owner.get('/staff-notes', { employeeId });

  for (const view of ['metrics', 'performance'])
    await owner.get(`/employees/${employeeId}/${view}`);
  for (const path of [
    review,
    cycle,
    '/reviews',
    '/review-cycles',
    '/review-awards',
    '/review-team',
  ]) {
    await owner.get(path);
  }
  for (const own of ['reviews', 'goals', 'performance']) await worker.get(`/me/${own}`);
}
