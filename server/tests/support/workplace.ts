import { openShop } from './shop';

/** A 30-day month, in whose middle the tests of pay and loans take place. */
export const MONTH = '2031-04';

/** A shop with short ways to employ, lend and run payroll. */
export async function openWorkplace(server, details) {
  server.clock.set(`${MONTH}-20T10:00:00Z`);
  const shop = await openShop(server, details);
  const { owner, main } = shop;

  const employ = (fields) =>
    owner.post('/employees', { branchId: main, name: 'Baker', salary: 3000, ...fields });
  const draft = (month = MONTH, body = {}) => owner.post(`/payroll/${month}/draft`, body);
  return {
    ...shop,
    employ,
    draft,

    /** A signed-in member, with the `employee` that they are linked to. */
    async employMember(role = 'Employee', fields = {}) {
      const client = await shop.hire(role);
      return Object.assign(client, {
        employee: await employ({ userId: client.userId, ...fields }),
      });
    },

    /** By default 1,000 at 200 a month. */
    lend: (employee, terms = {}) =>
      owner.post('/loans', {
        employeeId: employee.id,
        amount: 1000,
        ...(!terms.months && { monthlyDeduction: 200 }),
        ...terms,
      }),

    reread: (loan) => owner.get(`/loans/${loan.id}`),

    async mark({ id, branchId }, days, { from = 1, month = MONTH, status = 'absent' } = {}) {
      for (let day = from; day < from + days; day++) {
        const date = `${month}-${String(day).padStart(2, '0')}`;
        await owner.put('/attendance', { branchId, date, entries: [{ employeeId: id, status }] });
      }
    },

    async approve(month = MONTH) {
      await draft(month);
      return owner.post(`/payroll/${month}/approve`);
    },

    reverse: (month = MONTH) => owner.post(`/payroll/${month}/reverse`, { reason: 'A mistake' }),

    undo: (loan, entry = loan.entries.at(-1)) =>
      owner.post(`/loans/${loan.id}/entries/${entry.id}/reverse`, { reason: 'A mistake' }),
  };
}

export const paymentsOf = ({ schedule }) =>
  schedule.map(({ month, payment }) => `${month} ${payment}`);

/** Oldest first. */
export const inboxOf = async (client) =>
  (await client.all('/notifications')).map(({ kind }) => kind).reverse();
