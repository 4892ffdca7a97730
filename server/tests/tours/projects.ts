export async function tour({ owner }) {
  const { id: projectId } = await owner.post('/projects', { name: 'Depot', clientName: 'Port' });
  await owner.patch(`/projects/${projectId}`, { clientName: 'Port Authority' });
  const addLine = (description) =>
    owner.post(`/projects/${projectId}/boq`, { description, unit: 'm²', qty: 10, rate: 50 });
  const [line, spare] = [await addLine('Roofing'), await addLine('Spare')];
  await owner.patch(`/projects/${projectId}/boq/${line.id}`, { qty: 12 });
  await owner.get(`/projects/${projectId}/boq/${line.id}`);
  await owner.delete(`/projects/${projectId}/boq/${spare.id}`);

  const subcontract = await owner.post('/subcontracts', {
    projectId,
    partyName: 'Roofers',
    scope: 'The roof',
    value: 300,
  });
  await owner.patch(`/subcontracts/${subcontract.id}`, { value: 320 });
  const { payments } = await owner.post(`/subcontracts/${subcontract.id}/payments`, {
    amount: 10,
    method: 'cash',
  });
  await owner.post(`/subcontract-payments/${payments[0].id}/reverse`, { reason: 'Wrong amount' });
  await owner.post(`/subcontracts/${subcontract.id}/payments`, { amount: 100 });

  const at = (cumPercent) => [{ boqLineId: line.id, cumPercent }];
  await owner.delete(
    `/certificates/${(await owner.post('/certificates', { projectId, lines: at(5) })).id}`,
  );
  const { id } = await owner.post('/certificates', { projectId, lines: at(30) });
  await owner.patch(`/certificates/${id}`, { lines: at(40) });
  await owner.post(`/certificates/${id}/issue`);
  await owner.post(`/certificates/${id}/pay`);

  for (const path of ['', `/${projectId}`, `/${projectId}/boq`, `/${projectId}/costs`])
    await owner.get(`/projects${path}`);
  await owner.get('/subcontracts', { projectId });
  await owner.get(`/subcontracts/${subcontract.id}`);
  await owner.get('/certificates', { projectId });
  await owner.get(`/certificates/${id}`);
}
