import type { ActivityAction } from '@erp/core/schemas/activity';
import { activities } from '../../db/schema';
import type { Context } from './context';
import { newId } from './rows';

interface Activity {
  action: ActivityAction;
  subjectId: string;
  /** The subject's name or number, as it was then. */
  subject: string;
  branchId?: string;
  details?: { from?: string | null; to?: string | null; amount?: string; reason?: string };
}

/** Adds a line to the activity log. */
export function audit(ctx: Context, activity: Activity) {
  ctx.stage.insert(activities, [
    { details: {}, ...activity, id: newId(), at: ctx.now, by: ctx.member.userId },
  ]);
}
