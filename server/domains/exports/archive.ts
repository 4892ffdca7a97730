import { Readable } from 'node:stream';
import { business } from '@erp/core/schemas/business';
import { getTableName } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { media } from '../../db/schema';
import { noAccess } from '../../failure';
import type { Download } from '../../http/download';
import type { Caller } from '../../http/route';
import { pagesOf, type ReadPage } from '../shared/in-steps';
import { listPage } from '../shared/paging';
import { findRow, idsOf, own } from '../shared/rows';
import { archivedTables, wholeTable } from './archived-tables';
import { asCsv, datedName } from './lists';
import { itemList } from './stock-lists';

const photoIds: ReadPage<{ id: string }> = (ctx, page) =>
  listPage(
    ctx.db.select({ id: media.id }).from(media),
    { where: own(ctx, media), by: { id: media.id } },
    page,
  );

async function* photoBytes(caller: Caller, id: string) {
  yield (await caller.step((ctx) => findRow(ctx, media, id, 'Photo'))).bytes;
}

/** Each file is read only when the archive has come to it, so memory stays flat. */
async function* archiveOf(caller: Caller): AsyncIterable<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const mtime = caller.services.clock.now();
  const add = (path: string, content: AsyncIterable<Buffer | string> | string[]) =>
    zip.addReadStreamLazy(path, { mtime, compress: !path.endsWith('.jpg') }, (give) =>
      give(
        null,
        Readable.from(content, { objectMode: false }).on('error', (error) => output.destroy(error)),
      ),
    );

  const photos: string[] = [];
  for await (const page of pagesOf(caller, photoIds)) photos.push(...idsOf(page));

  add('business.json', [JSON.stringify(business.parse(caller.business), null, 2)]);
  add('items.csv', asCsv(caller, itemList(caller, { format: 'csv' })));
  for (const table of archivedTables) {
    add(`tables/${getTableName(table)}.csv`, asCsv(caller, wholeTable(table)));
  }
  for (const id of photos) add(`photos/${id}.jpg`, photoBytes(caller, id));
  zip.end();
  yield* output;
}

export function exportBusiness(caller: Caller): Download {
  if (!caller.member.isOwner) throw noAccess();
  return { name: datedName(caller, 'business', 'zip'), content: archiveOf(caller) };
}
