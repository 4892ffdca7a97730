import { dec, greatest, least, ZERO } from '@erp/core/money';
import { returnableQty, type WantedBack } from '@erp/core/rules/refunds';
import { quantityOrZero } from '@erp/core/schemas/common';
import type { SaleLine } from '@erp/core/schemas/sales';
import { StyleSheet } from 'react-native';
import type { CustomControl } from '@/components/form';
import { Button, CheckRow, Column, IconButton, Inline, Input, Text } from '@/components/ui';
import { colors, space } from '@/constants/tokens';
import { useLargeText } from '@/hooks';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';

/** Whether anything, even a mistake, is entered for the line. */
export const isPicked = ({ qty }: Partial<WantedBack>) =>
  !!qty && quantityOrZero.safeParse(qty).data !== '0';

interface LineProps {
  sold: SaleLine;
  wanted: WantedBack;
  error: string | undefined;
  onChange: (change: Partial<WantedBack>) => void;
}

function Line({ sold, wanted, error, onChange }: LineProps) {
  const t = useText(returnsText);
  const largeText = useLargeText();
  const { name } = sold;
  const left = returnableQty(sold);
  const qty = dec(quantityOrZero.safeParse(wanted.qty).data ?? ZERO);
  const step = (by: number) =>
    onChange({ qty: greatest(least(qty.plus(by), left), ZERO).toFixed() });
  return (
    <Column gap="xs" style={styles.line}>
      <Inline gap="none" wrap>
        <Column grow gap="none" style={largeText && styles.ownLine}>
          <Text variant="row">{name}</Text>
          <Text tone="muted">{t('leftOf', { left: left.toFixed(), sold: sold.qty })}</Text>
        </Column>
        <IconButton icon="minus" label={t('fewer', { name })} onPress={() => step(-1)} />
        <Input
          small
          label={t('quantityOf', { name })}
          inputMode="decimal"
          selectTextOnFocus
          value={wanted.qty}
          invalid={!!error}
          onChangeText={(typed) => onChange({ qty: typed })}
          style={styles.qty}
        />
        <IconButton icon="plus" label={t('more', { name })} onPress={() => step(1)} />
      </Inline>
      {!!error && <Text tone="bad">{error}</Text>}
      {isPicked(wanted) && (
        <CheckRow
          label={t('damagedHelp')}
          value={!!wanted.damaged}
          onChange={(damaged) => onChange({ damaged })}
        />
      )}
    </Column>
  );
}

/** `value` has an entry for each of the sold lines. Errors are numbered among the picked ones. */
export function ReturnLines({
  sold,
  value,
  onChange,
  errorAt,
}: CustomControl<WantedBack[]> & { sold: SaleLine[] }) {
  const t = useText(returnsText);
  const picked = value.filter(isPicked);
  const soldOf = ({ lineId }: WantedBack) => sold.find(({ id }) => id === lineId);
  function inFull(wanted: WantedBack) {
    const line = soldOf(wanted);
    return { ...wanted, qty: line && returnableQty(line).toFixed() };
  }
  const lines = value.map((wanted, index) => {
    const line = soldOf(wanted);
    const replace = (change: Partial<WantedBack>) =>
      value.map((other, at) => (at === index ? { ...wanted, ...change } : other));
    return (
      line && (
        <Line
          key={line.id}
          sold={line}
          wanted={wanted}
          error={errorAt(`${picked.indexOf(wanted)}.qty`)}
          onChange={(change) => onChange(replace(change))}
        />
      )
    );
  });
  return (
    <>
      {lines}
      {value.length > 1 && (
        <Button
          kind="plain"
          small
          label={t('everything')}
          onPress={() => onChange(value.map(inFull))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.border },
  ownLine: { minWidth: '100%' },
  qty: { width: 64, textAlign: 'center' },
});
