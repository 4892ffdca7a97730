export async function tour(shop) {
  const { owner, main, harbour } = shop;
  const keeper = await shop.hire('Storekeeper');
  const terms = { reorderLevel: 10, targetLevel: 30, supplier: 'Hill Farm', packSize: 6 };

  async function lowItem(name) {
    const item = await shop.addItem({ name, category: 'Dairy', qty: 12, ...terms });
    await shop.receive(item, 60, { branchId: harbour });
    await shop.sell(item, 4);
    const [alert] = await owner.all('/alerts', { itemId: item.id, active: true });
    return { item, alert: `/alerts/${alert.id}`, place: { itemId: item.id, branchId: main } };
  }
  const offer = { fromBranchId: harbour, qty: 5 };

  const milk = await lowItem('Whole milk');
  await owner.get('/alerts');
  await owner.get('/alerts/at-risk');
  await owner.get('/alerts/history');
  await owner.get(milk.alert);
  await owner.get(`/items/${milk.item.id}/standing`, { branchId: main });
  await keeper.post(`${milk.alert}/acknowledge`);
  await keeper.post(`${milk.alert}/snooze`, { until: '2999-01-01' });
  await owner.post(`${milk.alert}/transfer`, offer);

  const butter = await lowItem('Butter');
  for (const answer of ['withdraw', 'decline', 'accept']) {
    const request = await keeper.post(`${butter.alert}/request`, offer);
    await owner.get('/stock/requests');
    await owner.get(`/stock/requests/${request.id}`);
    await owner.post(`/stock/requests/${request.id}/${answer}`);
  }

  const cheese = await lowItem('Cheddar');
  await owner.get('/stock/outlook');
  await owner.get('/stock/outlook', { branchId: main, only: 'soon' });
  await owner.put('/stock/policy', { ...cheese.place, reorderLevel: 15 });
  await owner.put('/stock/policies', { inCategory: 'Dairy', branchId: main, targetLevel: 36 });
  await owner.put('/stock/suggestions', cheese.place);

  await owner.get('/items/suppliers');
  const order = await owner.post('/orders/lines', { ...cheese.place, qty: 24 });
  const lines = [{ itemId: cheese.item.id, qty: 30 }];
  await owner.patch(`/orders/${order.id}`, { lines });
  await owner.put('/orders/drafts', { branchId: main });
  await owner.post(`/orders/${order.id}/place`);
  await owner.post(`/orders/${order.id}/receive`, { lines: [{ ...lines[0], qty: 6 }] });
  await owner.get(`/orders/${order.id}`);
  await owner.get('/orders');
  const spare = await owner.post('/orders', { branchId: main, supplier: 'Vale Dairy', lines });
  await owner.post(`/orders/${spare.id}/close`);
}
