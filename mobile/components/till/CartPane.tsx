import type { Shortage } from '@erp/core/schemas/stock';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { tillText } from '@/i18n/till';
import type { Bill, BillLine } from '@/services/till/cart';
import { shortagesIn } from '@/services/till/stock';
import type { Station } from '@/services/till/till';
import { Chip, Icon, IconButton, Inline, Text } from '../ui';
import { CartLine } from './CartLine';
import { pickCustomer } from './CustomerPicker';
import { editSaleDiscount } from './line-prompts';
import { useStockOnHand, useTill } from './useTill';

/** The customer, and what can be done to the cart as a whole. */
export function CartBar({ bill, children }: { bill: Bill; children?: ReactNode }) {
  const t = useText(tillText);
  const { counter } = useTill();
  const { customer } = bill.cart;
  const empty = bill.lines.length === 0;
  return (
    <Inline gap="none" style={styles.bar}>
      <View style={styles.customer}>
        <Chip
          icon={customer ? 'account-check' : 'account-plus-outline'}
          label={customer?.name ?? t('customer')}
          onPress={pickCustomer}
        />
      </View>
      <IconButton
        icon="sale-outline"
        label={t('saleDiscount')}
        access="pos.discount"
        disabled={empty}
        onPress={() => editSaleDiscount(bill)}
      />
      <IconButton
        icon="pause-circle-outline"
        label={t('park')}
        disabled={empty}
        onPress={counter.park}
      />
      {children}
    </Inline>
  );
}

/** The cart's lines, scrolled to the one last added to. */
export function CartLines({
  bill,
  station,
  brief,
}: {
  bill: Bill;
  station: Station;
  brief: boolean;
}) {
  const t = useText(tillText);
  const format = useFormat();
  const list = useRef<FlashListRef<BillLine>>(null);
  const shortages = shortagesIn(bill.lines, useStockOnHand(), station);
  const latest = bill.cart.lines.findIndex(({ key }) => key === bill.cart.latest);
  const latestQty = bill.lines[latest]?.qty;
  const showLatest = () =>
    void (latest >= 0 && list.current?.scrollToIndex({ index: latest, viewPosition: 1 }));
  useEffect(showLatest, [latest, latestQty, brief]);

  const describe = ({ available, elsewhere: [other] }: Shortage) =>
    dotted(
      available === '0' ? t('soldOut') : t('onlyHere', { qty: format.quantity(available) }),
      other && t('otherHas', { name: other.name, qty: format.quantity(other.qty) }),
    );
  const warnings = new Map(shortages.map((shortage) => [shortage.itemId, describe(shortage)]));

  if (bill.lines.length === 0) {
    return (
      <Inline grow style={styles.empty}>
        <Icon name="cart-outline" tone="muted" />
        <Text tone="muted">{t('emptyCart')}</Text>
      </Inline>
    );
  }
  return (
    <FlashList
      ref={list}
      data={bill.lines}
      keyExtractor={({ entered }) => entered.key}
      renderItem={({ item: line }) => (
        <CartLine line={line} brief={brief} warning={warnings.get(line.item.id)} />
      )}
      onLoad={showLatest}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: space.lg, paddingEnd: space.sm, paddingVertical: space.xs },
  customer: { flexShrink: 1, marginEnd: 'auto' },
  empty: { justifyContent: 'center', paddingHorizontal: space.lg },
});
