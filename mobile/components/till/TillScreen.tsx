import { useMemo } from 'react';
import { useBranches, useMember } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { tillText } from '@/i18n/till';
import { useDrawers } from '@/services/shifts';
import type { Station } from '@/services/till/till';
import { Screen } from '../layout';
import { Empty } from '../ui';
import { Counter } from './Counter';
import { TillActions } from './TillActions';

export function TillScreen() {
  const t = useText(tillText);
  const member = useMember();
  const { working, open } = useBranches();
  const shiftId = useDrawers((drawers) => working && drawers[working.id]);
  const station = useMemo<Station | undefined>(
    () => working && { member, branchId: working.id, branches: open, shiftId },
    [member, working, open, shiftId],
  );
  return (
    <Screen
      title={t('title')}
      subtitle={dotted(working?.name, member.name)}
      access="pos.sell"
      actions={<TillActions />}
      scroll={false}
      fullWidth
    >
      {station ? (
        <Counter station={station} />
      ) : (
        <Empty icon="store-off-outline" title={t('noBranch')} text={t('noBranchHelp')} />
      )}
    </Screen>
  );
}
