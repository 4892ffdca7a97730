import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { tillText } from '@/i18n/till';
import { billOf } from '@/services/till/cart';
import type { ParkedCart } from '@/services/till/counter';
import { confirm, Dialog } from '../overlays';
import { IconButton, Row } from '../ui';
import { useCounter, useItems, useTill } from './useTill';

const NAMED_LINES = 3;

export function ParkedCarts({ onClose }: { onClose: () => void }) {
  const t = useText(tillText);
  const common = useText(commonText);
  const format = useFormat();
  const business = useBusiness();
  const items = useItems();
  const { counter } = useTill();
  const carts = useCounter().parked;

  async function discard(parked: ParkedCart) {
    if (
      !(await confirm({
        title: t('discardQuestion'),
        confirmLabel: common('discard'),
        danger: true,
      }))
    )
      return;
    await counter.discard(parked);
    if (carts.length === 1) onClose();
  }

  return (
    <Dialog title={t('parkedCarts')} onClose={onClose}>
      <View style={styles.flush}>
        {carts.map((parked) => {
          const { id, customer, lines } = parked.cart;
          const names = format.list(lines.slice(0, NAMED_LINES).map(({ item }) => item.name));
          const contents = lines.length > NAMED_LINES ? `${names}…` : names;
          return (
            <Row
              key={id}
              title={customer?.name ?? contents}
              subtitle={customer && contents}
              value={format.money(billOf(parked.cart, items, business).total)}
              note={format.time(parked.at)}
              onPress={() => counter.resume(parked).then(onClose)}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  tone="muted"
                  label={common('discard')}
                  onPress={() => discard(parked)}
                />
              }
            />
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -space.lg },
});
