import type { Page, PageQuery } from './schemas/common';

type ReadPage<Row> = (query: PageQuery) => Promise<Page<Row>>;

/** Walks a list from its first page to its last. */
export async function* eachPage<Row>(read: ReadPage<Row>, limit = 500) {
  let cursor: string | undefined;
  do {
    const page = await read({ limit, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function everyRow<Row>(read: ReadPage<Row>) {
  const rows: Row[] = [];
  for await (const page of eachPage(read)) rows.push(...page);
  return rows;
}
