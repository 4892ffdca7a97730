import type { Profile } from '@erp/core/schemas/auth';
import type { Business } from '@erp/core/schemas/business';
import type { Actor } from '@erp/core/schemas/members';
import { createContext } from 'react';

export type Membership = Profile & { business: Business; member: Actor };

export const isMembership = (profile?: Profile): profile is Membership =>
  Boolean(profile?.business && profile.member);

export const MembershipContext = createContext<Membership | null>(null);
