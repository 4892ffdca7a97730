import type { ChangesQuery } from '@erp/core/schemas/catalogue';
import { keysUnder, readValues } from './storage';
import type { Surroundings } from './surroundings';

/** Raised when the stored rows change shape, after which a device fetches them anew. */
const CATALOGUE_VERSION = 1;
const BUCKETS_A_READ = 16;

export const cataloguePrefix = (businessId: string) => `catalogue.${businessId}.`;

interface ChangesPage {
  nextCursor: string | null;
  nextSince: string;
}

/** The device's copy of one change feed, stored in 256 buckets so that a change rewrites little. */
export function createShelf<Row extends { id: string }>(
  { businessId, bulk, exclusively }: Surroundings,
  name: string,
) {
  const prefix = `${cataloguePrefix(businessId)}${CATALOGUE_VERSION}.${name}.`;
  const sinceKey = `${prefix}since`;
  const buckets = new Map<string, Map<string, Row>>();
  const unsaved = new Set<string>();
  let since: string | undefined;
  let lastStored: string | undefined;

  const bucketName = (id: string) => id.slice(-2);
  function bucketOf(id: string) {
    const bucket = buckets.get(bucketName(id)) ?? new Map<string, Row>();
    buckets.set(bucketName(id), bucket);
    return bucket;
  }
  const storedSince = async () => (await readValues<string>(bulk, [sinceKey]))[0];

  const save = () =>
    exclusively(prefix, async () => {
      const stored = await storedSince();
      // Changes must not land on a copy that was wiped, or that another tab has taken further.
      if (!since || (stored !== lastStored && (!stored || stored > since))) return;
      const saved = since;
      const names = [...unsaved];
      unsaved.clear();
      const rows = names.map((each): [string, string] => [
        `${prefix}rows.${each}`,
        JSON.stringify([...bucketOf(each).values()]),
      ]);
      // What could not be stored still serves from memory, and is stored with the next change.
      await bulk
        .multiSet([...rows, [sinceKey, JSON.stringify(saved)]])
        .then(() => (lastStored = saved))
        .catch(() => names.forEach((each) => unsaved.add(each)));
    });

  return {
    save,
    /** Whether the feed has been read to its end at least once. */
    isWhole: () => since !== undefined,
    get: (id: string) => bucketOf(id).get(id),
    set(row: Row) {
      bucketOf(row.id).set(row.id, row);
      unsaved.add(bucketName(row.id));
    },
    delete(id: string) {
      if (bucketOf(id).delete(id)) unsaved.add(bucketName(id));
    },

    async load(onRow?: (row: Row) => void) {
      lastStored = await storedSince();
      let damaged = false;
      const keys = await keysUnder(bulk, `${prefix}rows.`);
      while (keys.length > 0) {
        for (const rows of await readValues<Row[]>(bulk, keys.splice(0, BUCKETS_A_READ))) {
          damaged ||= !rows;
          for (const row of rows ?? []) {
            bucketOf(row.id).set(row.id, row);
            onRow?.(row);
          }
        }
      }
      since = damaged ? undefined : lastStored;
    },

    /** Reads every page of changes since the last pull. `read` puts each page's rows here. */
    async pull(read: (query: ChangesQuery) => Promise<ChangesPage>) {
      const first = await read({ since });
      let cursor = first.nextCursor;
      while (cursor) cursor = (await read({ since, cursor })).nextCursor;
      since = first.nextSince;
    },
  };
}
