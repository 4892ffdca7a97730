import { modules } from '@/constants/modules';
import { useCan } from './useMembership';

const RANKED_TABS = 3;
/** Added to the rank of a module that is somebody else's daily work. */
const ONLOOKER = 50;

/** The modules that the member may open, and those of them that are their tabs. */
export function useModules() {
  const can = useCan();
  const allowed = modules.filter((module) => can(module));
  const foremost = allowed
    .flatMap((module) => {
      const { tabRank, tabFor } = module;
      return typeof tabRank === 'number'
        ? { module, rank: tabRank + (can(tabFor) ? 0 : ONLOOKER) }
        : [];
    })
    .sort((a, b) => a.rank - b.rank)
    .slice(0, RANKED_TABS)
    .map(({ module }) => module);
  return { allowed, tabs: [...foremost, ...allowed.filter(({ tabRank }) => tabRank === 'always')] };
}
