import { itemsApi } from '@erp/core/api/items';
import { dec } from '@erp/core/money';
import { quantityOrZero } from '@erp/core/schemas/common';
import type { itemQuery, StockedItem } from '@erp/core/schemas/items';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { z } from 'zod';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { pickRecord } from '../overlays';
import { Actions, Column, IconButton, Inline, Input, Text } from '../ui';

type LineItem = Pick<StockedItem, 'id' | 'name'> & Partial<StockedItem>;

/** The item, its id under `itemKey`, and a text for each column. */
export type ItemLine = { _item: LineItem } & Record<string, unknown>;

export interface LineColumn {
  name: string;
  label: string;
  initial?: (item: StockedItem) => string | undefined;
}

export interface LinesOptions {
  /** The first is the quantity, which each further scan raises by one. By default, only `qty`. */
  columns?: [LineColumn, ...LineColumn[]];
  itemKey?: string;
  /** Narrows the items on offer. */
  itemFilter?: z.input<typeof itemQuery>;
  /** Under an item's name, such as its stock. */
  describe?: (item: LineItem) => string | undefined;
}

interface LinesEditorProps extends LinesOptions {
  lines: ItemLine[];
  onChange: (lines: ItemLine[]) => void;
  errorAt?: (path: string) => string | undefined;
}

/** Items with their quantities, added by search or by scan. */
export function LinesEditor({
  lines,
  onChange,
  errorAt,
  itemKey = 'itemId',
  itemFilter,
  describe,
  ...props
}: LinesEditorProps) {
  const t = useText(commonText);
  const columns = props.columns ?? [{ name: 'qty', label: t('quantity') }];
  const counted = columns[0].name;
  // The scanner stays open over many renders, and each scan builds on the last.
  const latest = useRef(lines);
  useEffect(() => void (latest.current = lines), [lines]);

  function change(next: ItemLine[]) {
    latest.current = next;
    onChange(next);
  }

  const edit = (index: number, name: string, text: string) =>
    change(latest.current.map((line, at) => (at === index ? { ...line, [name]: text } : line)));

  function add(item: StockedItem) {
    const index = latest.current.findIndex((line) => line._item.id === item.id);
    if (index >= 0) {
      const soFar = quantityOrZero.safeParse(latest.current[index]?.[counted]).data ?? 0;
      return edit(index, counted, dec(soFar).plus(1).toFixed());
    }
    const texts = columns.map(({ name, initial }) => [
      name,
      initial?.(item) ?? (name === counted ? '1' : ''),
    ]);
    change([...latest.current, { _item: item, [itemKey]: item.id, ...Object.fromEntries(texts) }]);
  }

  async function search() {
    const item = await pickRecord(itemsApi.list, {
      title: t('addItem'),
      request: { query: itemFilter },
      row: (found) => ({ title: found.name, subtitle: dotted(found.sku, describe?.(found)) }),
    });
    if (item) add(item);
  }

  return (
    <Column>
      {lines.map((line, index) => {
        const { id, name } = line._item;
        const note = describe?.(line._item);
        const faults = [
          index,
          ...[itemKey, ...columns.map((column) => column.name)].map((key) => `${index}.${key}`),
        ].map((path) => errorAt?.(String(path)));
        const fault = faults.find(Boolean);
        return (
          <Column key={id} gap="xs">
            <Inline wrap style={styles.line}>
              <Column gap="none" style={columns.length > 1 ? styles.nameAbove : styles.nameBeside}>
                <Text variant="row">{name}</Text>
                {!!note && (
                  <Text variant="caption" tone="muted">
                    {note}
                  </Text>
                )}
              </Column>
              {columns.map((column) => (
                <Column key={column.name} grow gap="none">
                  <Text variant="caption" tone="muted">
                    {column.label}
                  </Text>
                  <Input
                    small
                    label={`${column.label}: ${name}`}
                    inputMode="decimal"
                    selectTextOnFocus
                    invalid={Boolean(errorAt?.(`${index}.${column.name}`))}
                    value={String(line[column.name] ?? '')}
                    onChangeText={(text) => edit(index, column.name, text)}
                  />
                </Column>
              ))}
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('removeNamed', { name })}
                onPress={() => change(lines.filter((other) => other !== line))}
              />
            </Inline>
            {!!fault && (
              <Text role="alert" tone="bad">
                {fault}
              </Text>
            )}
            <Divider style={styles.divider} />
          </Column>
        );
      })}
      <Actions actions={[{ label: t('addItem'), icon: 'plus', onPress: () => void search() }]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', rowGap: 4 },
  nameAbove: { width: '100%' },
  nameBeside: { flex: 2, alignSelf: 'center' },
  divider: { marginTop: 8 },
});
