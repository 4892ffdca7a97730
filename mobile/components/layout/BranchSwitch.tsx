import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Chips, type Option } from '../ui';

/** Chooses the app's branch: `selectedId` of `useBranches`, or with `single` its `working` one. */
export function BranchSwitch({ single }: { single?: boolean }) {
  const t = useText(commonText);
  const { mine, selectedId, working, select } = useBranches();
  if (mine.length < 2) return null;
  const options: Option<string | undefined>[] = mine.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Chips
      scroll
      label={t('branch')}
      options={single ? options : [{ value: undefined, label: t('allBranches') }, ...options]}
      value={single ? working?.id : selectedId}
      onChange={select}
    />
  );
}
