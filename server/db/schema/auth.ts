import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { businesses } from './business';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  lastBusinessId: uuid().references(() => businesses.id, { onDelete: 'set null' }),
});

const user = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Where to look for a user's member rows, which row security hides until a business is chosen. */
export const userBusinesses = pgTable(
  'user_businesses',
  {
    userId: user(),
    memberOf: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
  },
  (t) => [primaryKey({ columns: [t.userId, t.memberOf] })],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  wrongTries: integer().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: user(),
    currentBusinessId: uuid().references(() => businesses.id, { onDelete: 'cascade' }),
    device: text(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    refreshHash: text().notNull().unique('sessions_refresh_hash_unique'),
    // Kept until the new token is first used, so that a refresh whose reply was lost can be repeated.
    previousRefreshHash: text().unique('sessions_previous_refresh_hash_unique'),
    rotationSalt: text(),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);

export const attemptCounts = pgTable('attempt_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
