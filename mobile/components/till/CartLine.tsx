import { dec } from '@erp/core/money';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { tillText } from '@/i18n/till';
import { stepLine, type BillLine } from '@/services/till/cart';
import { Column, IconButton, Inline, Text, Touch } from '../ui';
import { editLine } from './line-prompts';
import { useTill } from './useTill';

export const LINE_HEIGHT = 58;

interface CartLineProps {
  line: BillLine;
  /** Why the branch's stock does not cover it. */
  warning?: string;
  /** Keeps to `LINE_HEIGHT`. */
  brief: boolean;
}

function CartLineView({ line, warning, brief }: CartLineProps) {
  const t = useText(tillText);
  const common = useText(commonText);
  const format = useFormat();
  const { counter } = useTill();
  const { name, unit } = line.item;
  const { key, discount } = line.entered;
  const isLast = dec(line.qty).lte(1);
  const step = (by: string) => counter.change((cart) => stepLine(cart, key, by));
  const off =
    discount?.kind === 'percent'
      ? format.percent(discount.value)
      : format.money(line.discount ?? 0);

  return (
    <Inline role="group" aria-label={name} style={styles.line}>
      <Touch
        aria-label={t('editLine', { name })}
        onPress={() => editLine(line)}
        style={styles.words}
      >
        <Column grow gap="none">
          <Text variant="label" numberOfLines={brief ? 1 : 3}>
            {name}
          </Text>
          <Text
            variant="caption"
            tone={warning ? 'warning' : discount ? 'good' : 'muted'}
            numberOfLines={brief ? 1 : 3}
            numeric
          >
            {warning ??
              dotted(
                t(unit === 'pcs' ? 'each' : 'perUnit', { price: format.money(line.price), unit }),
                discount && t('off', { off }),
              )}
          </Text>
        </Column>
        <Text variant="label" align="end" numeric>
          {format.money(line.amount)}
        </Text>
      </Touch>
      <Inline gap="none" style={styles.stepper}>
        <IconButton
          icon={isLast ? 'trash-can-outline' : 'minus'}
          tone="neutral"
          label={isLast ? common('removeNamed', { name }) : t('oneLess', { name })}
          onPress={() => step('-1')}
        />
        <Text variant="row" align="center" aria-live="polite" numeric style={styles.qty}>
          {format.quantity(line.qty)}
        </Text>
        <IconButton icon="plus" label={t('oneMore', { name })} onPress={() => step('1')} />
      </Inline>
    </Inline>
  );
}

// A bill's lines are made anew at each scan, but each follows from these alone.
export const CartLine = memo(
  CartLineView,
  (a, b) =>
    a.line.entered === b.line.entered &&
    a.line.item === b.line.item &&
    a.warning === b.warning &&
    a.brief === b.brief,
);

const styles = StyleSheet.create({
  line: {
    minHeight: LINE_HEIGHT,
    marginHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
  },
  stepper: { borderRadius: radius.round, backgroundColor: colors.page },
  qty: { minWidth: 16, marginHorizontal: -2 },
});
