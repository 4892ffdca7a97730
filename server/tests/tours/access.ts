import { Client } from '../support/client';

export async function tour({ server, business, owner, main, hire }) {
  await owner.get('/health');
  await owner.get('/events');
  await owner.patch('/me', { name: 'The owner' });
  await owner.post('/auth/switch', { businessId: business.id });
  await owner.patch('/business', { reminderLeadDays: 3, receiptFooter: 'Thank you' });
  await owner.get('/business');

  const kiosk = await owner.post('/branches', { name: 'Kiosk' });
  await owner.patch(`/branches/${kiosk.id}`, { name: 'Old kiosk', archived: true });
  await owner.get(`/branches/${kiosk.id}`);
  await owner.get('/branches');

  const role = await owner.post('/roles', { name: 'Trainee', permissions: ['pos.sell'] });
  await owner.patch(`/roles/${role.id}`, { permissions: ['pos.sell', 'stock.view'] });
  await owner.get(`/roles/${role.id}`);

  const trainee = await hire('Cashier');
  await owner.patch(`/members/${trainee.memberId}`, { roleId: role.id, branchIds: [main] });
  await owner.get(`/members/${trainee.memberId}`);
  await owner.get('/members');
  trainee.tokens = await new Client(server).post('/auth/refresh', {
    refreshToken: trainee.tokens.refreshToken,
  });
  await trainee.delete('/me/membership');
  await trainee.post('/auth/sign-out');
}
