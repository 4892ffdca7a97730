import { StyleSheet } from 'react-native';
import { useBranches, useBusiness } from '@/hooks';
import { languageNames, useCurrentLanguage, useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { receiptsText } from '@/i18n/receipts';
import { printDocument, sharePdf } from '@/platform/print';
import { usePreferences, type ReceiptFormat } from '@/services/preferences';
import type { Receipt } from '@/services/till/receipt';
import { Dialog, present } from '../overlays';
import { Button, Chips, IconButton, Inline, Labelled } from '../ui';
import { receiptDocument } from './receipt-document';

const USUAL_FORMAT: ReceiptFormat = { paper: 80 };
const useReceiptFormat = () => usePreferences((preferences) => preferences.receipt ?? USUAL_FORMAT);

export function usePrintReceipt(receipt: Receipt) {
  const setting = { business: useBusiness(), branchName: useBranches().nameOf(receipt.branchId) };
  const format = useReceiptFormat();
  return {
    print: () => printDocument(receiptDocument(receipt, setting, format)),
    share: () => sharePdf(receiptDocument(receipt, setting, format)),
  };
}

function FormatDialog({ onClose }: { onClose: () => void }) {
  const t = useText(receiptsText);
  const common = useText(commonText);
  const appLanguage = useCurrentLanguage();
  const format = useReceiptFormat();
  const change = (changes: Partial<ReceiptFormat>) =>
    void usePreferences.setState({ receipt: { ...format, ...changes } });
  return (
    <Dialog
      title={t('format')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      <Labelled label={t('paper')}>
        <Chips
          label={t('paper')}
          options={([58, 80, 'a4'] as const).map((value) => ({
            value,
            label: t(`paper.${value}`),
          }))}
          value={format.paper}
          onChange={(paper) => change({ paper })}
        />
      </Labelled>
      <Labelled label={t('language')} hint={t('formatHelp')}>
        <Chips
          label={t('language')}
          options={[
            { value: 'en', label: languageNames.en },
            { value: 'ar', label: languageNames.ar },
            { value: 'both', label: t('bothLanguages') },
          ]}
          value={format.language ?? appLanguage}
          onChange={(language) => change({ language })}
        />
      </Labelled>
    </Dialog>
  );
}

/** Print, share as PDF, and the paper and language that this device does both in. */
export function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const t = useText(receiptsText);
  const common = useText(commonText);
  const { print, share } = usePrintReceipt(receipt);
  return (
    <Inline>
      <Button
        small
        kind="secondary"
        icon="printer-outline"
        label={common('print')}
        onPress={print}
        style={styles.action}
      />
      <Button
        small
        kind="secondary"
        icon="share-variant-outline"
        label={common('sharePdf')}
        onPress={share}
        style={styles.action}
      />
      <IconButton
        icon="tune-variant"
        label={t('format')}
        onPress={() => present<undefined>((close) => <FormatDialog onClose={close} />)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
