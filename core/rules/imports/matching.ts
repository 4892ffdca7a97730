/** What a row or a stored record is known by, each in the form in which it is compared. */
export interface Identity {
  /** Tells records apart whatever their names: an item's SKU, or a customer's name and phone. */
  code?: string;
  fileId?: string;
  name?: string;
  /** Tells namesakes apart: an item's barcode. */
  mark?: string;
}

type KnownRecord = Identity & { id: string };

export interface Match {
  id: string;
  isNew: boolean;
}

/** Gives the same id for the same text, and another in another business. */
export type DeriveId = (text: string) => string;

/** Each row with the id that it gives a record of its own. */
function withOwnIds(rows: readonly Identity[], deriveId: DeriveId) {
  const repeats = new Map<string, number>();
  return rows.map((row) => {
    const origin = row.fileId
      ? `id ${row.fileId}`
      : row.code
        ? `code ${row.code}`
        : `name ${row.name}`;
    const repeat = (repeats.get(origin) ?? 0) + 1;
    repeats.set(origin, repeat);
    return { ownId: deriveId(`${origin} ${repeat}`), ...row };
  });
}

type Row = ReturnType<typeof withOwnIds>[number];

/** Any list may number its rows 1, 2, 3. Such ids count only where the names bear them out. */
function idsAreAnotherLists(rows: readonly Row[], known: Map<string, KnownRecord>) {
  const met = rows.filter(({ fileId = '', ownId }) => /^\d+$/.test(fileId) && known.has(ownId));
  const agreeing = met.filter(({ ownId, name }) => !name || known.get(ownId)?.name === name);
  return agreeing.length < met.length / 2;
}

/** A made-up SKU is the end of its item's id, so no two ids may end alike. */
const ending = (id: string) => id.slice(-10);

/**
 * Finds each row's record: by code, else by the file's own id, else by name and order among its
 * repeats. A new record's id follows from its row, so two runs of one file create it only once.
 */
export function matchRows(
  identities: readonly Identity[],
  records: readonly KnownRecord[],
  deriveId: DeriveId,
): Match[] {
  const rows = withOwnIds(identities, deriveId);
  const free = new Map(records.map((record) => [record.id, record]));
  if (idsAreAnotherLists(rows, free)) {
    const withoutIds = identities.map((row) => ({ ...row, fileId: undefined }));
    return matchRows(withoutIds, records, deriveId);
  }

  const matched = new Map<Row, string>();
  type Key = string | false | undefined;
  function pair(ofRow: (row: Row) => Key, ofRecord: (record: KnownRecord) => Key) {
    const waiting = new Map<Key, string[]>();
    for (const record of [...free.values()].reverse()) {
      const key = ofRecord(record);
      if (key && !waiting.get(key)?.push(record.id)) waiting.set(key, [record.id]);
    }
    for (const row of rows) {
      const id = matched.has(row) ? undefined : waiting.get(ofRow(row))?.pop();
      if (id && free.delete(id)) matched.set(row, id);
    }
  }

  const byCode = ({ code }: Identity) => code;
  const byId = ({ id }: KnownRecord) => id;
  const byName = ({ name }: Identity) => name;
  const byNameAndMark = ({ name, mark }: Identity) => mark && `${mark} ${name}`;
  const byNameAndId = ({ name, id }: KnownRecord) => `${id} ${name}`;
  pair(byCode, byCode);
  pair((row) => row.fileId, byId);
  pair((row) => row.fileId && row.ownId, byId);
  pair((row) => !row.code && byNameAndMark(row), byNameAndMark);
  pair((row) => !row.code && byNameAndId({ name: row.name, id: row.ownId }), byNameAndId);
  pair((row) => !row.code && row.name, byName);
  pair(byName, (record) => !record.code && record.name);

  const endings = new Set(records.map(({ id }) => ending(id)));
  return rows.map((row) => {
    const found = matched.get(row);
    if (found) return { id: found, isNew: false };
    let id = row.ownId;
    while (endings.has(ending(id))) id = deriveId(id);
    endings.add(ending(id));
    return { id, isNew: true };
  });
}
