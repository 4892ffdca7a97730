import type { Page, PageQuery } from '@erp/core/schemas/common';
import type { Context, Step } from './context';

export type ReadPage<Row, Ctx = Context> = (ctx: Ctx, page: PageQuery) => Promise<Page<Row>>;

/** Reads a whole list, a page to a transaction, so that tills get their turn in between. */
export async function* pagesOf<Row, Ctx>(
  caller: { step: Step<Ctx> },
  read: ReadPage<Row, Ctx>,
  limit = 500,
) {
  let cursor: string | undefined;
  do {
    const page = await caller.step((ctx) => read(ctx, { limit, cursor }));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
