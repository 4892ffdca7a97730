export async function tour({ owner, main, addItem }) {
  const [flour, bread] = [await addItem({ qty: 20, isRaw: true }), await addItem()];
  await owner.put(`/items/${bread.id}/bom`, { lines: [{ rawItemId: flour.id, qtyPer: '0.5' }] });
  await owner.get(`/items/${bread.id}/bom`);
  await owner.get('/boms');

  const draft = () =>
    owner.post('/workorders', { branchId: main, finishedItemId: bread.id, qty: 10, labourCost: 5 });
  await owner.post(`/workorders/${(await draft()).id}/cancel`);
  const { id } = await draft();
  await owner.post(`/workorders/${id}/release`);
  await owner.patch(`/workorders/${id}`, { overheadCost: 2 });
  await owner.post(`/workorders/${id}/complete`);
  await owner.get(`/workorders/${id}`);
  await owner.get('/workorders');
}
