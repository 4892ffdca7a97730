export async function tour(shop) {
  const { owner, main, harbour } = shop;
  const keeper = await shop.hire('Storekeeper');
  const item = await shop.addItem({ name: 'Paper bags', qty: 50 });
  await keeper.post('/stock/transfer', {
    fromBranchId: main,
    toBranchId: harbour,
    lines: [{ itemId: item.id, qty: 20 }],
  });

  const [message] = await owner.all('/notifications', { unread: true });
  await owner.get('/notifications/unread');
  await owner.get(`/notifications/${message.id}`);
  await owner.post(`/notifications/${message.id}/read`);
  await keeper.post('/notifications/read');
  await keeper.patch('/notifications/preferences', { mutedBranchIds: [main], phone: false });
  await keeper.get('/notifications/preferences');
}
