import { dec, sum } from '@erp/core/money';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { receiptsText } from '@/i18n/receipts';
import { tillText } from '@/i18n/till';
import type { Bill } from '@/services/till/cart';
import { Column, Fact, Text, Touch, type Action } from '../ui';

/** What is weighed or measured counts as one item. */
const countItems = ({ lines }: Bill) =>
  sum(lines.map(({ qty }) => (qty.includes('.') ? 1 : qty))).toNumber();

interface PayBarProps {
  bill: Bill;
  /** Keeps the discount and tax to one line. */
  brief: boolean;
  onPay: Action;
}

export function PayBar({ bill, brief, onPay }: PayBarProps) {
  const t = useText(tillText);
  const words = useText(receiptsText);
  const format = useFormat();
  const total = format.money(bill.total);
  const count = countItems(bill);
  const parts = [
    bill.saleDiscount && {
      label: words('discount'),
      value: format.money(dec(bill.saleDiscount).neg()),
    },
    bill.tax.gt(0) && {
      label: words(bill.pricesIncludeTax ? 'taxIncluded' : 'tax'),
      value: format.money(bill.tax),
    },
  ].filter((part) => !!part);

  return (
    <Column gap="xs" style={styles.bar}>
      {parts.length > 0 &&
        (brief ? (
          <Text variant="caption" tone="muted" align="end" numeric>
            {dotted(...parts.map(({ label, value }) => `${label} ${value}`))}
          </Text>
        ) : (
          <Column gap="xs" style={styles.parts}>
            <Fact label={words('subtotal')} value={format.money(bill.subtotal)} />
            {parts.map((part) => (
              <Fact key={part.label} {...part} />
            ))}
          </Column>
        ))}
      <Touch
        aria-label={`${t('pay')} ${total}`}
        disabled={count === 0}
        onPress={onPay}
        style={styles.pay}
      >
        <Text variant="row" tone="onBrand">
          {t('pay')}
        </Text>
        <Text tone="onBrand" numberOfLines={1} style={styles.count}>
          {count > 0 && t('itemCount', { count })}
        </Text>
        <Text variant="section" tone="onBrand" numeric>
          {total}
        </Text>
      </Touch>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  parts: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
  pay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  count: { flex: 1 },
});
