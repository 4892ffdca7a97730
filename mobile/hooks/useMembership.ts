import type { Access } from '@erp/core/api/endpoint';
import { holdsAny, type Permission } from '@erp/core/permissions';
import { use } from 'react';
import { MembershipContext } from '@/contexts/membership';

/** The signed-in user, their business and what they may do in it. Known offline too. */
export function useMembership() {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This component needs a signed-in member');
  return membership;
}

export const useBusiness = () => useMembership().business;
export const useMember = () => useMembership().member;

/** A permission, a list of which any one is enough, or an endpoint or module. */
export type Guard = Permission | Access | { access: Access };

export function useCan() {
  const held = use(MembershipContext)?.member.permissions ?? [];
  return function can(guard: Guard = 'member'): boolean {
    if (guard === 'public' || guard === 'user' || guard === 'member') return true;
    if (typeof guard === 'string') return held.includes(guard);
    return 'access' in guard ? can(guard.access) : holdsAny(held, guard);
  };
}
