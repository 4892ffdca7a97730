import { z } from 'zod';
import { branch, business } from './business';
import { digits, email, id, optionalText, requiredText } from './common';
import { actor, role } from './members';

export const codeRequest = z.strictObject({ email });

export const codeAnswer = z.strictObject({ email, code: digits(6), device: optionalText() });
export type CodeAnswer = z.output<typeof codeAnswer>;

export const refreshRequest = z.strictObject({ refreshToken: requiredText() });

export const tokens = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

export const signedIn = tokens.extend({
  business: business.nullable(),
  roles: z.array(role),
  /** The businesses whose invites this sign-in accepted. */
  joined: z.array(z.object({ id, name: z.string(), ownerEmail: z.string() })),
});
export type SignedIn = z.output<typeof signedIn>;

export const profile = z.object({
  user: z.object({ id, email: z.string() }),
  business: business.nullable(),
  member: actor.nullable(),
  /** All the business's branches; `member.branchIds` says which are the caller's. */
  branches: z.array(branch),
  businesses: z.array(z.object({ id, name: z.string(), invited: z.boolean() })),
});
export type Profile = z.output<typeof profile>;
