import { searchWords } from '@erp/core/rules/typed-text';

interface Indexed<Row> {
  row: Row;
  text: string;
}

/**
 * Rows in the order of their text, searched by words. All texts are joined into one string, since
 * the engine's own `indexOf` crosses 50,000 of them far sooner than a loop on a phone does.
 */
export function createSearchIndex<Row extends { id: string }>(textOf: (row: Row) => string) {
  const byId = new Map<string, Indexed<Row>>();
  let sorted: Indexed<Row>[] = [];
  let added: Indexed<Row>[] = [];
  let starts: number[] = [];
  let joined = '';

  function positionAt(offset: number) {
    let [low, high] = [0, starts.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((starts[middle] ?? 0) <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** The first row from a position on that holds every needle, leaping by whichever is rarest. */
  function nextHolding(needles: string[], from: number) {
    let position = from;
    for (let turn = 0, agreed = 0; agreed < needles.length; turn++) {
      const offset = joined.indexOf(
        needles[turn % needles.length] ?? '',
        starts[position] ?? Infinity,
      );
      if (offset < 0) return undefined;
      const found = positionAt(offset);
      agreed = found === position ? agreed + 1 : 1;
      position = found;
    }
    return position;
  }

  return {
    put(row: Row) {
      const text = `\n ${searchWords(textOf(row)).join(' ')}`;
      const known = byId.get(row.id);
      if (known?.text === text) return void (known.row = row);
      const indexed = { row, text };
      byId.set(row.id, indexed);
      added.push(indexed);
    },
    remove: (id: string) => void byId.delete(id),

    /** Makes what was put and removed show. Done once after many changes, never at a keystroke. */
    settle() {
      if (added.length === 0 && sorted.length === byId.size) return;
      sorted = [...sorted, ...added]
        .filter((indexed) => byId.get(indexed.row.id) === indexed)
        .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
      added = [];
      let length = 0;
      starts = sorted.map(({ text }) => (length += text.length) - text.length);
      joined = sorted.map(({ text }) => text).join('');
    },

    all: () => sorted.map(({ row }) => row),

    /** Rows that begin with the first word, then those with a word that does, then the rest. */
    find(query: string, limit: number) {
      const [first, ...others] = searchWords(query);
      if (!first) return sorted.slice(0, limit).map(({ row }) => row);
      const found = new Set<number>();
      for (const lead of [`\n ${first}`, ` ${first}`, first]) {
        const needles = [lead, ...others];
        let position = found.size < limit ? nextHolding(needles, 0) : undefined;
        while (position !== undefined && found.size < limit) {
          found.add(position);
          position = nextHolding(needles, position + 1);
        }
      }
      return [...found].flatMap((position) => sorted[position]?.row ?? []);
    },
  };
}
