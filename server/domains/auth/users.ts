import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { users } from '../../db/schema';
import { only } from '../shared/rows';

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
