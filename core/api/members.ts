import { pageOf, pageQuery } from '../schemas/common';
import { invite, member, memberChanges, newRole, role, roleChanges } from '../schemas/members';
import { endpoint } from './endpoint';

export const rolesApi = {
  list: endpoint({
    method: 'GET',
    path: '/roles',
    summary: 'List roles',
    access: ['admin'],
    query: pageQuery,
    reply: pageOf(role),
    topics: ['access'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/roles/:id',
    summary: 'One role',
    access: ['admin'],
    reply: role,
    topics: ['access'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/roles',
    summary: 'Create a role',
    access: ['admin'],
    body: newRole,
    reply: role,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/roles/:id',
    summary: 'Change a role',
    access: ['admin'],
    body: roleChanges,
    reply: role,
  }),
};

export const membersApi = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'List members and invites',
    access: ['admin', 'hr.staff'],
    query: pageQuery,
    reply: pageOf(member),
    topics: ['access'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/members/:id',
    summary: 'One member',
    access: ['admin', 'hr.staff'],
    reply: member,
    topics: ['access'],
  }),
  invite: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invite someone by email',
    access: ['admin'],
    body: invite,
    reply: member,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change or remove a member',
    access: ['admin'],
    body: memberChanges,
    reply: member,
  }),
};
