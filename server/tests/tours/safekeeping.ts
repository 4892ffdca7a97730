export async function tour({ owner, hire }) {
  await owner.get('/backups/status');
  await owner.post('/business/deletion');
  await owner.delete('/business/deletion');

  const [latest] = await owner.all('/activity');
  await owner.get(`/activity/${latest.id}`);

  const cashier = await hire('Cashier');
  const phone = (await owner.all('/devices')).find(({ userId }) => userId === cashier.userId);
  await owner.get(`/devices/${phone.id}`);
  await owner.delete(`/devices/${phone.id}`);

  await (await hire('Cashier')).delete('/me');
}
