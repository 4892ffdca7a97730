import { describe, expect, test } from 'vitest';
import { Client, openShop, someEmail, startServer, useServer } from './support';

const server = useServer();

describe('signed-in devices', () => {
  test('a device signed out from afar loses its calls, its stream and its refresh token', async () => {
    const { owner } = await openShop(server);
    const lost = await server.signIn(owner.email);
    const events = await lost.listen();
    const devices = await owner.all('/devices');
    expect(devices.map(({ current }) => current)).toEqual([false, true]);

    await owner.delete(`/devices/${devices[0].id}`);
    await expect(lost.get('/me')).rejects.toMatchObject({
      status: 401,
      call: 'POST /auth/refresh',
    });
    await expect.poll(() => events).toContainEqual({ topic: 'ended' });
    expect(await owner.all('/devices')).toEqual([devices[1]]);
  });

  test("an Owner reaches the staff's devices in that business, and others only their own", async () => {
    const shop = await openShop(server);
    const manager = await shop.hire(['admin']);
    const elsewhere = await server.signIn(manager.email);
    await elsewhere.post('/business', { name: 'Stall', currency: 'USD', branchName: 'Main' });

    const seen = await shop.owner.all('/devices');
    expect(seen.map(({ userId }) => userId)).toEqual([manager.userId, shop.owner.userId]);
    expect((await manager.all('/devices')).map(({ userId }) => userId)).toEqual([
      manager.userId,
      manager.userId,
    ]);
    await expect(manager.delete(`/devices/${seen[1].id}`)).rejects.toMatchObject({ status: 404 });
    expect(await shop.owner.all('/devices')).toEqual(seen);
  });
});

describe('the activity log', () => {
  async function busyShop() {
    const shop = await openShop(server);
    const { owner, main } = shop;
    const tea = await shop.addItem({ name: 'Tea', qty: 5 });
    const sale = await shop.sell(tea);
    const employee = await owner.post('/employees', {
      branchId: main,
      name: 'Porter',
      salary: 900,
    });
    await owner.patch(`/items/${tea.id}`, { price: 12, cost: 7 });
    await owner.patch(`/employees/${employee.id}`, { salary: 950 });
    await owner.post(`/sales/${sale.id}/void`, { reason: 'Rung up twice' });
    return shop;
  }
  const actions = async (client, query) =>
    (await client.all('/activity', query)).map(({ action }) => action);

  test('it says who changed a price or salary and who voided what, newest first', async () => {
    const { owner } = await busyShop();
    expect(await owner.all('/activity', { limit: 2 })).toMatchObject([
      {
        action: 'sale.voided',
        byName: 'owner',
        details: { amount: '10.00', reason: 'Rung up twice' },
      },
      { action: 'employee.salary_changed', subject: 'Porter', details: { to: '950.00' } },
      { action: 'item.cost_changed' },
      { action: 'item.price_changed', subject: 'Tea', details: { from: '10', to: '12' } },
    ]);
    expect(await actions(owner, { group: 'reversals' })).toEqual(['sale.voided']);
  });

  test('it shows no salary, cost or branch that its reader may not see', async () => {
    const shop = await busyShop();
    const manager = await shop.hire(['admin', 'pos.sell'], [shop.harbour]);
    expect(await actions(manager)).toEqual([
      'member.invited',
      'role.created',
      'item.price_changed',
    ]);
    const [raise] = await shop.owner.all('/activity', { group: 'pay' });
    await expect(manager.get(`/activity/${raise.id}`)).rejects.toMatchObject({ status: 404 });
  });
});

test('with sign-up closed, only the listed found a business and only the invited get a code', async () => {
  const [founder, invited, stranger] = [someEmail(), someEmail(), someEmail()];
  const closed = await startServer({
    engine: server.engine,
    env: { SIGN_UP: 'invited', OWNER_EMAILS: founder.toUpperCase() },
    newSignInCode: () => '123456',
  });
  const details = { name: 'Shop', currency: 'USD', branchName: 'Main' };
  const owner = await closed.signIn(founder);
  await owner.post('/business', details);
  const [role] = await owner.all('/roles');
  await owner.post('/members', { email: invited, roleId: role.id, branchIds: [] });

  const member = await closed.signIn(invited);
  await expect(member.post('/business', details)).rejects.toMatchObject({ code: 'sign_up_closed' });

  const nobody = new Client(closed);
  expect(await nobody.post('/auth/code', { email: stranger })).toEqual({ ok: true });
  expect(closed.mail.codes.has(stranger)).toBe(false);
  await expect(
    nobody.post('/auth/verify', { email: stranger, code: '123456' }),
  ).rejects.toMatchObject({ status: 401 });
  await closed.close();
});
