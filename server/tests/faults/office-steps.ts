import { expect } from 'vitest';

export async function receive({ roll, items, model, owner, post }, { branchId }) {
  const lines = items
    .filter((item) => model.shelf(item, branchId).qty < 6)
    .map((item) => ({ item, qty: roll.int(1, 30) }));
  if (lines.length === 0) return;
  const sent = lines.map(({ item, qty }) => ({
    itemId: item.id,
    qty,
    cost: roll.int(1, 50_000) / 1000,
  }));
  await post(owner, '/stock/receive', { branchId, lines: sent });
  for (const { item, qty } of lines) model.move(item, branchId, qty);
}

export async function transfer({ roll, items, branchIds, model, owner, post }, { branchId }) {
  const [item, qty] = [roll.pick(items), roll.int(1, 9)];
  const toBranchId = roll.pick(branchIds.filter((other) => other !== branchId));
  const body = { fromBranchId: branchId, toBranchId, lines: [{ itemId: item.id, qty }] };
  if (!(await post(owner, '/stock/transfer', body, model.has(branchId, [{ item, qty }])))) return;
  model.move(item, branchId, -qty);
  model.move(item, toBranchId, qty);
}

/** The shelf lacks what was sold offline, and perhaps a unit or two more. */
export async function count({ roll, items, model, owner, post }, { branchId, queue }) {
  const item = roll.pick(items);
  const unsent = queue
    .flatMap(({ lines }) => lines)
    .filter((line) => line.item === item && !line.counted);
  const missing = unsent.reduce((total, { qty }) => total + qty, roll.int(0, 2));
  const systemQty = model.shelf(item, branchId).qty;
  if (missing === 0 || missing > systemQty) return;
  await post(owner, '/reconciliations', {
    branchId,
    lines: [{ itemId: item.id, systemQty, countedQty: systemQty - missing, reason: 'shortage' }],
  });
  model.move(item, branchId, -missing);
  for (const line of unsent) line.counted = true;
}

export async function reprice({ roll, items, money, owner }) {
  const item = Object.assign(roll.pick(items), { price: roll.int(50, 9000) });
  await owner.patch(`/items/${item.id}`, { price: money(item.price) });
}

export async function produce({ roll, items: [finished, raw], model, owner, post }, { branchId }) {
  const qty = roll.int(1, 4);
  const { id } = await post(owner, '/workorders', {
    branchId,
    finishedItemId: finished.id,
    qty,
    labourCost: 7,
  });
  await post(owner, `/workorders/${id}/release`);
  if (
    !(await post(
      owner,
      `/workorders/${id}/complete`,
      {},
      model.has(branchId, [{ item: raw, qty: 2 * qty }]),
    ))
  )
    return;
  model.move(raw, branchId, -2 * qty);
  model.move(finished, branchId, qty);
}

export async function lendAndPayStaff({ roll, worker, model, money, owner, post }, month) {
  const loan = { owed: roll.int(30_000, 300_000) };
  loan.instalment = roll.int(20_000, loan.owed);
  const terms = {
    amount: money(loan.owed),
    monthlyDeduction: money(loan.instalment),
    startMonth: month,
    paidFrom: 'cash',
  };
  await post(owner, '/loans', { employeeId: worker.id, ...terms });
  worker.loans.push(loan);
  model.post('employee_loans', 'cash', loan.owed);

  const step = (action, body) => post(owner, `/payroll/${month}/${action}`, body);
  await step('draft');
  await step('approve');
  if (roll.oneIn(2)) await step('reverse', { reason: 'Checking' }).then(() => step('approve'));
  await step('pay', { paidFrom: 'cash' });

  let net = worker.salary;
  for (const each of worker.loans) {
    const withheld = Math.min(each.instalment, each.owed, net);
    each.owed -= withheld;
    net -= withheld;
  }
  model.post('wages', 'employee_loans', worker.salary - net);
  model.post('wages', 'cash', net);
  expect((await owner.get(`/payroll/${month}/slips/${worker.id}`)).net).toBe(money(net));
}
