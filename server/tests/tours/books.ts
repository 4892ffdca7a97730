async function tourAccounts({ owner, main }, date) {
  const accounts = await owner.all('/accounts');
  const [bank, general] = ['bank', 'general_expenses'].map((wanted) =>
    accounts.find(({ purpose }) => purpose === wanted),
  );
  const expense = { type: 'expense', parentId: general.parentId };
  const rent = await owner.post('/accounts', { ...expense, code: '5150', name: 'Premises' });
  await owner.patch(`/accounts/${rent.id}`, { name: 'Rent' });
  const spare = await owner.post('/accounts', { ...expense, code: '5151', name: 'Spare' });
  await owner.delete(`/accounts/${spare.id}`);

  const center = await owner.post('/cost-centers', { name: 'Shop' });
  await owner.patch(`/cost-centers/${center.id}`, { name: 'Shop floor' });

  const lines = [
    { accountId: rent.id, debit: 40, costCenterId: center.id },
    { accountId: bank.id, credit: 40 },
  ];
  const draft = () => owner.post('/journals', { date, memo: 'Rent', branchId: main, lines });
  const [kept, mistaken, dropped] = [await draft(), await draft(), await draft()];
  await owner.patch(`/journals/${kept.id}`, { memo: 'Rent of the shop' });
  await owner.delete(`/journals/${dropped.id}`);
  for (const { id } of [kept, mistaken]) await owner.post(`/journals/${id}/post`);
  await owner.post(`/journals/${mistaken.id}/reverse`, { reason: 'Entered twice' });

  await owner.get('/journals');
  await owner.get(`/journals/${kept.id}`);
  await owner.get('/cost-centers');
  for (const path of [`/accounts/${rent.id}`, `/cost-centers/${center.id}`]) {
    await owner.get(path);
    await owner.get(`${path}/entries`);
  }
}

async function tourDebts({ owner, main, sell }, item) {
  const customer = await owner.post('/customers', { name: 'Hillside School' });
  const onCredit = { payment: 'credit', customerId: customer.id, dueDate: '2999-01-01' };
  const sale = await sell(item, 9, onCredit);
  const payment = await owner.post(`/sales/${sale.id}/payments`, { amount: 10, branchId: main });
  await owner.post(`/customers/${customer.id}/payments`, { amount: 20, method: 'bank' });
  await owner.post(`/sales/${sale.id}/write-off`, { amount: 5, reason: 'Goodwill' });
  await owner.post(`/debt-payments/${payment.id}/reverse`, { reason: 'Wrong customer' });
  await owner.get('/debt-payments');
  await owner.get(`/sales/${sale.id}/payments`);
  await owner.get(`/debt-payments/${payment.id}`);
  await owner.get(`/customers/${customer.id}/statement`);
  return sale;
}

async function tourCounts({ owner, main }, item) {
  const [{ qty }] = await owner.all('/stock/count-sheet', { branchId: main, q: item.sku });
  const count = await owner.post('/reconciliations', {
    branchId: main,
    lines: [{ itemId: item.id, systemQty: qty, countedQty: 10, reason: 'damage' }],
  });
  await owner.get('/reconciliations');
  await owner.get(`/reconciliations/${count.id}`);
}

export async function tour(shop) {
  const item = await shop.addItem({ qty: 20 });
  const { date } = await tourDebts(shop, item);
  await tourCounts(shop, item);
  await tourAccounts(shop, date);

  const period = { from: date, to: date, branchId: shop.main };
  for (const report of ['profit-loss', 'tax']) await shop.owner.get(`/reports/${report}`, period);
  for (const report of ['trial-balance', 'stock-valuation', 'stock-valuation/items']) {
    await shop.owner.get(`/reports/${report}`, { branchId: shop.main });
  }
}
