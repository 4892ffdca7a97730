import { randomUUID } from 'node:crypto';
import { eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { businesses, members, userBusinesses, users } from '../../db/schema';
import { queryGlobal, transactIn } from '../../db/transaction';
import type { Services } from '../../services';
import { only, own } from '../shared/rows';

export const userWithEmail = async (db: Db, email: string) =>
  only(
    await db
      .insert(users)
      // A random id: one that held a time would tell an inviter whether the email was known.
      .values({ id: randomUUID(), email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );

export const findUser = async (db: Db, id: string) =>
  only(await db.select().from(users).where(eq(users.id, id)));

/** What a member is called until someone gives their name. */
export const nameFromEmail = (email: string) => email.slice(0, email.lastIndexOf('@'));

/** The businesses that a user belongs to or is invited to. */
export async function businessesOf({ engine }: Services, userId: string) {
  const links = await queryGlobal(engine, (db) =>
    db.select().from(userBusinesses).where(eq(userBusinesses.userId, userId)),
  );
  const found = [];
  for (const { memberOf } of links) {
    const rows = await transactIn(engine, memberOf, (tx) =>
      tx.db
        .select({
          id: businesses.id,
          name: businesses.name,
          ownerEmail: sql<string>`coalesce(${users.email}, '')`,
          invited: sql<boolean>`${members.status} = 'invited'`,
        })
        .from(members)
        .innerJoin(businesses, eq(businesses.id, members.businessId))
        .leftJoin(users, eq(users.id, businesses.ownerId))
        .where(own(tx, members, eq(members.userId, userId), ne(members.status, 'removed'))),
    );
    found.push(...rows);
  }
  return found.sort((a, b) => a.name.localeCompare(b.name));
}
