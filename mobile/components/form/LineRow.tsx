import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/constants/tokens';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Column, IconButton, Inline, Input, Text } from '../ui';
import { isSame } from './body';

interface LineRowProps {
  itemId: string;
  name: string;
  note?: string;
  error?: string;
  cells: { name: string; label: string; text: string; error?: string }[];
  onEdit: (itemId: string, texts: Record<string, string> | null) => void;
}

function Line({ itemId, name, note, cells, onEdit, ...props }: LineRowProps) {
  const t = useText(commonText);
  const error = props.error ?? cells.find((cell) => cell.error)?.error;
  return (
    <Column gap="xs">
      <Inline wrap style={styles.line}>
        <Column gap="none" style={cells.length > 1 ? styles.nameAbove : styles.nameBeside}>
          <Text variant="row">{name}</Text>
          {!!note && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
        </Column>
        {cells.map((cell) => (
          <Column key={cell.name} grow gap="none">
            <Text variant="caption" tone="muted">
              {cell.label}
            </Text>
            <Input
              small
              label={`${cell.label}: ${name}`}
              inputMode="decimal"
              selectTextOnFocus
              invalid={Boolean(cell.error)}
              value={cell.text}
              onChangeText={(text) => onEdit(itemId, { [cell.name]: text })}
            />
          </Column>
        ))}
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('removeNamed', { name })}
          onPress={() => onEdit(itemId, null)}
        />
      </Inline>
      {!!error && (
        <Text role="alert" tone="bad">
          {error}
        </Text>
      )}
      <Divider style={styles.divider} />
    </Column>
  );
}

/** A keystroke redraws only its own line, however many there are. */
export const LineRow = memo(
  Line,
  (before, now) => before.onEdit === now.onEdit && isSame(before, now),
);

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', rowGap: space.xs },
  nameAbove: { width: '100%' },
  nameBeside: { flex: 2, alignSelf: 'center' },
  divider: { marginTop: space.sm },
});
