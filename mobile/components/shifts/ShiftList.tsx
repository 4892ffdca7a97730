import { shiftsApi } from '@erp/core/api/shifts';
import { router } from 'expo-router';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { Row, Rows } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { promptOpenShift } from './prompts';
import { useShiftRow } from './useShiftRow';

async function openShift() {
  const shift = await promptOpenShift();
  if (shift) router.push(`/shifts/${shift.id}`);
}

export function ShiftList() {
  const t = useText(shiftsText);
  return (
    <ListScreen
      title={t('title')}
      endpoint={shiftsApi.list}
      request={{ query: { branchId: useBranches().selectedId } }}
      header={
        <>
          <BranchSwitch />
          <Rows>
            <Row
              icon="calendar-today"
              title={t('day')}
              subtitle={t('dayHelp')}
              href="/shifts/day"
            />
          </Rows>
        </>
      }
      row={useShiftRow()}
      create={{ label: t('open'), access: shiftsApi.open, onPress: openShift }}
      empty={{ icon: 'cash-register', title: t('empty'), text: t('emptyHelp') }}
    />
  );
}
