import type { LoanSummary } from '@erp/core/schemas/loans';
import { useCan, useMember, type Guard } from '@/hooks';

/** `useCan` for acting on a loan, which nobody but the Owner does on their own. */
export function useMayHandle({ isOwn }: LoanSummary) {
  const can = useCan();
  const { isOwner } = useMember();
  return (guard: Guard) => can(guard) && (isOwner || !isOwn);
}
