import type { ActivityAction } from '@erp/core/schemas/activity';
import { date, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

/** The calls that took effect, by client id, with the reply that a repeat gets. */
export const requests = businessTable(
  'requests',
  {
    id: uuid().notNull(),
    fingerprint: text().notNull(),
    reply: text().notNull(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.id)],
);

export const activities = businessTable(
  'activities',
  {
    id: uuid().notNull(),
    action: text().$type<ActivityAction>().notNull(),
    subjectId: uuid().notNull(),
    subject: text().notNull(),
    branchId: uuid(),
    details: jsonb().$type<Record<string, string | null>>().notNull(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.id)],
);

/** The business's day on which each daily job last ran. */
export const jobRuns = businessTable(
  'job_runs',
  { name: text().notNull(), day: date().notNull() },
  (t) => [keyOf(t, t.name)],
);
