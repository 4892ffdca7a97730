import type { AcceptedSuggestions } from '@erp/core/schemas/outlook';
import { and, eq, gte, sql } from 'drizzle-orm';
import { forecasts, items, jobRuns, stockLevels } from '../../db/schema';
import { inOneMessage } from '../alerts/tell';
import type { Premises, Step, Stepper } from '../shared/context';
import { findRow, hasRow, ifGiven } from '../shared/rows';
import { freshPositions } from './forecasts';
import { inOpenBranches } from './outlook';
import { changeLevels } from './policies';
import { isFarFromSuggestion } from './positions';
import { itemsAStep, itemSlices } from './slices';

const differsFromSuggestion = sql`(${forecasts.suggestedLevel} is not null
  and ${forecasts.suggestedLevel} is distinct from ${stockLevels.reorderLevel})`;

export async function acceptSuggestions(caller: Stepper, input: AcceptedSuggestions) {
  const { itemId } = input;
  const among = inOpenBranches(caller, input.branchId);
  const having = itemId ? differsFromSuggestion : isFarFromSuggestion;
  if (itemId) await caller.step((ctx) => findRow(ctx, items, itemId, 'Item', { field: 'itemId' }));

  return inOneMessage(caller.step, async (step) => {
    let count = 0;
    const slices = itemSlices(step, itemsAStep(caller, 'write'), ifGiven(items.id, itemId));
    for await (const itemIds of slices) {
      const { positions } = await freshPositions(step, { itemIds, among, having });
      await step((ctx) =>
        changeLevels(ctx, positions, (_, row) => ({ reorderLevel: row.suggestedReorderLevel })),
      );
      count += positions.length;
    }
    return { count };
  });
}

const JOB = 'forecasts';
// A large business takes several turns, so that the other jobs and a shutdown are not kept waiting.
const TURN_MS = 5000;

/** Once a day: brings every forecast up to date, and the levels that follow theirs. */
export async function renewForecasts(premises: Premises, plainStep: Step) {
  const day = await plainStep(async (ctx) => {
    const done = await hasRow(ctx, jobRuns, eq(jobRuns.name, JOB), gte(jobRuns.day, ctx.today));
    return done ? null : ctx.today;
  });
  if (!day) return;

  const having = and(eq(stockLevels.followsSuggestion, true), differsFromSuggestion);
  await inOneMessage(plainStep, async (step) => {
    let worked = 0;
    for await (const itemIds of itemSlices(step, itemsAStep(premises, 'write'))) {
      const began = performance.now();
      const { positions, refreshed } = await freshPositions(step, { itemIds, having });
      await step((ctx) =>
        changeLevels(ctx, positions, ({ followsSuggestion }, row) =>
          followsSuggestion ? { reorderLevel: row.suggestedReorderLevel } : {},
        ),
      );
      if (refreshed) worked += performance.now() - began;
      if (worked > TURN_MS) return;
    }
    await step((ctx) => Promise.resolve(ctx.stage.upsert(jobRuns, [{ name: JOB, day }])));
  });
}
