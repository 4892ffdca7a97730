import type { Tokens } from '@erp/core/schemas/auth';
import { DONE } from '@erp/core/schemas/common';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { prepared, type Db } from '../../db/connection';
import { businesses, sessions, users } from '../../db/schema';
import { queryGlobal, transactGlobal } from '../../db/transaction';
import { unauthorized } from '../../failure';
import type { Services } from '../../services';
import { newId } from '../shared/rows';
import { deriveSecret, hashSecret, newSecret } from './secrets';

const TOKEN_HOURS = 12;
const REFRESH_HOURS = 90 * 24;

/** A session last refreshed before this instant is over. */
export const refreshCutoff = (now: Date) => subHours(now, REFRESH_HOURS).toISOString();

const signedOut = () => unauthorized('signed_out', 'Sign in again');

const selectSession = (db: Db) =>
  db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      businessId: sessions.currentBusinessId,
      accessStamp: businesses.accessStamp,
      justRotated: sql<boolean>`${sessions.previousRefreshHash} is not null`,
    })
    .from(sessions)
    .leftJoin(businesses, eq(businesses.id, sessions.currentBusinessId));

export type Session = Awaited<ReturnType<typeof selectSession>>[number];

const sessionByToken = prepared((db) =>
  selectSession(db)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.refreshedAt, sql.placeholder('cutoff')),
      ),
    )
    .prepare('session_by_token'),
);

export async function findSession({ engine, clock }: Services, token?: string): Promise<Session> {
  if (!token) throw signedOut();
  const cutoff = subHours(clock.now(), TOKEN_HOURS).toISOString();
  return queryGlobal(engine, async (db) => {
    const [session] = await sessionByToken(db).execute({ tokenHash: hashSecret(token), cutoff });
    if (!session) throw signedOut();
    if (session.justRotated) {
      await db
        .update(sessions)
        .set({ previousRefreshHash: null, rotationSalt: null })
        .where(eq(sessions.tokenHash, hashSecret(token)));
    }
    return session;
  });
}

export async function reloadSession({ engine }: Services, id: string): Promise<Session> {
  const [session] = await queryGlobal(engine, (db) => selectSession(db).where(eq(sessions.id, id)));
  if (!session) throw signedOut();
  return session;
}

const hashesOf = (tokens: Tokens) => ({
  tokenHash: hashSecret(tokens.token),
  refreshHash: hashSecret(tokens.refreshToken),
});

export async function startSession(
  { engine, clock }: Services,
  owner: { userId: string; currentBusinessId?: string; device?: string | null },
): Promise<Tokens> {
  const tokens = { token: newSecret(), refreshToken: newSecret() };
  const now = clock.now().toISOString();
  await queryGlobal(engine, (db) =>
    db
      .insert(sessions)
      .values({ id: newId(), ...owner, ...hashesOf(tokens), createdAt: now, refreshedAt: now }),
  );
  return tokens;
}

/** The new tokens follow from the old one and a stored salt, so a repeat gets the same pair. */
export function refreshSession({ engine, clock }: Services, refreshToken: string): Promise<Tokens> {
  const presented = hashSecret(refreshToken);
  const now = clock.now();
  return transactGlobal(engine, async (db) => {
    const [session] = await db
      .select()
      .from(sessions)
      .where(or(eq(sessions.refreshHash, presented), eq(sessions.previousRefreshHash, presented)))
      .for('update');
    if (!session || session.refreshedAt <= refreshCutoff(now)) throw signedOut();

    const rotationSalt =
      (session.previousRefreshHash === presented && session.rotationSalt) || newSecret();
    const tokens = {
      token: deriveSecret(rotationSalt, `token ${refreshToken}`),
      refreshToken: deriveSecret(rotationSalt, `refresh ${refreshToken}`),
    };
    await db
      .update(sessions)
      .set({
        ...hashesOf(tokens),
        previousRefreshHash: presented,
        rotationSalt,
        refreshedAt: now.toISOString(),
      })
      .where(eq(sessions.id, session.id));
    return tokens;
  });
}

/** Points a session at a business, which the user's next sign-in opens too. */
export async function moveSession(db: Db, session: Session, businessId: string) {
  await db
    .update(sessions)
    .set({ currentBusinessId: businessId })
    .where(eq(sessions.id, session.id));
  await db.update(users).set({ lastBusinessId: businessId }).where(eq(users.id, session.userId));
}

export async function endSession(
  { engine, events }: Services,
  { id, userId, businessId }: Pick<Session, 'id' | 'userId' | 'businessId'>,
) {
  await queryGlobal(engine, (db) => db.delete(sessions).where(eq(sessions.id, id)));
  if (businessId)
    events.publish({ businessId, event: { topic: 'access' }, audience: { userIds: [userId] } });
  return DONE;
}
