import { customersApi } from '@erp/core/api/customers';
import { itemsApi } from '@erp/core/api/items';
import { salesApi } from '@erp/core/api/sales';
import type { ErrorReply } from '@erp/core/schemas/common';
import type { NewCustomer } from '@erp/core/schemas/customers';
import type { QuickItem } from '@erp/core/schemas/items';
import type { Actor } from '@erp/core/schemas/members';
import type { NewSale } from '@erp/core/schemas/sales';

/** The stored format, as docs/offline.md gives it. An entry of another version is kept untouched. */
export const QUEUE_VERSION = 1;

/** A till states its prices, tax rates and tax mode, so that the sale is booked as printed. */
export type TillSale = Omit<NewSale, 'lines'> & {
  lines: (NewSale['lines'][number] & { price: string; taxRate: string })[];
  pricesIncludeTax: boolean;
};

export type Work =
  | { kind: 'sale'; body: TillSale; itemNames: string[]; customerName: string | null }
  | { kind: 'customer'; body: NewCustomer }
  | { kind: 'item'; body: QuickItem };

/** `dated` takes `queuedAt`. What is not `personal` can be sent by anyone who sells. */
export const kinds = {
  sale: { endpoint: salesApi.create, dated: true, personal: true },
  customer: { endpoint: customersApi.create, dated: false, personal: false },
  item: { endpoint: itemsApi.createAtTill, dated: true, personal: false },
} as const satisfies Record<Work['kind'], unknown>;

export type Refusal = ErrorReply['error'] & { status: number };

export type Entry = Work & {
  version: typeof QUEUE_VERSION;
  /** Rises with each entry, even if the clock is set back. */
  sequence: number;
  queuedAt: string;
  sellerId: string;
  sellerName: string;
  /** A member who has taken on sending it. */
  senderId?: string;
  /** `trying` has no receipt yet: the server may still refuse it to the seller's face. */
  state: 'trying' | 'waiting' | 'parked';
  refusal?: Refusal;
};

export type SaleEntry = Extract<Entry, { kind: 'sale' }>;

/** Which of the members can send an entry. With none, it waits for a sign-in. */
export const senderOf = (entry: Entry, members: Actor[]) =>
  members.find(({ userId }) => userId === entry.senderId) ??
  members.find(({ userId }) => userId === entry.sellerId) ??
  members.find(
    ({ permissions }) => !kinds[entry.kind].personal && permissions.includes('pos.sell'),
  );
