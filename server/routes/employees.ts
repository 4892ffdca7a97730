import { attendanceApi } from '@erp/core/api/attendance';
import { employeesApi } from '@erp/core/api/employees';
import { getSheet, listAttendance, markAttendance } from '../domains/employees/attendance';
import { changeSalary, getPayHistory, grantBonus, removeBonus } from '../domains/employees/pay';
import { getEmployee, listEmployees, listLinkableUsers } from '../domains/employees/read';
import { createEmployee, updateEmployee } from '../domains/employees/write';
import { route } from '../http/route';

export const employeeRoutes = [
  route(employeesApi.list, (ctx, { query }) => listEmployees(ctx, query)),
  route(employeesApi.linkableUsers, (ctx, { query }) => listLinkableUsers(ctx, query)),
  route(employeesApi.get, (ctx, { params }) => getEmployee(ctx, params.id)),
  route(employeesApi.create, (ctx, { body }) => createEmployee(ctx, body)),
  route(employeesApi.update, (ctx, { params, body }) => updateEmployee(ctx, params.id, body)),
  route(employeesApi.pay, (ctx, { params }) => getPayHistory(ctx, params.id)),
  route(employeesApi.changeSalary, async (ctx, { params, body }) => {
    await changeSalary(ctx, params.id, body);
    return getPayHistory(ctx, params.id);
  }),
  route(employeesApi.grantBonus, async (ctx, { params, body }) => {
    await grantBonus(ctx, params.id, body);
    return getPayHistory(ctx, params.id);
  }),
  route(employeesApi.removeBonus, (ctx, { params }) => removeBonus(ctx, params.id)),
];

export const attendanceRoutes = [
  route(attendanceApi.list, (ctx, { query }) => listAttendance(ctx, query)),
  route(attendanceApi.sheet, (ctx, { query }) => getSheet(ctx, query)),
  route(attendanceApi.mark, (ctx, { body }) => markAttendance(ctx, body)),
];
