import { hash } from 'node:crypto';
import { OWNER_ROLE, rolePresets } from '@erp/core/role-presets';
import type { Business, NewBusiness } from '@erp/core/schemas/business';
import { branches, businesses, members, requests, roles, userBusinesses } from '../../db/schema';
import { transactIn, type Transaction } from '../../db/transaction';
import type { Services } from '../../services';
import { createDefaultAccounts } from '../accounts/system-accounts';
import { moveSession, type Session } from '../auth/sessions';
import { requireFounder } from '../auth/sign-up';
import { findUser, nameFromEmail } from '../auth/users';
import { createStartingLoanKinds } from '../loans/kinds';
import { idReused } from '../shared/once';
import { byId, newId } from '../shared/rows';
import { decimalsOf } from './settings';

export async function createBusiness(
  services: Services,
  session: Session,
  input: NewBusiness,
): Promise<Business> {
  await requireFounder(services, session.userId);
  const { engine, clock } = services;
  const { branchName, ...details } = input;
  const by = session.userId;
  const fingerprint = hash('sha256', by + JSON.stringify(input), 'base64url');

  return transactIn(engine, input.id, async (tx) => {
    const [business] = await tx.db
      .insert(businesses)
      .values({ ...details, decimals: decimalsOf(input.currency), ownerId: by })
      .onConflictDoNothing()
      .returning();
    if (!business) {
      // The caller is no member until this is done, so a repeat is recognised here.
      const [first] = await tx.db
        .select()
        .from(requests)
        .where(byId(tx, requests, input.id));
      if (first?.fingerprint !== fingerprint) throw idReused();
      return JSON.parse(first.reply) as Business;
    }
    tx.stage.insert(requests, [{ id: input.id, fingerprint, reply: JSON.stringify(business), by }]);
    tx.stage.insert(branches, [{ id: newId(), name: branchName, position: 1 }]);
    createDefaultAccounts(tx);
    createStartingLoanKinds(tx);
    await installOwner(tx, by, clock.now().toISOString());
    await moveSession(tx.db, session, business.id);
    return business;
  });
}

async function installOwner(tx: Transaction, userId: string, joinedAt: string) {
  const { email } = await findUser(tx.db, userId);
  const roleId = newId();
  tx.stage.insert(
    roles,
    Object.entries(rolePresets).map(([name, permissions]) => {
      const isOwner = name === OWNER_ROLE;
      return { id: isOwner ? roleId : newId(), name, permissions: [...permissions], isOwner };
    }),
  );
  tx.stage.insert(members, [
    {
      id: newId(),
      userId,
      email,
      name: nameFromEmail(email),
      roleId,
      branchIds: [],
      status: 'active',
      joinedAt,
    },
  ]);
  await tx.db.insert(userBusinesses).values({ userId, memberOf: tx.businessId });
}
