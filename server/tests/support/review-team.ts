export const CRITERIA = [
  { name: 'Service', weight: 30, measures: ['netSales'] },
  { name: 'Accuracy', weight: 70 },
];

/** Staffs a shop for reviews: an HR officer, a manager with no HR permission, and a cashier under them. */
export async function hireTeam(shop) {
  const { owner, main, harbour } = shop;

  const employ = (name, fields = {}) =>
    owner.post('/employees', { branchId: main, name, salary: 3000, ...fields });

  /** A signed-in member who is also an employee, whose id is `employeeId`. */
  async function recruit(name, role, { branchIds = [main], ...fields } = {}) {
    const client = await shop.hire(role, branchIds);
    await client.patch('/me', { name });
    const { id } = await employ(name, { userId: client.userId, branchId: branchIds[0], ...fields });
    return Object.assign(client, { employeeId: id });
  }

  const hr = await shop.hire('HR officer', [main, harbour]);
  await hr.patch('/me', { name: 'Hana' });
  const manager = await recruit('Mona', 'Storekeeper');
  const cashier = await recruit('Sami', 'Cashier', {
    managerId: manager.employeeId,
    jobTitle: 'Cashier',
  });
  const { id: templateId } = await hr.post('/review-templates', {
    name: 'General',
    criteria: CRITERIA,
  });

  return {
    hr,
    manager,
    cashier,
    templateId,
    employ,
    recruit,

    /** Starts the manager's review of the cashier, and returns its path. */
    async draft(fields = {}) {
      const body = { employeeId: cashier.employeeId, period: '2026-Q1', templateId, ...fields };
      return `/reviews/${(await manager.post('/reviews', body)).id}`;
    },

    openCycle: (fields = {}) =>
      hr.post('/review-cycles', {
        period: '2026-Q1',
        branchIds: [main],
        templateId,
        dueDate: '2999-01-01',
        ...fields,
      }),
  };
}

export const noticesOf = async (client, kind) =>
  (await client.all('/notifications')).filter((notice) => notice.kind === kind);

export async function finish(writer, review, ratings = [5, 3]) {
  await writer.patch(review, { ratings });
  return writer.post(`${review}/submit`);
}
