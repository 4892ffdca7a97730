import type { Permission } from '@erp/core/permissions';
import type { Member } from '@erp/core/schemas/members';
import { boolean, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';

export const roles = businessTable(
  'roles',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    permissions: text().array().$type<Permission[]>().notNull(),
    isOwner: boolean().notNull().default(false),
  },
  (t) => [keyOf(t, t.id)],
);

export const members = businessTable(
  'members',
  {
    id: uuid().notNull(),
    // No foreign key: the books keep the id after its user has deleted their account.
    userId: uuid().notNull(),
    email: text().notNull(),
    name: text().notNull(),
    roleId: uuid().notNull(),
    branchIds: uuid().array().notNull(),
    status: text().$type<Member['status']>().notNull(),
    joinedAt: instant(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.roleId, roles),
    uniqueIndex('members_by_user').on(t.businessId, t.userId),
  ],
);
