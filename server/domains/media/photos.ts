import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { eq, lt, notExists, sql } from 'drizzle-orm';
import { items, media } from '../../db/schema';
import { transactIn } from '../../db/transaction';
import { notFound } from '../../failure';
import type { Services } from '../../services';
import { getItem } from '../items/read';
import { announceItems } from '../items/write';
import type { BusinessContext, Context } from '../shared/context';
import { byId, findRow, hasRow, own } from '../shared/rows';

const folderOf = ({ businessId }: BusinessContext) => `/api/media/${businessId}/`;
const mediaUrl = (ctx: BusinessContext) => sql`${folderOf(ctx)}::text || ${media.id}`;

/** A photo that is sent again, as after a lost reply, keeps its first address. */
export async function storePhoto(ctx: Context, bytes: Buffer) {
  const [stored] = await ctx.db
    .select({ id: media.id })
    .from(media)
    .where(own(ctx, media, eq(media.bytes, bytes)));
  // Wholly random, since the address is all that guards the photo.
  const id = stored?.id ?? randomUUID();
  await ctx.db
    .insert(media)
    .values({ businessId: ctx.businessId, id, bytes, at: ctx.now })
    .onConflictDoUpdate({ target: [media.businessId, media.id], set: { at: ctx.now } });
  return { url: folderOf(ctx) + id };
}

export const findPhoto = ({ engine }: Services, businessId: string, id: string) =>
  transactIn(engine, businessId, (tx) => findRow(tx, media, id, 'Photo'));

export async function setItemPhoto(ctx: Context, id: string, url: string | null) {
  await findRow(ctx, items, id, 'Item');
  if (url !== null && !(await hasRow(ctx, media, eq(mediaUrl(ctx), url)))) {
    throw notFound('Photo', 'url');
  }
  await ctx.db
    .update(items)
    .set({ photoUrl: url, changedAt: ctx.now })
    .where(byId(ctx, items, id));
  announceItems(ctx);
  return getItem(ctx, id);
}

export async function dropUnusedPhotos(ctx: BusinessContext) {
  const itsItems = ctx.db
    .select({ id: items.id })
    .from(items)
    .where(own(ctx, items, eq(items.photoUrl, mediaUrl(ctx))));
  const isOld = lt(media.at, subDays(ctx.now, 1).toISOString());
  await ctx.db.delete(media).where(own(ctx, media, isOld, notExists(itsItems)));
}
