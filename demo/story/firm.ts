import { meApi } from '@erp/core/api/auth';
import { branchesApi, businessApi } from '@erp/core/api/business';
import { customersApi } from '@erp/core/api/customers';
import { employeesApi } from '@erp/core/api/employees';
import { membersApi, rolesApi } from '@erp/core/api/members';
import { shiftDay } from '@erp/core/calendar';
import type { Clock } from '@erp/server/adapters/clock';
import { signIn, type Actor } from '../actor';
import { branchNames, BUSINESS_NAME, emailOf, staff, staffKeys, type PersonKey } from '../people';
import { newDice } from './dice';
import { listGoods } from './goods';
import { keyed, named } from './lists';
import { customerNames } from './range';

async function openBranches(owner: Actor, timeZone: string) {
  const [branchName, ...others] = branchNames;
  await owner(businessApi.create, {
    body: { name: BUSINESS_NAME, currency: 'USD', branchName, timeZone },
  });
  await owner(meApi.rename, { body: { name: 'Shop owner' } });
  await owner(businessApi.update, {
    body: {
      pricesIncludeTax: true,
      address: '12 Market Street',
      phone: '+1 202 555 0100',
      receiptFooter: 'Thank you. Returns are welcome within 14 days.',
    },
  });
  for (const name of others) await owner(branchesApi.create, { body: { name } });
  const { items } = await owner(branchesApi.list, {});
  return keyed(branchNames, (name) => named(items, name).id);
}

/** Sets up the business on its first day: branches, staff, items and customers. */
export async function foundFirm(url: string, clock: Clock, timeZone: string, day: string) {
  const enter = (person: PersonKey) => signIn(url, clock, emailOf(person));
  const dice = newDice();
  const owner = await enter('owner');
  const branches = await openBranches(owner, timeZone);

  const roles = await owner(rolesApi.list, {});
  const actors = await keyed(staffKeys, async (key) => {
    const { name, role, branch } = staff[key];
    const branchIds = branch ? [branches[branch]] : Object.values(branches);
    const roleId = named(roles.items, role).id;
    await owner(membersApi.invite, { body: { email: emailOf(key), name, roleId, branchIds } });
    return enter(key);
  });

  const employees = await keyed(staffKeys, async (key) => {
    const { role, branch = 'Market Street', ...terms } = staff[key];
    const { user } = await actors[key](meApi.get, {});
    const hireDate = shiftDay(day, -dice.between(200, 1500));
    const body = { ...terms, branchId: branches[branch], userId: user.id, hireDate };
    return (await owner(employeesApi.create, { body })).id;
  });
  for (const [key, manager] of [
    ['employee', 'production'],
    ['driver', 'storekeeper'],
  ] as const) {
    await owner(employeesApi.update, {
      params: { id: employees[key] },
      body: { managerId: employees[manager] },
    });
  }

  const customers = await Promise.all(
    customerNames.map((name, index) =>
      owner(customersApi.create, { body: { name, phone: `+1 202 555 011${index}` } }),
    ),
  );
  const goods = await listGoods(actors.storekeeper);
  return { as: { ...actors, owner }, branches, employees, customers, goods, dice };
}

export type Firm = Awaited<ReturnType<typeof foundFirm>>;

/** One day of the story. */
export interface Day {
  date: string;
  /** Days before today. */
  ago: number;
  /** Moves the clock to an hour of this day. */
  at: (hour: number) => void;
}

/** What happens once, by the number of days ago. */
export type Events = Record<number, (day: Day) => Promise<unknown>>;
