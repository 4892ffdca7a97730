import { hourIn } from '@erp/core/calendar';
import { addMinutes } from 'date-fns/addMinutes';
import { eq, isNull, lt, lte, or } from 'drizzle-orm';
import { digests, inboxPreferences } from '../../db/schema';
import type { Services } from '../../services';
import { findMemberByUser } from '../members/membership';
import { perform, type BusinessContext, type Premises } from '../shared/context';
import { own } from '../shared/rows';
import { writeDigest } from './digest-text';

const RETRY_MINUTES = 10;

/** Takes the next digest that is due, so that no other server sends it, and writes its mail. */
async function claimNext(ctx: BusinessContext) {
  ctx.lock('digests');
  const { userId, digestHour, language, mutedBranchIds } = inboxPreferences;
  const { sentOn, sentAt, retryAt } = digests;
  const [due] = await ctx.db
    .select({ userId, language, mutedBranchIds, sentOn, sentAt })
    .from(inboxPreferences)
    .leftJoin(digests, own(ctx, digests, eq(digests.userId, userId)))
    .where(
      own(
        ctx,
        inboxPreferences,
        lte(digestHour, hourIn(ctx.business.timeZone, new Date(ctx.now))),
        or(isNull(sentOn), lt(sentOn, ctx.today)),
        or(isNull(retryAt), lte(retryAt, ctx.now)),
      ),
    )
    .limit(1);
  if (!due) return undefined;

  ctx.stage.upsert(digests, [
    { ...due, retryAt: addMinutes(ctx.now, RETRY_MINUTES).toISOString() },
  ]);
  const member = await findMemberByUser(ctx, due.userId);
  return {
    mail:
      member?.status === 'active'
        ? await writeDigest({ ...ctx, member }, { ...due, ...member })
        : undefined,
    done: { userId: due.userId, sentOn: ctx.today, sentAt: ctx.now, retryAt: null },
  };
}

/** Mail goes out between transactions, so a mail server that hangs holds no connection or lock. */
export async function sendDigests(services: Services, premises: Premises) {
  for (;;) {
    const claimed = await perform(services, premises, claimNext);
    if (!claimed) return;
    try {
      if (claimed.mail) await services.mail.send(claimed.mail);
    } catch (err) {
      return services.log.warn({ err }, 'A daily email could not be sent, and will be tried again');
    }
    await perform(services, premises, (ctx) =>
      Promise.resolve(ctx.stage.upsert(digests, [claimed.done])),
    );
  }
}
