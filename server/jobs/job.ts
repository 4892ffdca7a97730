import { eq, gte } from 'drizzle-orm';
import { businesses, jobRuns } from '../db/schema';
import { queryGlobal, transactIn } from '../db/transaction';
import { loadPremises } from '../domains/business/premises';
import { perform, type BusinessContext, type Premises } from '../domains/shared/context';
import { hasRow } from '../domains/shared/rows';
import type { Services } from '../services';

/** Runs at start-up and every minute, on every server. It does whatever has fallen due by now. */
export interface Job {
  name: string;
  run: (services: Services) => Promise<void>;
}

/** Visits each business in turn. One that fails does not hold up the rest. */
export async function forEachBusiness(
  { engine }: Pick<Services, 'engine'>,
  visit: (premises: Premises) => Promise<unknown>,
) {
  const all = await queryGlobal(engine, (db) => db.select({ id: businesses.id }).from(businesses));
  const errors: unknown[] = [];
  for (const { id } of all) {
    const premises = await transactIn(engine, id, loadPremises);
    if (premises) await visit(premises).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

type Work = (ctx: BusinessContext) => Promise<unknown>;

/** One transaction for each business, which servers take in turn and so see each other's results. */
export const businessJob = (name: string, work: Work): Job => ({
  name,
  run: (services) =>
    forEachBusiness(services, (premises) =>
      perform(services, premises, (ctx) => {
        ctx.lock(`job ${name}`);
        return work(ctx);
      }),
    ),
});

/** A business job that runs once on each of the business's days. */
export const dailyJob = (name: string, work: Work) =>
  businessJob(name, async (ctx) => {
    if (await hasRow(ctx, jobRuns, eq(jobRuns.name, name), gte(jobRuns.day, ctx.today))) return;
    await work(ctx);
    ctx.stage.upsert(jobRuns, [{ name, day: ctx.today }]);
  });
