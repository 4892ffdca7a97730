import { itemsApi } from '@erp/core/api/items';
import { dec } from '@erp/core/money';
import { quantityOrZero } from '@erp/core/schemas/common';
import type { itemQuery, StockedItem } from '@erp/core/schemas/items';
import { useCallback, useEffect, useRef } from 'react';
import type { z } from 'zod';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { call } from '@/services/api';
import { pickRecord } from '../overlays';
import { scanMany } from '../scanner';
import { Actions, Column } from '../ui';
import { asText } from './body';
import { LineRow } from './LineRow';

type ItemOnLine = Pick<StockedItem, 'id' | 'name'> & Partial<StockedItem>;

/** The item, its id under `itemKey`, and a text for each column. */
export type ItemLine = { _item: ItemOnLine } & Record<string, unknown>;

export interface LineColumn {
  name: string;
  label: string;
  initial?: (item: StockedItem) => string | undefined;
}

export interface LinesOptions {
  /** The first is the quantity, which each further scan raises by one. By default, only `qty`. */
  columns?: [LineColumn, ...LineColumn[]];
  itemKey?: string;
  /** Lines can be changed or removed, but none added. */
  closed?: boolean;
  /** Narrows the items on offer. */
  itemFilter?: z.input<typeof itemQuery>;
  /** Under an item's name, such as its stock. */
  describe?: (item: ItemOnLine) => string | undefined;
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
  ...options
}: LinesEditorProps) {
  const t = useText(commonText);
  const { columns = [{ name: 'qty', label: t('quantity') }], itemFilter, describe } = options;
  const counted = columns[0].name;
  // The scanner stays open over many renders, and each scan builds on the last.
  const latest = useRef(lines);
  useEffect(() => void (latest.current = lines), [lines]);

  /** Merges texts into an item's line, or with null removes it. */
  const edit = useCallback(
    (itemId: string, texts: Record<string, string> | null) => {
      latest.current = latest.current.flatMap((line) => {
        if (line._item.id !== itemId) return line;
        return texts ? { ...line, ...texts } : [];
      });
      onChange(latest.current);
    },
    [onChange],
  );

  function addOne(item: StockedItem) {
    const line = latest.current.find(({ _item }) => _item.id === item.id);
    if (line) {
      const qty = dec(quantityOrZero.safeParse(line[counted]).data ?? 0)
        .plus(1)
        .toFixed();
      edit(item.id, { [counted]: qty });
      return qty;
    }
    const texts = Object.fromEntries(
      columns.map(({ name, initial }) => [name, initial?.(item) ?? (name === counted ? '1' : '')]),
    );
    latest.current = [...latest.current, { _item: item, [itemKey]: item.id, ...texts }];
    onChange(latest.current);
    return texts[counted];
  }

  async function search() {
    const item = await pickRecord(itemsApi.list, {
      title: t('addItem'),
      request: { query: itemFilter },
      row: (found) => ({ title: found.name, subtitle: dotted(found.sku, describe?.(found)) }),
    });
    if (item) addOne(item);
  }

  async function addScanned(barcode: string) {
    const [item] = (await call(itemsApi.list, { query: { ...itemFilter, barcode } })).items;
    return item
      ? { text: `${item.name} × ${addOne(item)}` }
      : { text: t('itemNotFound'), failed: true };
  }

  return (
    <Column>
      {lines.map((line, index) => (
        <LineRow
          key={line._item.id}
          itemId={line._item.id}
          name={line._item.name}
          note={describe?.(line._item)}
          error={errorAt?.(String(index)) ?? errorAt?.(`${index}.${itemKey}`)}
          cells={columns.map(({ name, label }) => ({
            name,
            label,
            text: asText(line[name]),
            error: errorAt?.(`${index}.${name}`),
          }))}
          onEdit={edit}
        />
      ))}
      {!options.closed && (
        <Actions
          actions={[
            { label: t('addItem'), icon: 'plus', onPress: search },
            { label: t('scan'), icon: 'barcode-scan', onPress: () => scanMany(addScanned) },
          ]}
        />
      )}
    </Column>
  );
}
