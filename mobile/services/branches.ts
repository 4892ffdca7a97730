import { isMembership, type Membership } from '@/contexts/membership';
import { usePreferences } from './preferences';
import { activeProfile } from './sessions';

export function branchesOf(
  { business, member, branches }: Membership,
  choices = usePreferences.getState().branches,
) {
  const choice = choices[business.id];
  const open = branches.filter((branch) => !branch.archived);
  const mine = open.filter((branch) => member.isOwner || member.branchIds.includes(branch.id));
  const chosen = mine.find((branch) => branch.id === choice?.branchId);
  const working = chosen ?? mine[0];
  const viewsAll = mine.length > 1 && (!chosen || choice?.all);
  const names = new Map(branches.map(({ id, name }) => [id, name]));
  return {
    /** Every branch that is not archived. */
    open,
    /** Those of them in which the member works. */
    mine,
    /** The branch in view, or undefined for all of the member's. */
    selectedId: viewsAll ? undefined : working?.id,
    /** Where work that needs one branch is done: the last one chosen, else the first. */
    working,
    nameOf: (branchId: string) => names.get(branchId) ?? '',
    select: (branchId: string | undefined) =>
      void usePreferences.setState({
        branches: {
          ...choices,
          [business.id]: { branchId: branchId ?? choice?.branchId, all: !branchId },
        },
      }),
  };
}

export function workingBranchId() {
  const profile = activeProfile();
  return isMembership(profile) ? branchesOf(profile).working?.id : undefined;
}
