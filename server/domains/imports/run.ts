import type { ImportField } from '@erp/core/rules/imports/column-names';
import type { PlannedRow } from '@erp/core/rules/imports/plan';
import type { ImportQuery } from '@erp/core/schemas/imports';
import pLimit from 'p-limit';
import { tableTooLarge } from '../../adapters/tables/file-fault';
import { runInChild } from '../../child-process';
import { growthWatcher } from '../../db/statistics';
import { Failure } from '../../failure';
import type { Caller } from '../../http/route';
import { inOneMessage } from '../alerts/tell';
import { can, requireOpenBranch, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { pagesOf } from '../shared/in-steps';
import type { Importer } from './importer';
import type { FileJob } from './plan-file';
import type { PlanAnswer } from './plan-file.child';
import { beginProgress, noteProgress } from './progress';
import { addOutcome, sortRemarks } from './report';

const MAX_READING_MS = 120_000;
// Each reader is a process that holds a whole file.
const takeTurn = pLimit(2);

async function planInChild(job: FileJob) {
  const signal = AbortSignal.timeout(MAX_READING_MS);
  const child = new URL('./plan-file.child', import.meta.url);
  const answer = await runInChild<PlanAnswer>(child, job, signal).catch((error: unknown) => {
    throw signal.aborted ? tableTooLarge() : error;
  });
  if ('status' in answer) throw new Failure(answer.status, answer.reply);
  return answer;
}

async function jobFor<Values>(
  caller: Caller,
  { kind, guards, opening, stored }: Importer<Values>,
  path: string,
  query: ImportQuery,
): Promise<FileJob> {
  const branches = caller.branches.filter(({ id, archived }) => !archived && worksIn(caller, id));
  const branchId = query.branchId ?? (branches.length === 1 ? branches[0]?.id : undefined);
  if (branchId) requireOpenBranch(caller, branchId);

  const barred: FileJob['barred'] = opening && !branchId ? { [opening]: 'needs_branch' } : {};
  for (const [field, anyOf] of Object.entries(guards)) {
    if (!can(caller, ...anyOf)) barred[field as ImportField] = 'needs_permission';
  }
  const recordPages: string[] = [];
  for await (const page of pagesOf(caller, stored, 1000)) recordPages.push(JSON.stringify(page));
  return { kind, path, query, business: caller.business, branches, branchId, barred, recordPages };
}

async function runSteps<Values>(caller: Caller, importer: Importer<Values>, job: FileJob) {
  const { report, steps } = await takeTurn(() => planInChild(job));
  const { dryRun, importId } = job.query;
  const watchGrowth = growthWatcher(caller.services.engine, importer.tables);
  let done = report.refused + report.skipped;

  // Each event makes every till pull the catalogue, so they hear of an import once, at its end.
  const news = new Map<string, Parameters<Context['announce']>>();
  const announce: Context['announce'] = ({ topic }, audience) =>
    news.set(JSON.stringify([topic, audience]), [{ topic }, audience]);

  try {
    for (const step of steps) {
      const rows = JSON.parse(step) as PlannedRow<Values>[];
      done += rows.length;
      const outcomes = await caller.step(async (ctx) => {
        const { outcomes, save } = await importer.compare({ ...ctx, announce }, rows, job.branchId);
        if (!dryRun) await save();
        if (importId) await noteProgress(ctx, importId, { done, total: report.rows });
        return outcomes;
      });
      for (const outcome of outcomes) addOutcome(report, outcome);
      if (!dryRun) await watchGrowth(report.created + report.updated);
    }
  } finally {
    for (const [event, audience = {}] of news.values()) {
      caller.services.events.publish({ businessId: caller.business.id, event, audience });
    }
  }
  sortRemarks(report);
  return report;
}

/**
 * Imports a file, or previews that. A row and all that it books are saved in one step, and a row
 * that is already in changes nothing, so an import that was cut off is finished by running it again.
 */
export async function importFile<Values>(
  caller: Caller,
  importer: Importer<Values>,
  path: string,
  query: ImportQuery,
) {
  const job = await jobFor(caller, importer, path, query);
  const { importId } = query;
  const run = () =>
    inOneMessage(caller.step, (step) => runSteps({ ...caller, step }, importer, job));
  if (!importId) return run();

  await caller.step((ctx) => beginProgress(ctx, importId));
  try {
    const report = await run();
    const end = { status: 'done', done: report.rows, total: report.rows, report } as const;
    await caller.step((ctx) => noteProgress(ctx, importId, end));
    return report;
  } catch (error) {
    await caller.step((ctx) => noteProgress(ctx, importId, { status: 'stopped' }));
    throw error;
  }
}
