import { westernDigits } from '../typed-text';
import { nameKey, refuseRepeats, type RowRules, type Surroundings } from './plan';
import type { RowReader } from './row-reader';
import type { Source } from './source';

export interface CustomerValues {
  name?: string;
  phone?: string;
  debt?: string;
  dueDate?: string;
}

// The last digits are the same with or without a country code, or a zero that a sheet dropped.
const PHONE_DIGITS = 8;

/** Namesakes with different phones are different people, and a family can share one phone. */
const nameAndPhone = ({ name, phone }: { name?: string; phone?: string | null }) =>
  phone ? `${nameKey(name)} ${phone.replace(/\D/g, '').slice(-PHONE_DIGITS)}` : undefined;

export const customerRules = (source: Source): RowRules<CustomerValues> => ({
  read: (row) => ({
    name: row.personName(),
    phone: westernDigits(row.code('phone', 40) ?? '') || undefined,
    debt: row.number('debt', source.decimals, { ifNegative: 'negative_debt' }),
    dueDate: row.day('dueDate'),
  }),
  identify: (customer) => ({ code: nameAndPhone(customer), name: nameKey(customer.name) }),
  check(rows) {
    const unnumbered = rows.filter(({ reader }) => !reader.shown('fileId'));
    refuseRepeats(unnumbered, nameAndPhone, 'repeated_customer', 'name');
    for (const { reader, values, isNew } of rows) {
      if (isNew && !reader.refused && !values.name) reader.remark('refused', 'no_name', 'name');
    }
  },
});

export interface EmployeeValues {
  name?: string;
  salary?: string;
  jobTitle?: string;
  /** Only where the row names one. */
  branchId?: string;
  hireDate?: string;
  leaveDate?: string;
  active?: boolean;
}

export function employeeRules(
  source: Source,
  { branches, branchId: chosen }: Surroundings,
): RowRules<EmployeeValues> {
  const branchIds = new Map(branches.map(({ id, name }) => [nameKey(name), id]));
  const branchOf = (row: RowReader) =>
    branchIds.get(nameKey(row.shown('branch'))) ??
    row.remark('refused', 'unknown_branch', 'branch');

  return {
    read: (row) => ({
      name: row.personName(),
      salary: row.number('salary', source.decimals),
      jobTitle: row.text('jobTitle'),
      branchId: row.shown('branch') ? branchOf(row) : undefined,
      hireDate: row.day('hireDate'),
      leaveDate: row.day('leaveDate'),
      active: row.inUse(),
    }),
    // A namesake in another branch is someone else.
    identify: ({ name, branchId = chosen }) => ({ name: name && `${nameKey(name)} ${branchId}` }),
    check(rows) {
      for (const { reader, values, isNew } of rows) {
        if (!isNew || reader.refused) continue;
        if (!values.name) reader.remark('refused', 'no_name', 'name');
        else if (!values.salary) reader.remark('refused', 'no_salary', 'salary');
        else if (!values.branchId && !chosen) reader.remark('refused', 'no_branch', 'branch');
      }
    },
  };
}
