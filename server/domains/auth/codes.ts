import { DONE } from '@erp/core/schemas/common';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { signInCodes } from '../../db/schema';
import { transactGlobal } from '../../db/transaction';
import { unauthorized, unavailable } from '../../failure';
import type { Services } from '../../services';
import { countAttempts } from './attempts';
import { hashSecret, newSecret } from './secrets';
import { maySignIn } from './sign-up';

const CODE_MINUTES = 10;
const MAX_WRONG_TRIES = 5;

const hashCode = (email: string, code: string) => hashSecret(`${email} ${code}`);

export async function sendCode(services: Services, email: string, address: string) {
  const now = services.clock.now();
  const welcome = await maySignIn(services, email);
  // Anyone else meets the same answers and limits, with a code that cannot be typed.
  const code = welcome ? services.newSignInCode() : newSecret();
  const fresh = {
    codeHash: hashCode(email, code),
    expiresAt: addMinutes(now, CODE_MINUTES).toISOString(),
    wrongTries: 0,
  };
  await transactGlobal(services.engine, async (db) => {
    await countAttempts(db, now, 'codesFromAddress', address);
    await countAttempts(db, now, 'codesForEmail', email);
    await db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  });
  if (!welcome) return DONE;
  const mailed = services.mail.sendSignInCode(email, code).catch((error: unknown) => {
    services.log.error({ err: error }, 'A sign-in code could not be mailed');
    throw unavailable('mail_failed', 'The code could not be mailed: try again shortly');
  });
  // With sign-up closed, waiting for the mail would tell a stranger whose email is known.
  if (services.settings.signUp === 'open') await mailed;
  else mailed.catch(() => undefined);
  return DONE;
}

/** Uses up a code, or counts a wrong try and refuses. */
export async function redeemCode({ engine, clock }: Services, email: string, code: string) {
  const now = clock.now();
  const theirs = eq(signInCodes.email, email);
  const redeemed = await transactGlobal(engine, async (db) => {
    await countAttempts(db, now, 'wrongTriesForEmail', email, 0);
    const [sent] = await db.select().from(signInCodes).where(theirs).for('update');
    if (!sent || sent.expiresAt <= now.toISOString()) return false;

    const right = sent.codeHash === hashCode(email, code);
    const wrongTries = sent.wrongTries + 1;
    if (right || wrongTries >= MAX_WRONG_TRIES) await db.delete(signInCodes).where(theirs);
    else await db.update(signInCodes).set({ wrongTries }).where(theirs);
    if (!right) await countAttempts(db, now, 'wrongTriesForEmail', email);
    return right;
  });
  // Thrown after the commit, or the wrong try would be rolled back.
  if (!redeemed) throw unauthorized('wrong_code', 'That code is wrong or has expired');
}
