import { z } from 'zod';
import { id, instant } from './common';

/** One user's sign-in on one device. */
export const device = z.object({
  id,
  name: z.string().nullable(),
  userId: id,
  userName: z.string(),
  signedInAt: instant,
  /** A device in use renews its token at least twice a day. */
  renewedAt: instant,
  /** Whether it is the one that asks. */
  current: z.boolean(),
});
export type Device = z.output<typeof device>;
