import { keepsStaff, seesSalaries, seesStaff } from '../permissions';
import { pageOf, searchQuery } from '../schemas/common';
import {
  employee,
  employeeChanges,
  employeeQuery,
  linkableUser,
  newBonus,
  newEmployee,
  newSalary,
  payHistory,
} from '../schemas/employees';
import { endpoint } from './endpoint';

export const employeesApi = {
  list: endpoint({
    method: 'GET',
    path: '/employees',
    summary: 'List employees',
    access: seesStaff,
    query: employeeQuery,
    reply: pageOf(employee),
    topics: ['staff'],
  }),
  linkableUsers: endpoint({
    method: 'GET',
    path: '/employees/linkable-users',
    summary: 'List the members whom no employee is linked to',
    access: keepsStaff,
    query: searchQuery,
    reply: pageOf(linkableUser),
    topics: ['staff', 'access'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/employees/:id',
    summary: 'One employee',
    access: seesStaff,
    reply: employee,
    topics: ['staff'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/employees',
    summary: 'Create an employee',
    access: keepsStaff,
    body: newEmployee,
    reply: employee,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/employees/:id',
    summary: 'Change an employee',
    access: keepsStaff,
    body: employeeChanges,
    reply: employee,
  }),
  pay: endpoint({
    method: 'GET',
    path: '/employees/:id/pay',
    summary: "An employee's salaries and bonuses",
    access: seesSalaries,
    reply: payHistory,
    topics: ['staff', 'payroll'],
  }),
  changeSalary: endpoint({
    method: 'POST',
    path: '/employees/:id/salaries',
    summary: 'Set a salary from a month on',
    access: seesSalaries,
    body: newSalary,
    reply: payHistory,
  }),
  grantBonus: endpoint({
    method: 'POST',
    path: '/employees/:id/bonuses',
    summary: "Add a bonus to one month's pay",
    access: seesSalaries,
    body: newBonus,
    reply: payHistory,
  }),
  removeBonus: endpoint({
    method: 'DELETE',
    path: '/bonuses/:id',
    summary: 'Take back a bonus whose run is not yet approved',
    access: seesSalaries,
    reply: payHistory,
  }),
};
