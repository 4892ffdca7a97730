import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { businessTables } from '../../db/tables';
import { transactIn } from '../../db/transaction';

const unique = () => randomUUID().slice(0, 8);
export const someEmail = (who = 'user') => `${who}@${unique()}.example`;

/** A new business with the branches Main and Harbour, its Owner, and short ways to the usual steps. */
export async function openShop(server, details = {}) {
  const owner = await server.signIn(someEmail('owner'));
  const business = await owner.post('/business', {
    name: 'Corner Shop',
    currency: 'USD',
    branchName: 'Main',
    ...details,
  });
  await owner.post('/branches', { name: 'Harbour' });
  const { branches, member } = await owner.get('/me');
  const [main, harbour] = branches.map(({ id }) => id);
  owner.memberId = member.id;

  const shop = {
    server,
    business,
    owner,
    main,
    harbour,

    /** Signs in a new member, with a preset role by its name or with a list of permissions. */
    async hire(role, branchIds = [main]) {
      const preset = typeof role === 'string';
      const { id: roleId } = preset
        ? (await owner.all('/roles')).find(({ name }) => name === role)
        : await owner.post('/roles', { name: `Role ${unique()}`, permissions: role });
      const email = someEmail(preset ? role.toLowerCase().replaceAll(' ', '.') : 'member');
      await owner.post('/members', { email, roleId, branchIds });
      return server.signIn(email);
    },

    /** An item priced 10 that costs 6, with `qty` received in `branchId`. */
    async addItem({ qty = 0, branchId = main, ...fields } = {}) {
      const sku = unique();
      const item = await owner.post('/items', {
        name: `Item ${sku}`,
        sku,
        price: 10,
        cost: 6,
        ...fields,
      });
      if (qty) await shop.receive(item, qty, { branchId });
      return item;
    },

    receive: (item, qty, { cost, ...fields } = {}) =>
      owner.post('/stock/receive', {
        branchId: main,
        lines: [{ itemId: item.id, qty, cost }],
        ...fields,
      }),

    sell: (item, qty = 1, { by = owner, line, ...fields } = {}) =>
      by.post('/sales', {
        branchId: main,
        payment: 'cash',
        lines: [{ itemId: item.id, qty, ...line }],
        ...fields,
      }),

    qty: async (item, branchId = main) =>
      (await owner.all('/stock', { itemId: item.id, branchId }))[0]?.qty ?? '0',

    /** Each system account's balance, by purpose. */
    balances: async () =>
      Object.fromEntries(
        (await owner.all('/accounts'))
          .filter(({ purpose }) => purpose)
          .map(({ purpose, balance }) => [purpose, balance]),
      ),

    /** A digest of all that the business has stored. */
    async snapshot() {
      const everyRow = businessTables.map((table) => sql`select t::text as stored from ${table} t`);
      const { rows } = await transactIn(server.engine, business.id, ({ db }) =>
        db.execute(sql`select sum(hashtextextended(stored, 0)) from (
          select b::text as stored from businesses b union all ${sql.join(everyRow, sql` union all `)}) everything`),
      );
      return rows[0].sum;
    },

    /** Makes a call that must be refused and change nothing, and returns the refusal. */
    async refusal(call) {
      const before = await shop.snapshot();
      const error = await call().then(
        () => Promise.reject(new Error('The call was accepted')),
        (refusal) => (refusal.status < 500 ? refusal : Promise.reject(refusal)),
      );
      if ((await shop.snapshot()) !== before) throw new Error('A refused call changed the data');
      return error;
    },

    refusalCode: async (call) => (await shop.refusal(call)).code,
  };
  return shop;
}
