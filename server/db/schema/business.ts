import type { ScaleLabels } from '@erp/core/schemas/scale-labels';
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  integer,
  jsonb,
  pgPolicy,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessTable, currentBusiness, instant, keyOf } from '../columns';

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    currency: text().notNull(),
    decimals: integer().notNull(),
    timeZone: text().notNull(),
    pricesIncludeTax: boolean().notNull().default(false),
    reminderLeadDays: integer().notNull().default(3),
    serviceLevel: integer().notNull().default(95),
    workingDays: integer().notNull().default(30),
    address: text(),
    phone: text(),
    taxNumber: text(),
    receiptFooter: text(),
    scaleLabels: jsonb().$type<ScaleLabels>(),
    ownerId: uuid().notNull(),
    deletionRequestedAt: instant(),
    /** Once set, the business is gone to every caller and job, while its rows are being deleted. */
    purging: boolean().notNull().default(false),
    // Renewed with any change to the settings, branches, roles or members, so that a server can
    // tell from the session look-up alone whether what it remembers of them still holds.
    accessStamp: uuid().notNull().$onUpdate(randomUUID),
  },
  // Sign-in and jobs look across businesses; work inside one sees that one alone.
  () => [pgPolicy('own_business', { using: sql`id = coalesce(${currentBusiness}, id)` })],
);

export const branches = businessTable(
  'branches',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    /** The order in which the branches were opened. */
    position: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  (t) => [keyOf(t, t.id), foreignKey({ columns: [t.businessId], foreignColumns: [businesses.id] })],
);
