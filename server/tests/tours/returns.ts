export async function tour({ owner, main, addItem, sell }) {
  const item = await addItem({ qty: 10, taxRate: 10 });
  const { id: shiftId } = await owner.post('/shifts', { branchId: main, openingFloat: 50 });
  const sale = await sell(item, 3, { shiftId });

  await owner.get('/returns/sale', { reference: sale.reference });
  const taken = await owner.post('/returns', {
    saleId: sale.id,
    branchId: main,
    shiftId,
    lines: [{ itemId: item.id, qty: 1 }],
  });
  await owner.get(`/returns/${taken.id}`);
  await owner.get('/returns', { saleId: sale.id });
  await owner.post(`/returns/${taken.id}/reverse`, { reason: 'Wrong sale', shiftId });
  await owner.post(`/sales/${sale.id}/void`, { reason: 'Rung up twice', shiftId });

  await owner.post(`/shifts/${shiftId}/cash`, { reason: 'expense', amount: 4, note: 'Milk' });
  await owner.post(`/shifts/${shiftId}/close`, { counted: 45 });
  await owner.get(`/shifts/${shiftId}`);
  await owner.get('/shifts');
  await owner.get('/reports/day-summary', { branchId: main });
}
