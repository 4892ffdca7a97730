import type { NotificationPreferences } from '@erp/core/schemas/notifications';
import { eq } from 'drizzle-orm';
import { inboxPreferences } from '../../db/schema';
import { requireBranch, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { own } from '../shared/rows';
import { announceInbox } from './inbox';

const DEFAULTS: NotificationPreferences = {
  mutedBranchIds: [],
  phone: true,
  digestHour: null,
  quietHours: null,
  language: 'en',
};

export async function getPreferences(ctx: Context): Promise<NotificationPreferences> {
  const [saved = DEFAULTS] = await ctx.db
    .select()
    .from(inboxPreferences)
    .where(own(ctx, inboxPreferences, eq(inboxPreferences.userId, ctx.member.userId)));
  return { ...saved, mutedBranchIds: saved.mutedBranchIds.filter((id) => worksIn(ctx, id)) };
}

export async function changePreferences(ctx: Context, changes: Partial<NotificationPreferences>) {
  const { userId } = ctx.member;
  for (const id of changes.mutedBranchIds ?? []) requireBranch(ctx, id, 'mutedBranchIds');
  ctx.lock(`inbox ${userId}`);
  const preferences = { ...(await getPreferences(ctx)), ...changes };
  ctx.stage.upsert(inboxPreferences, [{ ...preferences, userId }]);
  announceInbox(ctx);
  return preferences;
}
