import { z } from 'zod';
import { day, decimal, flag, id, instant, optionalText, quantity, searchQuery } from './common';
import { outlook } from './outlook';
import { branchPageQuery, moveTypes, stockQuery } from './stock';

const alertStatuses = ['open', 'acknowledged', 'snoozed', 'ordered', 'resolved'] as const;
/** The kind of move, a change of settings, or an order that is no longer expected. */
export const alertCauses = [
  ...moveTypes,
  'settings',
  'snooze_ended',
  'order_late',
  'order_ended',
] as const;
export type AlertCause = (typeof alertCauses)[number];

export const alert = z.object({
  id,
  itemId: id,
  branchId: id,
  name: z.string(),
  unit: z.string(),
  status: z.enum(alertStatuses),
  severity: z.enum(['low', 'out']),
  /** The stock and its level as they are now. */
  qty: decimal,
  reorderLevel: decimal.nullable(),
  /** The day on which a snooze ends, or an order is expected. */
  until: day.nullable(),
  raisedAt: instant,
  resolvedAt: instant.nullable(),
});
export type Alert = z.output<typeof alert>;

export const alertEvent = z.object({
  id,
  kind: z.enum([
    'raised',
    'ran_out',
    'back_in_stock',
    'acknowledged',
    'snoozed',
    'ordered',
    'requested',
    'declined',
    'withdrawn',
    'reopened',
    'resolved',
  ]),
  cause: z.enum(alertCauses).nullable(),
  qty: decimal.nullable(),
  reorderLevel: decimal.nullable(),
  until: day.nullable(),
  note: z.string().nullable(),
  at: instant,
  /** Null for what happened by itself. */
  by: id.nullable(),
  byName: z.string().nullable(),
});
export type AlertEvent = z.output<typeof alertEvent>;

export const alertWithEvents = alert.extend({ events: z.array(alertEvent) });
export type AlertWithEvents = z.output<typeof alertWithEvents>;

export const alertQuery = stockQuery.extend({
  active: flag.optional(),
  status: z.enum(alertStatuses).optional(),
});
export type AlertQuery = z.output<typeof alertQuery>;

export const alertAtRisk = outlook.extend({
  ...alert.shape,
  /** The takings lost before an order placed today would arrive. */
  salesAtRisk: decimal,
});
export type AlertAtRisk = z.output<typeof alertAtRisk>;

export const riskQuery = searchQuery.extend({
  branchId: id.optional(),
  /** Snoozed or ordered, and so asking nothing of anyone for now. */
  waiting: flag.optional(),
});
export type RiskQuery = z.output<typeof riskQuery>;

export const snooze = z.strictObject({ id, until: day, note: optionalText(500) });
export type Snooze = z.output<typeof snooze>;

export const shortageQuery = branchPageQuery.extend({
  days: z.coerce.number<number>().int().min(1).max(366).default(90),
});
export type ShortageQuery = z.output<typeof shortageQuery>;

export const shortageRecord = z.object({
  itemId: id,
  branchId: id,
  name: z.string(),
  alerts: z.int(),
  daysOut: decimal,
  /** The mean over its resolved alerts. */
  daysToResolve: decimal.nullable(),
});

/** The transfer that an alert offers, to make or to ask for. */
export const offeredTransfer = z.strictObject({ id, fromBranchId: id, qty: quantity });
export type OfferedTransfer = z.output<typeof offeredTransfer>;

const requestStatuses = ['pending', 'accepted', 'declined', 'withdrawn'] as const;

export const transferRequest = z.object({
  id,
  alertId: id,
  itemId: id,
  name: z.string(),
  unit: z.string(),
  fromBranchId: id,
  toBranchId: id,
  /** As asked for or, once accepted, as sent. */
  qty: decimal,
  status: z.enum(requestStatuses),
  at: instant,
  byName: z.string().nullable(),
});
export type TransferRequest = z.output<typeof transferRequest>;

export const openedRequest = transferRequest.extend({
  sourceQty: decimal,
  /** What accepting would send: no more than the source can spare by now. */
  canSend: decimal,
});

export const requestQuery = branchPageQuery.extend({
  /** Only those that wait for an answer from the caller's branches. */
  toAnswer: flag.optional(),
});
export type RequestQuery = z.output<typeof requestQuery>;
