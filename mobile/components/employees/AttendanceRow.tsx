import {
  attendanceStatuses,
  type AttendanceSheet,
  type AttendanceStatus,
} from '@erp/core/schemas/attendance';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Inline, Text, Touch } from '@/components/ui';
import { colors, radius, sizes, space, tones } from '@/constants/tokens';
import { useText } from '@/i18n';
import { employeesText } from '@/i18n/employees';

const statusTones = { present: 'good', late: 'warning', absent: 'bad', leave: 'brand' } as const;

interface AttendanceRowProps {
  entry: AttendanceSheet['entries'][number];
  locked: boolean;
  onMark: (status: AttendanceStatus | null) => Promise<void>;
}

/** A tap is saved at once, and a second tap on the same status clears it. */
export function AttendanceRow({ entry, locked, onMark }: AttendanceRowProps) {
  const t = useText(employeesText);
  const [saving, setSaving] = useState<{ status: AttendanceStatus | null }>();
  const shown = (saving ?? entry).status;

  function choose(status: AttendanceStatus | null) {
    const choice = { status };
    setSaving(choice);
    return onMark(status).finally(() =>
      setSaving((latest) => (latest === choice ? undefined : latest)),
    );
  }

  return (
    <Card style={styles.card}>
      <Inline spread wrap gap="xs">
        <Text variant="row" style={styles.words}>
          {entry.name}
        </Text>
        {!!entry.jobTitle && (
          <Text tone="muted" style={styles.words}>
            {entry.jobTitle}
          </Text>
        )}
      </Inline>
      <Inline role="radiogroup" aria-label={entry.name} gap="xs" wrap>
        {attendanceStatuses.map((status) => {
          const tone = status === shown ? statusTones[status] : undefined;
          return (
            <Touch
              key={status}
              role="radio"
              aria-checked={Boolean(tone)}
              disabled={locked && !tone}
              onPress={locked ? undefined : () => choose(tone ? null : status)}
              style={[
                styles.choice,
                tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
              ]}
            >
              <Text variant="label" align="center" tone={tone ?? 'neutral'}>
                {t(`status.${status}`)}
              </Text>
            </Touch>
          );
        })}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, marginBottom: space.sm },
  words: { flexShrink: 1 },
  choice: {
    flexGrow: 1,
    minWidth: '23%',
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    minHeight: sizes.touch,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
});
