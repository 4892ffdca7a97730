import { TZDate } from '@date-fns/tz';
import type { Cell } from '@erp/core/rules/imports/table';
import type { ExportQuery } from '@erp/core/schemas/exports';
import { lightFormat } from 'date-fns/lightFormat';
import { and, gte, lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Membership, Premises } from '../shared/context';
import type { ReadPage } from '../shared/in-steps';
import { mapPage } from '../shared/paging';

/** A list as one caller may see it. */
export type List = (
  caller: Membership,
  query: ExportQuery,
) => { titles: string[]; read: ReadPage<Cell[]> };

type Column<Row> = (row: Row) => Cell | null;

/** Columns go by their titles. One that is `false` is left out. */
export function tableOf<Row>(read: ReadPage<Row>, columns: Record<string, Column<Row> | false>) {
  const shown = Object.entries(columns).flatMap(([title, cell]) => (cell ? { title, cell } : []));
  const readCells: ReadPage<Cell[]> = async (ctx, page) =>
    mapPage(await read(ctx, page), (row) => shown.map(({ cell }) => cell(row) ?? ''));
  return { titles: shown.map(({ title }) => title), read: readCells };
}

export const figure = (value: string | number | null): Cell =>
  value === null ? '' : { stored: String(value) };

export const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');

export const branchName = ({ branches }: Premises, id: string | null) =>
  branches.find((branch) => branch.id === id)?.name ?? '';

export const localTime = ({ business }: Premises, instant: string) =>
  lightFormat(new TZDate(instant, business.timeZone), 'yyyy-MM-dd HH:mm:ss');

export const inPeriod = (day: PgColumn, { from, to }: ExportQuery) =>
  and(from ? gte(day, from) : undefined, to ? lte(day, to) : undefined);
