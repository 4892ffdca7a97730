import { choose, expect, field, fill, press, row, shown, tab, test } from './support';

test('9. Certificates', async ({ shop, open }) => {
  const page = await open(await shop.hire('Project manager'), '/projects');
  await press(page, 'New project');
  await fill(page, { Name: 'Depot', Client: 'Port' });
  await press(page, 'Save');
  await press(page, 'Add a line');
  await fill(page, { Description: 'Roofing', Quantity: '10', Unit: 'm', Rate: '50' });
  await press(page, 'Save');
  await tab(page, 'Certificates').click();

  for (const [percent, amount] of [
    ['40', '$200.00'],
    ['100', '$300.00'],
  ]) {
    await press(page, 'New certificate');
    await fill(page, { 'Percentage done of Roofing': percent });
    await press(page, 'Save draft');
    await press(page, 'Issue');
    await press(page, 'Issue certificate');
    await expect(shown(page, 'Record payment')).toBeVisible();
    await press(page, 'Back');
    await expect(row(page, amount)).toContainText('Issued');
  }
  expect(await shop.balances()).toMatchObject({ certificate_receivable: '500.00' });

  await press(page, 'New certificate');
  await fill(page, { 'Percentage done of Roofing': '100' });
  await page.context().setOffline(true);
  await press(page, 'Save draft');
  await expect(shown(page, 'Connection required')).toBeVisible();
  await expect(field(page, 'Percentage done of Roofing')).toHaveValue('100');
});

test('10. Work order completion', async ({ shop, open }) => {
  const flour = await shop.addItem({ name: 'Flour', qty: 10, cost: 5, isRaw: true });
  const bread = await shop.addItem({ name: 'Bread' });
  const page = await open(await shop.hire('Production manager'), '/production');
  await row(page, 'Bills of materials').click();
  await press(page, 'New bill of materials');
  await row(page, 'Bread').click();
  await press(page, 'Add item');
  await row(page, 'Flour').click();
  await field(page, /Quantity/).fill('2');
  await press(page, 'Save');
  await expect(row(page, 'Bread')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'New work order');
  await choose(page, 'Finished item', 'Bread');
  await fill(page, { Quantity: '3', Labour: '30' });
  for (const step of ['Save', 'Release', 'Complete', 'Complete order']) await press(page, step);
  await expect(shown(page, '$20.00')).toBeVisible();
  expect([await shop.qty(flour), await shop.qty(bread)]).toEqual(['4', '3']);
});
