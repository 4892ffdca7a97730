import { z } from 'zod';
import { seesDebts, seesSales, watchesStock } from '../permissions';
import { decimal, guarded, id } from './common';
import { earnings } from './reports';

/** Without a branch, all of the caller's. */
export const dashboardQuery = z.strictObject({ branchId: id.optional() });
export type DashboardQuery = z.output<typeof dashboardQuery>;

export const dashboard = z.object({
  /** With tax, less today's returns and voids. */
  todaySales: guarded(z.object({ total: decimal, count: z.int() }), ...seesSales),
  /** Unresolved alerts, and how many of them are out of stock. */
  lowStock: guarded(z.object({ count: z.int(), out: z.int() }), ...watchesStock),
  overdueDebts: guarded(z.object({ total: decimal, count: z.int() }), ...seesDebts),
  /** This calendar month's, for those who may see both reports and profit. */
  monthProfit: earnings.optional(),
  /** These three are for the staff who do that work. The Owner's figures are those above. */
  attendance: z.object({ marked: z.int(), staff: z.int() }).optional(),
  unpaidCertificates: z.object({ total: decimal, count: z.int() }).optional(),
  openWorkOrders: z.int().optional(),
  /** What a new business does next; null after its first sale. */
  nextStep: z.enum(['add_item', 'receive_stock', 'sell']).nullable(),
});
export type Dashboard = z.output<typeof dashboard>;
