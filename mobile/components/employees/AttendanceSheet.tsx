import { attendanceApi } from '@erp/core/api/attendance';
import { shiftDay } from '@erp/core/calendar';
import type { AttendanceMarks } from '@erp/core/schemas/attendance';
import { day } from '@erp/core/schemas/common';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BranchSwitch, Screen } from '@/components/layout';
import {
  Button,
  Column,
  Empty,
  IconButton,
  Inline,
  Loaded,
  Notice,
  Progress,
  Text,
  usableData,
} from '@/components/ui';
import { space } from '@/constants/tokens';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { employeesText } from '@/i18n/employees';
import { dotted } from '@/i18n/format';
import { DateInput } from '@/platform/DateInput';
import { write } from '@/services/api';
import { AttendanceRow } from './AttendanceRow';

export function AttendanceSheet() {
  const t = useText(employeesText);
  const common = useText(commonText);
  const format = useFormat();
  const { working } = useBranches();
  const [typed, setTyped] = useState(format.today);
  const date = day.safeParse(typed).data ?? format.today();
  const query = { branchId: working?.id ?? '', date };
  const read = useApiQuery(attendanceApi.sheet, { query });
  const { entries = [], locked = false } = usableData(read) ?? {};
  const unmarked = entries.filter(({ status }) => !status);
  const marked = entries.length - unmarked.length;
  const progress = t('marked', { marked, all: entries.length });

  async function mark(marks: AttendanceMarks['entries']) {
    await write(attendanceApi.mark, { body: { ...query, entries: marks } });
    await read.refetch();
  }

  return (
    <Screen
      title={t('attendance')}
      subtitle={dotted(working?.name, format.weekday(date), format.day(date))}
      scroll={false}
      needsConnection={entries.length > 0}
      footer={
        !locked &&
        entries.length > 0 && (
          <>
            <Inline gap="md">
              <Text variant="label" tone={unmarked.length ? 'muted' : 'good'} numeric>
                {progress}
              </Text>
              <Column grow>
                <Progress label={progress} value={marked} of={entries.length} tone="good" />
              </Column>
            </Inline>
            {unmarked.length > 0 && (
              <Button
                icon="check-all"
                label={t(marked ? 'restPresent' : 'allPresent')}
                onPress={() =>
                  mark(unmarked.map(({ employeeId }) => ({ employeeId, status: 'present' })))
                }
              />
            )}
          </>
        )
      }
    >
      <Column gap="xs" style={styles.controls}>
        <Inline gap="xs">
          <IconButton
            icon="chevron-left"
            label={t('previousDay')}
            onPress={() => setTyped(shiftDay(date, -1))}
          />
          <Column grow>
            <DateInput label={common('date')} value={typed} onChange={setTyped} />
          </Column>
          <IconButton
            icon="chevron-right"
            label={t('nextDay')}
            onPress={() => setTyped(shiftDay(date, 1))}
          />
        </Inline>
        <BranchSwitch single />
        {locked && <Notice tone="neutral" icon="lock-outline" text={t('sheetLocked')} />}
      </Column>
      <FlashList
        data={entries}
        keyExtractor={({ employeeId }) => employeeId}
        renderItem={({ item }) => (
          <AttendanceRow
            key={item.employeeId + date}
            entry={item}
            locked={locked}
            onMark={(status) => mark([{ employeeId: item.employeeId, status }])}
          />
        )}
        ListEmptyComponent={
          <Loaded query={read}>
            {() => (
              <Empty
                icon="calendar-check-outline"
                title={t('nobodyOnSheet')}
                action={{
                  label: t('add'),
                  icon: 'plus',
                  onPress: () => router.push('/employees/new'),
                }}
              />
            )}
          </Loaded>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
