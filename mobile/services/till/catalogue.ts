import type { StreamEvent } from '@erp/core/events';
import type { ApiClient } from '../api/client';
import { knownCustomers } from './known-customers';
import { knownItems } from './known-items';
import { knownLevels } from './known-levels';
import type { Surroundings } from './surroundings';
import { coalesce } from '../waiting';

interface Feed {
  load(): Promise<void>;
  pull(client: ApiClient): Promise<void>;
}

/** Items, stock and customers on the device, read from its storage and kept current by changes. */
export function createCatalogue(around: Surroundings) {
  let running = false;
  const reader = () => around.members().find(({ permissions }) => permissions.includes('pos.sell'));

  function followed<Copy extends Feed>(copy: Copy) {
    // A copy that cannot be read is fetched anew.
    const loaded = copy.load().catch(() => {});
    let retry: ReturnType<typeof setTimeout> | undefined;
    const rest = () => clearTimeout(retry);
    const refresh = coalesce(async () => {
      await loaded;
      rest();
      const member = reader();
      if (!running || !member || !around.isOnline()) return;
      await copy.pull(around.clientFor(member.userId)).catch(() => {
        if (running) retry = setTimeout(() => void refresh(), around.timing.lastRetryMs);
      });
    });
    return { ...copy, loaded, refresh, rest };
  }

  const items = followed(knownItems(around));
  const levels = followed(knownLevels(around));
  const customers = followed(knownCustomers(around));
  const copies = [items, levels, customers];
  const refresh = () => Promise.all(copies.map((copy) => copy.refresh()));

  async function hear(event: StreamEvent) {
    if (event.topic === 'catch-up') await refresh();
    if (event.topic === 'items') await items.refresh();
    if (event.topic === 'customers') await customers.refresh();
    if (event.topic !== 'stock' || !reader()) return;
    await levels.loaded;
    await (event.levels ? levels.hear(event.levels) : levels.refresh());
  }

  /** Follows the server until the returned function is called. */
  function run() {
    running = true;
    void refresh();
    return () => {
      running = false;
      copies.forEach((copy) => copy.rest());
    };
  }

  return { items, levels, customers, refresh, hear, run };
}
