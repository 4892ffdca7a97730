import { v4 as newId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { emptyCart, type Cart } from './cart';
import type { Entry } from './entries';
import type { Sold } from './receipt';
import { readUnder, readValues, writeValue } from './storage';
import type { Surroundings } from './surroundings';

export interface ParkedCart {
  cart: Cart;
  at: string;
}

interface CounterState {
  cart: Cart;
  parked: ParkedCart[];
  lastSold?: Sold;
  /** Whether the last sale's receipt is on show. */
  showsReceipt: boolean;
}

/** What is on the counter: the cart, those set aside, and the last sale. Carts outlive the app. */
export function createCounter({ businessId, durable }: Surroundings) {
  const cartKey = `cart.${businessId}`;
  const parkedPrefix = `parked.${businessId}.`;
  const state = createStore<CounterState>(() => ({
    cart: emptyCart(),
    parked: [],
    showsReceipt: false,
  }));

  function show(next: Cart, others?: Partial<CounterState>) {
    const cart = { ...next, id: newId() };
    state.setState({ cart, showsReceipt: false, ...others });
    // Storage that fails here fails for the sale too, which is where the seller is told.
    writeValue(durable, cartKey, cart).catch(() => {});
  }

  const finish = (lastSold: Sold) => show(emptyCart(), { lastSold, showsReceipt: true });

  async function loadParked() {
    const parked = (await readUnder<ParkedCart>(durable, parkedPrefix)).filter((each) => !!each);
    state.setState({ parked: parked.sort((a, b) => a.at.localeCompare(b.at)) });
  }

  async function park() {
    const { cart } = state.getState();
    if (cart.lines.length === 0) return;
    await writeValue(durable, parkedPrefix + cart.id, { cart, at: new Date().toISOString() });
    show(emptyCart());
    await loadParked();
  }

  async function discard({ cart }: ParkedCart) {
    await durable.multiRemove([parkedPrefix + cart.id]);
    await loadParked();
  }

  return {
    state,
    finish,
    loadParked,
    park,
    discard,
    change: (edit: (cart: Cart) => Cart) => show(edit(state.getState().cart)),
    showReceipt: (showsReceipt: boolean) => state.setState({ showsReceipt }),

    /** Brings a parked cart back, and parks the one that was in its place. */
    async resume(parked: ParkedCart) {
      await park();
      show(parked.cart);
      await discard(parked);
    },

    /** A cart whose sale is in the queue was paid for just as the app died: its receipt is due. */
    async load(queued: Entry[]) {
      const [[cart]] = await Promise.all([readValues<Cart>(durable, [cartKey]), loadParked()]);
      const entry = queued.find(({ body }) => body.id === cart?.id);
      if (entry?.kind === 'sale') finish({ entry });
      else if (cart) show(cart);
    },
  };
}
