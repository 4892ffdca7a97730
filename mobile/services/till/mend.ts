import { v4 as newId } from 'uuid';
import type { Entry, SaleEntry } from './entries';

/** The line whose item was deleted while the sale waited, if that is why it was parked. */
export function lineOfMissingItem({ refusal, body, itemNames }: SaleEntry) {
  const field = refusal?.status === 404 ? Object.keys(refusal.fields ?? {})[0] : undefined;
  const index = Number(/^lines\.(\d+)\.itemId$/.exec(field ?? '')?.[1]);
  const line = body.lines[index];
  return line && { ...line, name: itemNames[index] ?? '' };
}

/** Entries that create the missing item anew, and then book the sale with it, as it was printed. */
export function withItemRestored(entry: SaleEntry): Entry[] {
  const missing = lineOfMissingItem(entry);
  if (!missing) return [entry];
  const { itemNames: _names, customerName: _customer, ...envelope } = entry;
  const item = { id: newId(), name: missing.name, price: missing.price };
  const lines = entry.body.lines.map((line) =>
    line.itemId === missing.itemId ? { ...line, itemId: item.id } : line,
  );
  return [
    { ...envelope, kind: 'item', body: item, sequence: entry.sequence - 1 },
    { ...entry, body: { ...entry.body, lines } },
  ];
}
