import type { CodeAnswer, Profile, SignedIn } from '@erp/core/schemas/auth';
import { eq, sql } from 'drizzle-orm';
import { members } from '../../db/schema';
import { queryGlobal, transactGlobal, transactIn } from '../../db/transaction';
import { notFound } from '../../failure';
import type { Services } from '../../services';
import { loadMembership } from '../members/membership';
import { own } from '../shared/rows';
import { redeemCode } from './codes';
import { moveSession, startSession, type Session } from './sessions';
import { businessesOf, findUser, userWithEmail } from './users';

async function acceptInvite(
  { engine, clock, events }: Services,
  businessId: string,
  userId: string,
) {
  await transactIn(engine, businessId, (tx) =>
    tx.db
      .update(members)
      .set({
        status: 'active',
        joinedAt: sql`coalesce(${members.joinedAt}, ${clock.now().toISOString()})`,
      })
      .where(own(tx, members, eq(members.userId, userId), eq(members.status, 'invited'))),
  );
  events.publish({ businessId, event: { topic: 'access' }, audience: { anyOf: ['admin'] } });
}

const membershipIn = async (
  { engine }: Services,
  businessId: string | null | undefined,
  userId: string,
) => (businessId ? transactIn(engine, businessId, (tx) => loadMembership(tx, userId)) : undefined);

export async function signIn(
  services: Services,
  { email, code, device }: CodeAnswer,
): Promise<SignedIn> {
  await redeemCode(services, email, code);
  const user = await queryGlobal(services.engine, (db) => userWithEmail(db, email));
  const theirs = await businessesOf(services, user.id);
  const joined = theirs.filter((business) => business.invited);
  for (const business of joined) await acceptInvite(services, business.id, user.id);

  // An invite never draws someone away from the business they were working in.
  const opened =
    theirs.find(({ id }) => id === user.lastBusinessId) ??
    theirs.find(({ invited }) => !invited) ??
    joined[0];
  const membership = await membershipIn(services, opened?.id, user.id);
  const tokens = await startSession(services, {
    userId: user.id,
    currentBusinessId: opened?.id,
    device,
  });
  if (!membership) return { ...tokens, business: null, roles: [], joined };

  const { business, member } = membership;
  const role = { ...member, id: member.roleId, businessId: business.id, name: member.roleName };
  return { ...tokens, business, roles: [role], joined };
}

export async function getProfile(services: Services, session: Session): Promise<Profile> {
  const membership = await membershipIn(services, session.businessId, session.userId);
  return {
    user: await queryGlobal(services.engine, (db) => findUser(db, session.userId)),
    business: membership?.business ?? null,
    member: membership?.member ?? null,
    branches: [...(membership?.branches ?? [])],
    businesses: await businessesOf(services, session.userId),
  };
}

export async function switchBusiness(services: Services, session: Session, businessId: string) {
  const chosen = (await businessesOf(services, session.userId)).find(({ id }) => id === businessId);
  if (!chosen) throw notFound('Business', 'businessId');
  if (chosen.invited) await acceptInvite(services, businessId, session.userId);
  await transactGlobal(services.engine, (db) => moveSession(db, session, businessId));
  return getProfile(services, { ...session, businessId });
}
