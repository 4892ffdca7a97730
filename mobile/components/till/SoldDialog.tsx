import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { payingText } from '@/i18n/paying';
import { syncText } from '@/i18n/sync';
import { haptics } from '@/platform/haptics';
import { useKeys } from '@/platform/keys';
import { changeDue, receiptOf, type Sold } from '@/services/till/receipt';
import { ReceiptActions, usePrintReceipt } from '../receipts/ReceiptActions';
import { ReceiptPaper } from '../receipts/ReceiptPaper';
import { salePill } from '../sales/sale-row';
import { Dialog } from '../overlays';
import { Button, Column, Inline, Notice, Pill, RoundIcon, Text } from '../ui';
import { useQueue } from './useTill';

/** The end of a sale: the change to give, and its receipt. */
export function SoldDialog({ sold, onClose }: { sold: Sold; onClose: () => void }) {
  const t = useText(payingText);
  const sync = useText(syncText);
  const { money } = useFormat();
  const receipt = receiptOf(sold, useBusiness().decimals);
  const { print } = usePrintReceipt(receipt);
  const queued = useQueue().entries.find(({ body }) => body.id === receipt.id && !sold.sale);
  const change = changeDue(receipt);

  useEffect(() => haptics.success(), []);
  useKeys(({ key, on }) => {
    if (key === 'F9') void print();
    else if (key === 'Enter' && on === 'nothing') onClose();
    else return false;
    return true;
  });

  return (
    <Dialog
      title={t('sold')}
      onClose={onClose}
      footer={
        <>
          <ReceiptActions receipt={receipt} />
          <Button label={t('newSale')} onPress={onClose} />
        </>
      }
    >
      <Inline gap="md" role="status">
        <RoundIcon name="check-bold" tone="good" size={52} />
        <Column grow gap="none">
          <Text tone="muted" style={styles.label}>
            {t(change.gt(0) ? 'change' : 'saleTotal')}
          </Text>
          <Text variant="display" numeric>
            {money(change.gt(0) ? change : receipt.total)}
          </Text>
        </Column>
        <Pill {...salePill(receipt.status)} />
      </Inline>
      {queued?.state === 'parked' ? (
        <Notice tone="bad" text={sync('parkedCount', { count: 1 })} />
      ) : (
        queued && <Notice tone="warning" icon="cloud-off-outline" text={sync('offline')} />
      )}
      <ReceiptPaper receipt={receipt} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -4 },
});
