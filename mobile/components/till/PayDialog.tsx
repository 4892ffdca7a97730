import { dec } from '@erp/core/money';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { payingText } from '@/i18n/paying';
import { tillText } from '@/i18n/till';
import { useKeys } from '@/platform/keys';
import type { Bill } from '@/services/till/cart';
import { quickCash } from '@/services/till/quick-cash';
import type { Payment } from '@/services/till/till';
import { Fields, Submit } from '../form';
import { Dialog } from '../overlays';
import { Button, Fact, Inline, Labelled, Notice, Segments, SelectBox, Text } from '../ui';
import { pickCustomer } from './CustomerPicker';
import { methods, usePaymentForm, type Method } from './usePaymentForm';

interface PayDialogProps {
  bill: Bill;
  /** Opened by a key, so the amount can be typed at once and Enter confirms. */
  byKeyboard: boolean;
  onPay: (payment: Payment) => Promise<void>;
  onClose: () => void;
}

export function PayDialog({ bill, byKeyboard, onPay, onClose }: PayDialogProps) {
  const t = useText(payingText);
  const till = useText(tillText);
  const { money } = useFormat();
  const [method, setMethod] = useState<Method>('cash');
  const [picking, setPicking] = useState(false);

  // Several buttons pay, and a second tap on any of them joins the first.
  const underWay = useRef<Promise<void>>(undefined);
  const pay = (payment: Payment) =>
    (underWay.current ??= onPay(payment).finally(() => (underWay.current = undefined)));
  const form = usePaymentForm(bill, { method, byKeyboard }, pay);

  const { total } = bill;
  const { tendered, cashPart = 0, downPayment = 0 } = form.parsed ?? {};
  const outcome = {
    cash: tendered && { label: t('change'), value: money(dec(tendered).minus(total)) },
    card: undefined,
    split: { label: t('cardPart'), value: money(total.minus(cashPart)) },
    credit: { label: t('owed'), value: money(total.minus(downPayment)) },
  }[method];

  useKeys(({ key, on }) => {
    if (picking) return false;
    if (key === 'F9') setMethod(methods[methods.indexOf(method) + 1] ?? 'cash');
    else if (key === 'Enter' && on === 'nothing' && byKeyboard) void form.submit();
    else if (key === 'F4') void chooseCustomer();
    else return false;
    return true;
  });

  async function chooseCustomer() {
    setPicking(true);
    await pickCustomer();
    setPicking(false);
  }

  const isExact = method === 'cash' && !form.values.tendered;
  return (
    <Dialog
      title={till('pay')}
      onClose={() => !underWay.current && onClose()}
      footer={
        <>
          {!!outcome && <Fact strong {...outcome} />}
          <Submit form={form} submitLabel={t(isExact ? 'exactCash' : `confirm.${method}`)} />
        </>
      }
    >
      <Text variant="display" align="center" numeric>
        {money(total)}
      </Text>
      <Segments
        label={t('method')}
        options={methods.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'cash' && (
        <Inline wrap>
          {quickCash(total).map((amount) => (
            <Button
              key={amount}
              kind="secondary"
              label={money(amount)}
              onPress={() => pay({ payment: 'cash', tendered: amount })}
              style={styles.note}
            />
          ))}
        </Inline>
      )}
      {method === 'card' && <Notice icon="credit-card-outline" text={t('cardHelp')} />}
      {method === 'credit' && (
        <Labelled label={till('customer')}>
          <SelectBox
            label={till('customer')}
            value={bill.cart.customer?.name}
            invalid={'customer' in form.errors}
            onPress={chooseCustomer}
          />
        </Labelled>
      )}
      <Fields bare form={form} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexBasis: '40%' },
});
