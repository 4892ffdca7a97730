import type { Branch } from '@erp/core/schemas/business';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import type { NewCustomer } from '@erp/core/schemas/customers';
import type { QuickItem } from '@erp/core/schemas/items';
import type { Actor } from '@erp/core/schemas/members';
import type { NewSale, Sale } from '@erp/core/schemas/sales';
import { CallFailure } from '../api/errors';
import type { Bill } from './cart';
import { createCatalogue } from './catalogue';
import { createCounter } from './counter';
import type { SaleEntry, Work } from './entries';
import { createQueue } from './queue';
import { queuedQuantities, shortagesIn, stockOnHand } from './stock';
import type { Surroundings } from './surroundings';
import { within } from '../waiting';

/** Who is selling, and where. */
export interface Station {
  member: Actor;
  branchId: string;
  branches: Branch[];
  shiftId?: string;
}

export type Payment = Pick<
  NewSale,
  'payment' | 'cashAmount' | 'cardAmount' | 'tendered' | 'dueDate'
>;

/** A quick item as the server will hold it. */
const asCatalogued = ({ id, name, price, barcode = null }: QuickItem): CatalogueItem => ({
  id,
  name,
  price,
  barcode,
  sku: '',
  category: null,
  priceAtTill: false,
  taxRate: '0',
  unit: 'pcs',
  isRaw: false,
  tracked: false,
  photoUrl: null,
  archived: false,
});

const saleOf = (bill: Bill, payment: Payment, { member, branchId, shiftId }: Station): Work => ({
  kind: 'sale',
  body: {
    id: bill.cart.id,
    branchId,
    shiftId,
    sellerId: member.userId,
    customerId: bill.cart.customer?.id,
    lines: bill.lines.map(({ item, qty, price, taxRate, discount }) => ({
      itemId: item.id,
      qty,
      price,
      taxRate,
      discount,
    })),
    discount: bill.saleDiscount,
    pricesIncludeTax: bill.pricesIncludeTax,
    ...payment,
  },
  itemNames: bill.lines.map(({ item }) => item.name),
  customerName: bill.cart.customer?.name ?? null,
});

const changesTerms = ({ cart, lines }: Bill) =>
  cart.discount ||
  lines.some(({ entered, item }) => entered.discount || (entered.price && !item.priceAtTill));

/** One business's till on one device: its catalogue, its counter and its queue. */
export function createTill(around: Surroundings) {
  const catalogue = createCatalogue(around);
  const counter = createCounter(around);
  const queue = createQueue(around, (entry, reply) => {
    const { lastSold } = counter.state.getState();
    if (lastSold?.entry.body.id !== entry.body.id) return;
    counter.state.setState({ lastSold: { ...lastSold, sale: reply as Sale } });
  });

  function makeKnown({ kind, body }: Work) {
    if (kind === 'item') catalogue.items.add(asCatalogued(body));
    if (kind === 'customer') catalogue.customers.add({ ...body, phone: body.phone ?? null });
  }

  async function learnFromQueue() {
    const { entries } = queue.state.getState();
    await Promise.all([catalogue.items.loaded, catalogue.customers.loaded]);
    entries.forEach(makeKnown);
  }

  const opened = queue
    .load()
    .then(() => counter.load(queue.state.getState().entries))
    .then(learnFromQueue);

  function shortagesOf(bill: Bill, station: Station) {
    const queued = queuedQuantities(queue.state.getState().entries);
    return shortagesIn(bill.lines, stockOnHand(catalogue.levels.state.getState(), queued), station);
  }

  /** Refuses what the server would, since a sale that it is slow to answer goes ahead without it. */
  async function check(bill: Bill, station: Station) {
    const { permissions } = station.member;
    if (!permissions.includes('pos.discount') && changesTerms(bill)) {
      throw new CallFailure(403, {
        code: 'discount_not_allowed',
        message: 'You may not give a discount',
      });
    }
    if (permissions.includes('stock.adjust')) return;
    await catalogue.levels.loaded;
    if (shortagesOf(bill, station).length === 0) return;
    await within(around.timing.freshenMs, catalogue.levels.refresh());
    const shortages = shortagesOf(bill, station);
    if (shortages.length === 0) return;
    throw new CallFailure(409, {
      code: 'insufficient_stock',
      message: 'Insufficient stock',
      details: { shortages },
    });
  }

  /** Completes the sale and puts its receipt on the counter, or throws and leaves the cart. */
  async function sell(bill: Bill, payment: Payment, station: Station) {
    await check(bill, station);
    try {
      await queue.submit(saleOf(bill, payment, station), station.member, (entry, reply) =>
        counter.finish({ entry: entry as SaleEntry, sale: reply as Sale | undefined }),
      );
    } catch (error) {
      // The server refuses what the till allowed only if the till's copy is behind.
      void catalogue.refresh();
      throw error;
    }
  }

  return {
    catalogue,
    counter,
    queue,
    opened,
    check,
    sell,
    addItem: (body: QuickItem, member: Actor) =>
      queue.submit({ kind: 'item', body }, member, makeKnown),
    addCustomer: (body: NewCustomer, member: Actor) =>
      queue.submit({ kind: 'customer', body }, member, makeKnown),
    /** Takes in what another browser tab has stored. */
    reread: () => Promise.all([queue.load().then(learnFromQueue), counter.loadParked()]),
    /** Keeps in step with the server until the returned function is called. */
    run() {
      let stopped = false;
      const stops = [catalogue.run()];
      // No entry may leave before the counter has looked among them for its cart's sale.
      opened.then(() => stopped || stops.push(queue.run())).catch(() => {});
      return () => {
        stopped = true;
        stops.forEach((stop) => stop());
      };
    },
  };
}

export type Till = ReturnType<typeof createTill>;
