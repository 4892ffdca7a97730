import type { Alert, AlertCause, AlertEvent, TransferRequest } from '@erp/core/schemas/alerts';
import { sql } from 'drizzle-orm';
import { date, index, integer, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { items } from './items';

export const alerts = businessTable(
  'alerts',
  {
    id: uuid().notNull(),
    itemId: uuid().notNull(),
    branchId: uuid().notNull(),
    status: text().$type<Alert['status']>().notNull(),
    severity: text().$type<Alert['severity']>().notNull(),
    until: date(),
    raisedAt: instant().notNull(),
    resolvedAt: instant(),
    /** When the present spell out of stock began, and how long the earlier ones lasted. */
    outSince: instant(),
    secondsOut: integer().notNull().default(0),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.itemId, items).onDelete('cascade'),
    link(t, t.branchId, branches),
    uniqueIndex('alerts_unresolved')
      .on(t.businessId, t.branchId, t.itemId)
      .where(sql`resolved_at is null`),
    index('alerts_by_item').on(t.businessId, t.itemId, t.branchId),
    index('alerts_by_time').on(t.businessId, t.raisedAt, t.id),
  ],
);

export const alertEvents = businessTable(
  'alert_events',
  {
    alertId: uuid().notNull(),
    id: uuid().notNull(),
    kind: text().$type<AlertEvent['kind']>().notNull(),
    cause: text().$type<AlertCause>(),
    qty: numeric(),
    reorderLevel: numeric(),
    until: date(),
    note: text(),
    at: instant().notNull(),
    by: uuid(),
  },
  (t) => [keyOf(t, t.alertId, t.id), link(t, t.alertId, alerts).onDelete('cascade')],
);

export const transferRequests = businessTable(
  'transfer_requests',
  {
    id: uuid().notNull(),
    alertId: uuid().notNull(),
    itemId: uuid().notNull(),
    fromBranchId: uuid().notNull(),
    toBranchId: uuid().notNull(),
    qty: numeric().notNull(),
    status: text().$type<TransferRequest['status']>().notNull(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.alertId, alerts).onDelete('cascade'),
    link(t, t.fromBranchId, branches),
    index('transfer_requests_by_alert').on(t.businessId, t.alertId),
    index('transfer_requests_by_time').on(t.businessId, t.at, t.id),
  ],
);

/** Forecasts that have been worked out. Any row can be thrown away and made again from the moves. */
export const forecasts = businessTable(
  'forecasts',
  {
    itemId: uuid().notNull(),
    branchId: uuid().notNull(),
    /** All that it was worked out from: it holds for as long as that stays the same. */
    basis: text().notNull(),
    historyDays: integer().notNull(),
    dailyDemand: numeric(),
    suggestedLevel: numeric(),
  },
  (t) => [keyOf(t, t.itemId, t.branchId)],
);
