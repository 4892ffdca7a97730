import { eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import { queryGlobal } from '../../db/transaction';
import { forbidden } from '../../failure';
import type { Services } from '../../services';
import { businessesOf, findUser } from './users';

const mayFound = ({ settings }: Services, email: string) =>
  settings.signUp === 'open' || settings.ownerEmails.includes(email);

/** With sign-up closed, only members, the invited and the operator's own list are let in. */
export async function maySignIn(services: Services, email: string) {
  if (mayFound(services, email)) return true;
  const [user] = await queryGlobal(services.engine, (db) =>
    db.select().from(users).where(eq(users.email, email)),
  );
  return user !== undefined && (await businessesOf(services, user.id)).length > 0;
}

export async function requireFounder(services: Services, userId: string) {
  const { email } = await queryGlobal(services.engine, (db) => findUser(db, userId));
  if (!mayFound(services, email))
    throw forbidden('sign_up_closed', 'This server takes no new businesses');
}
