export async function tour({ owner, main, harbour }) {
  const item = await owner.post('/items', {
    name: 'Green tea',
    sku: 'TEA-G',
    barcode: '7001',
    category: 'Drinks',
    price: '4.5',
    cost: 2,
    taxRate: 5,
  });
  await owner.patch(`/items/${item.id}`, { price: 5 });
  await owner.get(`/items/${item.id}`);
  await owner.get('/items', { q: 'tea' });
  await owner.get('/items', { lowStock: true, branchId: main });
  await owner.get('/items/categories');
  const mistake = await owner.post('/items/quick', { name: 'Mistake', price: 1, barcode: '7002' });
  await owner.delete(`/items/${mistake.id}`);

  const lines = [{ itemId: item.id, qty: 10, cost: '2.1' }];
  const receipt = await owner.post('/stock/receive', {
    branchId: main,
    lines,
    paidFrom: 'bank',
    tax: 1,
  });
  await owner.post(`/stock/receipts/${receipt.id}/reverse`, {
    reason: 'Sent back',
    lines: [{ lineId: receipt.lines[0].id, qty: 1 }],
  });
  await owner.get(`/stock/receipts/${receipt.id}`);
  await owner.get('/stock/receipts');

  const transfer = await owner.post('/stock/transfer', {
    fromBranchId: main,
    toBranchId: harbour,
    lines: [{ itemId: item.id, qty: 2 }],
  });
  await owner.get(`/stock/transfers/${transfer.id}`);
  await owner.get('/stock/transfers');
  await owner.get('/stock', { itemId: item.id });
  await owner.get('/stock/moves', { itemId: item.id });
  await owner.get('/catalogue/items', { since: '2020-01-01T00:00:00Z' });
  await owner.get('/catalogue/levels');
}
