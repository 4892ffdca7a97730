export async function tour({ server, owner, main, hire, addItem, sell }) {
  const item = await addItem({ qty: 2 });
  const customer = await owner.post('/customers', { name: 'Quay Café', phone: '555 0100' });
  await owner.patch(`/customers/${customer.id}`, { phone: '555 0101' });

  const sale = await sell(item, 1, {
    payment: 'credit',
    customerId: customer.id,
    dueDate: '2999-01-01',
    cashAmount: 2,
    line: { price: 9, discount: 1 },
  });
  await owner.get(`/sales/${sale.id}`);
  await owner.get('/sales', { q: sale.reference });
  await owner.get(`/customers/${customer.id}`);
  await owner.get('/customers', { owing: true });
  await owner.get('/catalogue/customers');
  await owner.get('/dashboard', { branchId: main });
  await owner.get('/accounts');

  await sell(item, 3, { by: await hire('Cashier'), queuedAt: server.clock.now().toISOString() });
  const [exception] = await owner.all('/exceptions');
  await owner.post(`/exceptions/${exception.id}/seen`);
}
