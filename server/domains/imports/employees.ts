import { seesSalaries } from '@erp/core/permissions';
import type { EmployeeValues } from '@erp/core/rules/imports/people';
import type { PlannedRow } from '@erp/core/rules/imports/plan';
import { getTableColumns } from 'drizzle-orm';
import { employees, salaries } from '../../db/schema';
import { salaryIn, type EmployeeRow } from '../employees/read';
import { createEmployees, paidDays, updateEmployee } from '../employees/write';
import { firstOpenMonth, holdPayroll } from '../payroll/months';
import { inBranches, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, idsOf, indexBy, own } from '../shared/rows';
import { describe, differences, type Importer, type RowOutcome } from './importer';

function compareEmployee(
  { member }: Context,
  { row, id, values }: PlannedRow<EmployeeValues>,
  before: (EmployeeRow & { salary: string }) | undefined,
  branchName: (id?: string) => string | undefined,
) {
  const changes = differences(before, values);
  const leftOut: RowOutcome['leftOut'] = [];
  if (before?.userId === member.userId && !member.isOwner) {
    for (const field of ['salary', ...paidDays] as const) {
      if (changes[field] === undefined) continue;
      delete changes[field];
      leftOut.push(['partial', 'own_salary', field === 'active' ? 'status' : field]);
    }
  }
  const { name = '', hireDate, leaveDate } = { ...before, ...changes };
  if (hireDate && leaveDate && leaveDate < hireDate) {
    const field = changes.leaveDate ? 'leaveDate' : 'hireDate';
    delete changes.hireDate;
    delete changes.leaveDate;
    leftOut.push(['partial', 'leaves_before_hire', field]);
  }
  const { branchId, active, ...plain } = changes;
  const fields = describe(
    before && { ...before, branch: branchName(before.branchId), status: before.active },
    { ...plain, branch: branchName(branchId), status: active },
  );
  return { row, id, name, isNew: !before, fields, leftOut, changes };
}

export const employeeImporter: Importer<EmployeeValues> = {
  kind: 'employees',
  guards: { salary: seesSalaries },
  tables: [employees, salaries],

  stored(ctx, page) {
    const { id, name, branchId } = employees;
    const select = ctx.db.select({ id, name, branchId }).from(employees);
    return listPage(
      select,
      { where: own(ctx, employees, inBranches(ctx, branchId)), by: { id } },
      page,
    );
  },

  async compare(ctx, rows, chosenBranchId = '') {
    holdPayroll(ctx);
    const stored = await ctx.db
      .select({ ...getTableColumns(employees), salary: salaryIn(ctx, await firstOpenMonth(ctx)) })
      .from(employees)
      .where(own(ctx, employees, anyOf(employees.id, idsOf(rows))));
    for (const { branchId } of stored) requireBranch(ctx, branchId);

    const [byId, branches] = [indexBy(stored, 'id'), indexBy(ctx.branches, 'id')];
    const outcomes = rows.map((row) =>
      compareEmployee(ctx, row, byId.get(row.id), (id = '') => branches.get(id)?.name),
    );

    async function save() {
      const hired = outcomes
        .filter(({ isNew }) => isNew)
        .map(({ id, name, changes }) => ({
          id,
          name,
          branchId: chosenBranchId,
          salary: '0',
          ...changes,
        }));
      if (hired.length > 0) await createEmployees(ctx, hired);
      for (const { id, isNew, fields, changes } of outcomes) {
        if (!isNew && fields.length > 0) await updateEmployee(ctx, id, changes);
      }
    }
    return { outcomes, save };
  },
};
