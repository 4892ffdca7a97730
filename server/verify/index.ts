import { sql } from 'drizzle-orm';
import type { Engine } from '../db/engines/engine';
import { transactIn } from '../db/transaction';
import { forEachBusiness } from '../jobs/job';
import * as areas from './areas';

export const checks = Object.values(areas).flat();
const MAX_EXAMPLES = 5;

interface Breach {
  business: string;
  rule: string;
  examples: unknown[];
}

/** Checks all that must always be true, in every business. Returns what is not. */
export async function findBreaches(engine: Engine): Promise<Breach[]> {
  const found: Breach[] = [];
  await forEachBusiness({ engine }, async ({ business }) => {
    const subject = { businessId: business.id, decimals: business.decimals };
    for (const { rule, breaches } of checks) {
      const { rows } = await transactIn(engine, business.id, ({ db }) =>
        db.execute(sql`${breaches(subject)} limit ${MAX_EXAMPLES}`),
      );
      if (rows.length > 0) found.push({ business: business.name, rule, examples: rows });
    }
  });
  return found;
}
