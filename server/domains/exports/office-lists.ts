import { seesSalaries } from '@erp/core/permissions';
import { eq, getTableColumns } from 'drizzle-orm';
import { accounts, employees, journalLines, journals } from '../../db/schema';
import { listCustomers } from '../customers/customers';
import { salaryIn } from '../employees/read';
import { firstOpenMonth } from '../payroll/months';
import { can, inBranches } from '../shared/access';
import { listPage } from '../shared/paging';
import { anyOf, groupBy, idsOf, own } from '../shared/rows';
import type { PageQuery } from '@erp/core/schemas/common';
import type { ExportQuery } from '@erp/core/schemas/exports';
import type { Context } from '../shared/context';
import { branchName, figure, inPeriod, tableOf, yesOrNo, type List } from './list';

// Fewer than other lists' rows, since each brings its lines.
const JOURNALS_A_STEP = 250;

export const customerList: List = (_caller, { branchId }) =>
  tableOf(
    (ctx, page) => {
      // A balance covers the member's branches, which here are narrowed to the one asked for.
      const branchIds = branchId ? [branchId] : ctx.member.branchIds;
      return listCustomers({ ...ctx, member: { ...ctx.member, branchIds } }, page);
    },
    {
      Name: (customer) => customer.name,
      Phone: (customer) => customer.phone,
      Balance: (customer) => figure(customer.balance),
      Overdue: (customer) => yesOrNo(customer.overdue),
      ID: (customer) => customer.id,
    },
  );

export const employeeList: List = (caller, { branchId }) =>
  tableOf(
    async (ctx, page) =>
      listPage(
        ctx.db
          .select({
            ...getTableColumns(employees),
            salary: salaryIn(ctx, await firstOpenMonth(ctx)),
          })
          .from(employees),
        {
          where: own(ctx, employees, inBranches(ctx, employees.branchId, branchId)),
          by: { searchText: employees.searchText, id: employees.id },
        },
        page,
      ),
    {
      Name: (employee) => employee.name,
      Branch: (employee) => branchName(caller, employee.branchId),
      'Job title': (employee) => employee.jobTitle,
      Salary: can(caller, ...seesSalaries) && ((employee) => figure(employee.salary)),
      'Hire date': (employee) => employee.hireDate,
      'Leave date': (employee) => employee.leaveDate,
      Active: (employee) => yesOrNo(employee.active),
      ID: (employee) => employee.id,
    },
  );

async function pageOfJournalLines(ctx: Context, query: ExportQuery, { cursor }: PageQuery) {
  const page = await listPage(
    ctx.db.select().from(journals),
    {
      where: own(ctx, journals, inPeriod(journals.date, query)),
      by: { date: journals.date, at: journals.at, id: journals.id },
    },
    { cursor, limit: JOURNALS_A_STEP },
  );
  const ofPage = anyOf(journalLines.journalId, idsOf(page.items));
  const lines = await ctx.db
    .select({ ...getTableColumns(journalLines), code: accounts.code, account: accounts.name })
    .from(journalLines)
    .innerJoin(accounts, own(ctx, accounts, eq(accounts.id, journalLines.accountId)))
    .where(own(ctx, journalLines, ofPage, inBranches(ctx, journalLines.branchId, query.branchId)))
    .orderBy(journalLines.position);
  const byJournal = groupBy(lines, (line) => line.journalId);
  return {
    ...page,
    items: page.items.flatMap(
      (journal) => byJournal.get(journal.id)?.map((line) => ({ journal, line })) ?? [],
    ),
  };
}

export const journalList: List = (caller, query) =>
  tableOf((ctx, page) => pageOfJournalLines(ctx, query, page), {
    Date: ({ journal }) => journal.date,
    Source: ({ journal }) => journal.source,
    Memo: ({ journal }) => journal.memo,
    Branch: ({ line }) => branchName(caller, line.branchId),
    Code: ({ line }) => line.code,
    Account: ({ line }) => line.account,
    Debit: ({ line }) => figure(line.debit),
    Credit: ({ line }) => figure(line.credit),
    Journal: ({ journal }) => journal.id,
  });
