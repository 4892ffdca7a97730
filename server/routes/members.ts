import { membersApi, rolesApi } from '@erp/core/api/members';
import { getMember, inviteMember, listMembers, updateMember } from '../domains/members/members';
import { createRole, getRole, listRoles, updateRole } from '../domains/members/roles';
import { route } from '../http/route';

export const memberRoutes = [
  route(rolesApi.list, (ctx, { query }) => listRoles(ctx, query)),
  route(rolesApi.get, (ctx, { params }) => getRole(ctx, params.id)),
  route(rolesApi.create, (ctx, { body }) => createRole(ctx, body)),
  route(rolesApi.update, (ctx, { params, body }) => updateRole(ctx, params.id, body)),
  route(membersApi.list, (ctx, { query }) => listMembers(ctx, query)),
  route(membersApi.get, (ctx, { params }) => getMember(ctx, params.id)),
  route(membersApi.invite, (ctx, { body }) => inviteMember(ctx, body)),
  route(membersApi.update, (ctx, { params, body }) => updateMember(ctx, params.id, body)),
];
