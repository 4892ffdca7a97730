import { alertsApi } from '@erp/core/api/alerts';
import { ordersApi } from '@erp/core/api/orders';
import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { stockApi } from '@erp/core/api/stock';
import { branchNames, type BranchName } from '../people';
import type { Day, Events, Firm } from './firm';
import type { Good } from './goods';
import { named, on } from './lists';
import { OWN_MAKE, RAW } from './range';

/** What the last two deliveries leave out, so that today has alerts. */
const scarce: Record<BranchName, string[]> = {
  'Market Street': ['Olive oil 750ml', 'Halloumi 225g', 'Medjool dates 500g', 'Tahini 400g'],
  Harbour: ['Espresso beans 1kg', 'Orange juice 1L'],
  Hillside: ['Free-range eggs, 12', 'Greek yoghurt 500g'],
};
const SCARCE_DAYS = 14;

/** The lines that fill a branch's shelves, in whole packs. */
export function refill(goods: Good[], branch: BranchName) {
  return goods.flatMap((good) => {
    const qty = Math.floor((good.targetLevel - good.stock[branch]) / 6) * 6;
    if (qty <= 0) return [];
    good.stock[branch] += qty;
    return { itemId: good.id, qty };
  });
}

export async function takeDeliveries(firm: Firm, { ago }: Day, paidFrom: 'opening' | 'suppliers') {
  for (const branch of branchNames) {
    const bought = firm.goods
      .filter(({ category }) => category !== RAW && category !== OWN_MAKE)
      .filter(({ name }) => ago >= SCARCE_DAYS || !scarce[branch].includes(name));
    const lines = refill(bought, branch);
    if (lines.length === 0) continue;
    await firm.as.storekeeper(stockApi.receive, {
      body: { branchId: firm.branches[branch], lines, paidFrom },
    });
  }
}

export function stockEvents({ as: { storekeeper }, branches, goods }: Firm): Events {
  async function count(branch: BranchName, category: string, reason: 'damage' | 'shortage') {
    const branchId = branches[branch];
    const levels = await storekeeper(stockApi.levels, { query: { branchId, limit: 500 } });
    const lines = levels.items.flatMap(({ itemId, qty }, index) => {
      const good = goods.find(({ id }) => id === itemId);
      if (good?.category !== category) return [];
      const lost = Math.min(index % 3, good.stock[branch]);
      good.stock[branch] -= lost;
      return { itemId, systemQty: qty, countedQty: Number(qty) - lost, reason };
    });
    await storekeeper(reconciliationsApi.create, {
      body: { branchId, lines, note: `${category} shelves` },
    });
  }

  /** Acts on the last few alerts, and leaves the others for the visitor. */
  async function answerAlerts() {
    const { items } = await storekeeper(alertsApi.list, { query: { active: true } });
    for (const [index, alert] of items.slice(-2).entries()) {
      const { id: itemId, supplier, targetLevel: qty } = named(goods, alert.name);
      const body = { branchId: alert.branchId, supplier, lines: [{ itemId, qty }] };
      const order = await storekeeper(ordersApi.create, { body });
      await (index === 0
        ? storekeeper(ordersApi.place, on(order))
        : storekeeper(alertsApi.acknowledge, on(alert)));
    }
  }

  async function orderForWindow() {
    const home = goods.filter(({ category }) => category === 'Home');
    const lines = home.map(({ id }) => ({ itemId: id, qty: 12 }));
    const body = {
      branchId: branches.Harbour,
      supplier: home[0]?.supplier,
      lines,
      note: 'For the window display',
    };
    await storekeeper(ordersApi.place, on(await storekeeper(ordersApi.create, { body })));
  }

  return {
    45: () => count('Harbour', 'Drinks', 'shortage'),
    12: () => count('Market Street', 'Dairy', 'damage'),
    5: orderForWindow,
    0: answerAlerts,
  };
}
