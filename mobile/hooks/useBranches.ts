import { useMemo } from 'react';
import { branchesOf } from '@/services/branches';
import { usePreferences } from '@/services/preferences';
import { useMembership } from './useMembership';

export function useBranches() {
  const membership = useMembership();
  const choices = usePreferences((preferences) => preferences.branches);
  return useMemo(() => branchesOf(membership, choices), [membership, choices]);
}
