import { eachPage } from '@erp/core/paging';
import type { Page, PageQuery } from '@erp/core/schemas/common';
import type { Context, Step } from './context';

export type ReadPage<Row, Ctx = Context> = (ctx: Ctx, page: PageQuery) => Promise<Page<Row>>;

/** Reads a whole list, a page to a transaction, so that tills get their turn in between. */
export const pagesOf = <Row, Ctx>(
  caller: { step: Step<Ctx> },
  read: ReadPage<Row, Ctx>,
  limit?: number,
) => eachPage((page) => caller.step((ctx) => read(ctx, page)), limit);
