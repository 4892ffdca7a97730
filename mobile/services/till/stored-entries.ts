import { createStore } from 'zustand/vanilla';
import { QUEUE_VERSION, type Entry } from './entries';
import { readUnder, writeValue } from './storage';
import type { Surroundings } from './surroundings';
import { takeTurns } from '../waiting';

interface QueueState {
  /** Oldest first. */
  entries: Entry[];
  /** Entries that this version of the app cannot read. */
  unreadable: number;
  /** A replay is under way, and the server is taking it. */
  flowing: boolean;
}

const inOrder = (entries: Entry[]) => entries.sort((a, b) => a.sequence - b.sequence);

/** The queue's entries, each under a key of its own. `state` shows only what has been stored. */
export function storedEntries({ businessId, durable }: Surroundings) {
  const prefix = `queue.${businessId}.`;
  const state = createStore<QueueState>(() => ({ entries: [], unreadable: 0, flowing: false }));
  const inTurn = takeTurns();
  const without = (ids: string[]) =>
    state.getState().entries.filter(({ body }) => !ids.includes(body.id));

  return {
    state,
    load: () =>
      inTurn(async () => {
        const found = await readUnder<Entry>(durable, prefix);
        const entries = found.filter((entry): entry is Entry => entry?.version === QUEUE_VERSION);
        state.setState({ entries: inOrder(entries), unreadable: found.length - entries.length });
      }),
    save: (entry: Entry) =>
      inTurn(async () => {
        await writeValue(durable, prefix + entry.body.id, entry);
        state.setState({ entries: inOrder([...without([entry.body.id]), entry]) });
      }),
    remove: (ids: string[]) =>
      inTurn(async () => {
        if (ids.length === 0) return;
        await durable.multiRemove(ids.map((id) => prefix + id));
        state.setState({ entries: without(ids) });
      }),
  };
}
