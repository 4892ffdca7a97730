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

  const bucketName = (id: string) => id.slice(-2);
  function bucketOf(id: string) {
    const bucket = buckets.get(bucketName(id)) ?? new Map<string, Row>();
    buckets.set(bucketName(id), bucket);
    return bucket;
  }
  const storedSince = async () => (await readValues<string>(bulk, [sinceKey]))[0];

  const save = () =>
    exclusively(prefix, async () => {
      // A browser tab that is behind must not overwrite what another has stored.
      if (!since || since < ((await storedSince()) ?? '')) return;
      const names = [...unsaved];
      unsaved.clear();
      const rows = names.map((each): [string, string] => [
        `${prefix}rows.${each}`,
        JSON.stringify([...bucketOf(each).values()]),
      ]);
      // What could not be stored still serves from memory, and is stored with the next change.
      await bulk
        .multiSet([...rows, [sinceKey, JSON.stringify(since)]])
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
      let stored = await storedSince();
      const keys = await keysUnder(bulk, `${prefix}rows.`);
      while (keys.length > 0) {
        for (const rows of await readValues<Row[]>(bulk, keys.splice(0, BUCKETS_A_READ))) {
          if (!rows) stored = undefined;
          for (const row of rows ?? []) {
            bucketOf(row.id).set(row.id, row);
            onRow?.(row);
          }
        }
      }
      since = stored;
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
