import { westernDigits } from '@erp/core/rules/typed-text';
import type { Business } from '@erp/core/schemas/business';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { useMemo } from 'react';
import { useBusiness } from '@/hooks';
import { tillText } from '@/i18n/till';
import { haptics } from '@/platform/haptics';
import { isOnline } from '@/services/connection';
import { addLine, type Bill, type Line } from '@/services/till/cart';
import { lineForCode } from '@/services/till/codes';
import type { Payment, Station, Till } from '@/services/till/till';
import { takeTurns, within } from '@/services/waiting';
import { toast } from '../ui';
import { askPrice } from './line-prompts';
import { offerNewItem } from './NewItem';

const LOOK_UP_MS = 900;

const { t } = tillText;

function refuse(text: string) {
  haptics.failure();
  toast.error(text);
}

function sellingAt(till: Till, business: Business, station: Station) {
  const { items } = till.catalogue;
  // A scan that comes during a question or a payment waits its turn, so that none is lost.
  const inTurn = takeTurns();
  const whenOpen = (step: () => Promise<void>) =>
    void inTurn(() => till.opened.then(step)).catch((error: unknown) => toast.error(error));

  async function ringUp(line: Omit<Line, 'key'>) {
    const { item } = line;
    let { price } = line;
    if (item.archived) return refuse(t('error.item_archived', { name: item.name }));
    if (item.priceAtTill) {
      price ??= await askPrice(item);
      if (!price) return;
    } else if (price && !station.member.permissions.includes('pos.discount')) {
      price = undefined;
      toast.info(t('labelDisagrees', { name: item.name }));
    }
    till.counter.change((cart) => addLine(cart, { ...line, price }));
  }

  async function scan(code: string) {
    const find = () => lineForCode(code, items.state.getState(), business);
    // The item may have been made a moment ago on another device.
    const line = find() ?? (await within(LOOK_UP_MS, items.refresh()).then(find));
    if (line) return ringUp(line);
    if (!items.state.getState().whole && isOnline()) return refuse(t('stillFetching'));

    haptics.failure();
    const item = await offerNewItem(code);
    if (item) await ringUp({ item, qty: '1' });
  }

  return {
    add: (item: CatalogueItem) => whenOpen(() => ringUp({ item, qty: '1' })),
    scan: (code: string) => whenOpen(() => scan(westernDigits(code))),
    sell: (bill: Bill, payment: Payment) => inTurn(() => till.sell(bill, payment, station)),
  };
}

export type Selling = ReturnType<typeof sellingAt>;

/** The seller's steps, with the questions that each may raise. */
export function useSelling(till: Till, station: Station) {
  const business = useBusiness();
  return useMemo(() => sellingAt(till, business, station), [till, business, station]);
}
