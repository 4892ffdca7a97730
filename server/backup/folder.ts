import fs from 'node:fs/promises';
import { join } from 'node:path';
import { subHours } from 'date-fns';

const DATED_NAME = /^backup-\d{8}T\d{6}Z\.jsonl\.gz(\.partial)?$/;

/** Names sort by time. */
const nameFor = (at: Date) => `backup-${at.toISOString().replace(/[-:]|\.\d+/g, '')}.jsonl.gz`;

export const datedFile = (folder: string, at: Date) => join(folder, nameFor(at));

/** Deletes the dated backups that are past keeping, and no file of any other name. */
export async function pruneBackups(folder: string, now: Date, keepDays: number) {
  const oldestKept = nameFor(subHours(now, keepDays * 24));
  for (const name of await fs.readdir(folder)) {
    if (DATED_NAME.test(name) && name < oldestKept)
      await fs.rm(join(folder, name), { force: true });
  }
}
