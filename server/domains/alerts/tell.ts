import { movesStock } from '@erp/core/permissions';
import { notify, someNames, type Notice } from '../notifications/notify';
import { findBranch } from '../shared/access';
import type { BusinessContext, Step } from '../shared/context';
import { groupBy, only } from '../shared/rows';

export interface AlertNews {
  kind: 'low_stock' | 'out_of_stock' | 'snooze_ended';
  alertId: string;
  itemId: string;
  branchId: string;
  name: string;
  severity: 'low' | 'out';
  qty?: string;
  level?: string | null;
}

function messageOf(ctx: BusinessContext, news: AlertNews[]): Notice {
  const lead = news.find(({ kind }) => kind === 'low_stock') ?? only(news);
  const { kind, branchId, severity, ...values } = lead;
  const branch = findBranch(ctx, branchId).name;
  const message = { kind, to: { anyOf: movesStock, branchId } };
  if (news.length === 1) {
    const link = `/alerts/${lead.alertId}`;
    return { ...message, link, values: { ...values, branch, variant: severity } };
  }
  const name = someNames(news.map((entry) => entry.name));
  const link = `/alerts?branchId=${branchId}`;
  return { ...message, link, values: { name, branch, count: news.length, variant: 'many' } };
}

/** One message to each branch's stock staff, however many of its alerts there is news of. */
export async function tellStockStaff(
  ctx: BusinessContext & { heldNews?: (readonly AlertNews[])[] },
  news: readonly AlertNews[],
) {
  if (ctx.heldNews) return void ctx.heldNews.push(news);
  const byBranch = groupBy(news, ({ branchId }) => branchId);
  await notify(
    ctx,
    [...byBranch.values()].map((ofBranch) => messageOf(ctx, ofBranch)),
  );
}

/** Runs work of many steps, and tells of all the alerts that they raised once, at the end. */
export async function inOneMessage<Ctx extends BusinessContext, Result>(
  step: Step<Ctx>,
  work: (step: Step<Ctx>) => Promise<Result>,
) {
  const committed: (readonly AlertNews[])[] = [];
  try {
    return await work(async (part) => {
      const { result, heldNews } = await step(async (ctx) => {
        const heldNews: typeof committed = [];
        return { heldNews, result: await part({ ...ctx, heldNews }) };
      });
      committed.push(...heldNews);
      return result;
    });
  } finally {
    const news = committed.flat();
    if (news.length > 0) await step((ctx) => tellStockStaff(ctx, news));
  }
}
