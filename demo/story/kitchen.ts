import { bomsApi, workOrdersApi } from '@erp/core/api/production';
import { stockApi } from '@erp/core/api/stock';
import { dec } from '@erp/core/money';
import { branchNames } from '../people';
import type { Events, Firm } from './firm';
import { named, on } from './lists';
import { RAW, recipes } from './range';
import { refill } from './stock';

const KITCHEN = 'Market Street';

const ingredientsOf = ({ goods }: Firm, name: string) =>
  Object.entries(recipes[name] ?? {}).map(([raw, qtyPer]) => ({
    rawItemId: named(goods, raw).id,
    qtyPer,
  }));

const draftBatch = ({ as, branches, goods }: Firm, name: string, qty: number) =>
  as.production(workOrdersApi.create, {
    body: {
      branchId: branches[KITCHEN],
      finishedItemId: named(goods, name).id,
      qty,
      labourCost: dec('1.40').times(qty).toFixed(),
      overheadCost: dec('0.50').times(qty).toFixed(),
    },
  });

export async function fitKitchen(firm: Firm) {
  const { as, branches, goods } = firm;
  for (const name of Object.keys(recipes)) {
    await as.production(bomsApi.set, {
      params: { id: named(goods, name).id },
      body: { lines: ingredientsOf(firm, name) },
    });
  }
  const lines = goods
    .filter(({ category }) => category === RAW)
    .map(({ id }) => ({ itemId: id, qty: 40 }));
  await as.storekeeper(stockApi.receive, {
    body: { branchId: branches[KITCHEN], lines, paidFrom: 'opening' },
  });
}

/** Makes what the branches have sold, and sends each its share. */
export async function cook(firm: Firm) {
  const { as, branches, goods } = firm;
  for (const name of Object.keys(recipes)) {
    const shares = branchNames.flatMap((branch) =>
      refill([named(goods, name)], branch).map((line) => ({ branch, line })),
    );
    const qty = shares.reduce((total, { line }) => total + line.qty, 0);
    if (qty === 0) continue;

    const lines = ingredientsOf(firm, name).map(({ rawItemId, qtyPer }) => ({
      itemId: rawItemId,
      qty: dec(qtyPer).times(qty).toFixed(),
    }));
    await as.storekeeper(stockApi.receive, { body: { branchId: branches[KITCHEN], lines } });
    const batch = on(await draftBatch(firm, name, qty));
    await as.production(workOrdersApi.release, batch);
    await as.production(workOrdersApi.complete, batch);
    for (const { branch, line } of shares.filter(({ branch }) => branch !== KITCHEN)) {
      await as.storekeeper(stockApi.sendTransfer, {
        body: { fromBranchId: branches[KITCHEN], toBranchId: branches[branch], lines: [line] },
      });
    }
  }
}

export const kitchenEvents = (firm: Firm): Events => ({
  1: async () =>
    firm.as.production(
      workOrdersApi.release,
      on(await draftBatch(firm, 'Almond granola 500g', 60)),
    ),
  0: () => draftBatch(firm, 'Fig jam 300g', 48),
});
