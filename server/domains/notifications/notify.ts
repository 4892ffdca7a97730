import type { NoticeKind } from '@erp/core/notices/kinds';
import type { NoticeValues } from '@erp/core/notices/wording';
import { holdsAny, type Permission } from '@erp/core/permissions';
import { ne } from 'drizzle-orm';
import { inboxPreferences, members, notifications } from '../../db/schema';
import { selectMembers, withOwnerRights } from '../members/membership';
import type { BusinessContext } from '../shared/context';
import { newId, own } from '../shared/rows';

/** Whoever holds one of the permissions, and works in the branch if one is given. */
interface Holders {
  anyOf: readonly Permission[];
  branchId?: string;
}

export interface Notice {
  kind: NoticeKind;
  /** A null among the user ids is an employee who has no account, and is passed over. */
  to: { userIds: readonly (string | null)[] } | Holders;
  /** Users who need no telling, such as the one who acted. */
  except?: readonly (string | null)[];
  values: NoticeValues;
  /** The app's screen that it opens, such as `/alerts/{id}`. */
  link: string;
}

async function loadReaders(ctx: BusinessContext) {
  const [staff, preferences] = await Promise.all([
    selectMembers(ctx).where(own(ctx, members, ne(members.status, 'removed'))),
    ctx.db.select().from(inboxPreferences).where(own(ctx, inboxPreferences)),
  ]);
  const muted = new Map(preferences.map((row) => [row.userId, row.mutedBranchIds]));
  return staff.map((member) => {
    const { userId, permissions, branchIds } = withOwnerRights(ctx, member);
    const heard = branchIds.filter((branchId) => !muted.get(userId)?.includes(branchId));
    return { userId, permissions, heard };
  });
}

/** Puts each notice in its readers' inboxes, in this transaction, and tells their devices after it. */
export async function notify(ctx: BusinessContext, notices: readonly Notice[]) {
  const readers = notices.some(({ to }) => 'anyOf' in to) ? await loadReaders(ctx) : [];
  const holders = ({ anyOf, branchId }: Holders) =>
    readers
      .filter(({ permissions }) => holdsAny(permissions, anyOf))
      .filter(({ heard }) => !branchId || heard.includes(branchId))
      .map(({ userId }) => userId);

  const rows = notices.flatMap(({ to, except, ...message }) => {
    const [userIds, rights] = 'anyOf' in to ? [holders(to), to] : [to.userIds, {}];
    return [...new Set(userIds)]
      .filter((userId) => userId !== null)
      .filter((userId) => !except?.includes(userId))
      .map((userId) => ({ ...message, ...rights, id: newId(), userId, at: ctx.now }));
  });
  if (rows.length === 0) return;

  ctx.stage.insert(notifications, rows);
  ctx.announce(
    { topic: 'notifications' },
    { userIds: [...new Set(rows.map((row) => row.userId))] },
  );
}

const MAX_NAMED = 3;

/** The first few names of a bulk event, for its one message. */
export const someNames = (names: readonly string[]) =>
  names.slice(0, MAX_NAMED).join(', ') +
  (names.length > MAX_NAMED ? ` (+${names.length - MAX_NAMED})` : '');
