import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { useCan } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { tillText } from '@/i18n/till';
import { useKeys } from '@/platform/keys';
import type { Bill } from '@/services/till/cart';
import { Inline, Pill, Text, toast } from '../ui';
import { pickCustomer } from './CustomerPicker';
import { editLine, editSaleDiscount } from './line-prompts';
import { useTill } from './useTill';

interface ShortcutsProps {
  bill: Bill;
  listening: boolean;
  /** Whether the keys are listed. They work either way. */
  shown: boolean;
  onPay: () => Promise<void>;
}

/** The till's function keys. */
export function Shortcuts({ bill, listening, shown, onPay }: ShortcutsProps) {
  const t = useText(tillText);
  const common = useText(commonText);
  const can = useCan();
  const { counter } = useTill();
  const line =
    bill.lines.find(({ entered }) => entered.key === bill.cart.latest) ?? bill.lines.at(-1);
  const shortcuts = [
    { key: 'F2', label: common('quantity'), act: () => line && editLine(line) },
    { key: 'F4', label: t('customer'), act: pickCustomer },
    can('pos.discount') && {
      key: 'F7',
      label: t('discount'),
      act: () => line && editSaleDiscount(bill),
    },
    { key: 'F8', label: t('park'), act: counter.park },
    { key: 'F9', label: t('pay'), act: () => line && onPay() },
  ].filter((shortcut) => !!shortcut);

  useKeys(({ key }) => {
    const shortcut = listening ? shortcuts.find((each) => each.key === key) : undefined;
    shortcut?.act()?.catch((error: unknown) => toast.error(error));
    return shortcut !== undefined;
  });

  if (!shown) return null;
  return (
    <Inline gap="lg" wrap style={styles.legend}>
      {shortcuts.map(({ key, label }) => (
        <Inline key={key} gap="xs">
          <Pill label={key} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: {
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
