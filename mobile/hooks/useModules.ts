import { modules } from '@/constants/modules';
import { useCan } from './useMembership';

const TABS_BESIDE_HOME = 4;

/** The modules that the member may open, and those of them that are their tabs. */
export function useModules() {
  const can = useCan();
  const allowed = modules.filter((module) => can(module));
  const foremost = allowed
    .filter((module) => module.tabRank !== undefined)
    .sort((a, b) => (a.tabRank ?? 0) - (b.tabRank ?? 0))
    .slice(0, TABS_BESIDE_HOME);
  return { allowed, tabs: allowed.filter((module) => foremost.includes(module)) };
}
