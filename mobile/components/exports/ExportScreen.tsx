import {
  exportedLists,
  exportsAnyList,
  listExportsApi,
  type ExportedList,
} from '@erp/core/api/exports';
import { datedExport, type ExportQuery } from '@erp/core/schemas/exports';
import { useState } from 'react';
import { BranchSwitch, Screen } from '@/components/layout';
import { usualPeriods } from '@/components/reports/period';
import { PeriodPicker } from '@/components/reports/PeriodPicker';
import { Button, Chips, Labelled, Section } from '@/components/ui';
import { useBranches, useCan, useFormat, useMember } from '@/hooks';
import { useText } from '@/i18n';
import { exportsText } from '@/i18n/exports';
import { exportList } from '@/services/exports';
import { ArchiveButton } from './ArchiveButton';

const FORMATS = ['xlsx', 'csv'] as const;

export function ExportScreen() {
  const t = useText(exportsText);
  const can = useCan();
  const { isOwner } = useMember();
  const { selectedId: branchId } = useBranches();
  const lists = exportedLists.filter((name) => can(listExportsApi[name]));

  const [list, setList] = useState<ExportedList>(lists[0] ?? 'items');
  const [format, setFormat] = useState<ExportQuery['format']>('xlsx');
  const [period, setPeriod] = useState(usualPeriods(useFormat().today()).thisMonth);
  const isDated = listExportsApi[list].query === datedExport;

  return (
    <Screen title={t('title')} access={exportsAnyList} needsConnection>
      <BranchSwitch />
      <Labelled label={t('list')}>
        <Chips
          label={t('list')}
          options={lists.map((value) => ({ value, label: t(`list.${value}`) }))}
          value={list}
          onChange={setList}
        />
      </Labelled>
      {isDated && <PeriodPicker period={period} onChange={setPeriod} />}
      <Labelled label={t('format')}>
        <Chips
          label={t('format')}
          options={FORMATS.map((value) => ({ value, label: t(value) }))}
          value={format}
          onChange={setFormat}
        />
      </Labelled>
      <Button
        icon="tray-arrow-down"
        label={t('exportList')}
        onPress={() => exportList(list, { format, branchId, ...(isDated && period) })}
      />
      {isOwner && (
        <Section title={t('business')} hint={t('businessHelp')}>
          <ArchiveButton />
        </Section>
      )}
    </Screen>
  );
}
