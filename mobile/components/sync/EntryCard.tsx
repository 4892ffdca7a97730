import { day } from '@erp/core/schemas/common';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { space } from '@/constants/tokens';
import { useBusiness, useCan, useFormat, useMember } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { dotted } from '@/i18n/format';
import { payingText } from '@/i18n/paying';
import { receiptsText } from '@/i18n/receipts';
import { syncText } from '@/i18n/sync';
import { CallFailure } from '@/services/api';
import { kinds, type Entry, type SaleEntry } from '@/services/till/entries';
import { lineOfMissingItem, withItemRestored } from '@/services/till/mend';
import { receiptOf, type Receipt } from '@/services/till/receipt';
import { promptValues } from '../form';
import { Dialog, present } from '../overlays';
import { ReceiptActions } from '../receipts/ReceiptActions';
import { ReceiptPaper } from '../receipts/ReceiptPaper';
import { spellReference } from '../receipts/reference-code';
import { useTill } from '../till/useTill';
import { Actions, Column, Notice, Row, Rows } from '../ui';

const icons = {
  sale: 'receipt-text-outline',
  customer: 'account-plus-outline',
  item: 'tag-plus-outline',
} as const;

const showReceipt = (receipt: Receipt) =>
  present<undefined>((close) => (
    <Dialog
      title={receiptsText.t('receipt')}
      onClose={close}
      footer={<ReceiptActions receipt={receipt} />}
    >
      <ReceiptPaper receipt={receipt} />
    </Dialog>
  ));

function adviceFor(entry: Entry) {
  if (entry.kind === 'sale' && lineOfMissingItem(entry)) return 'missingItem';
  if (!entry.refusal) return 'signIn';
  if (entry.refusal.code === 'due_date_past') return 'dueDate';
  if (entry.refusal.code === 'branch_archived') return 'branch';
  return entry.refusal.status === 403 ? 'access' : 'other';
}

/** Why an entry is not moving, and the ways to move it. None of them drops it. */
function Remedies({ entry }: { entry: Entry }) {
  const t = useText(syncText);
  const common = useText(commonText);
  const today = useFormat().today();
  const can = useCan();
  const { userId } = useMember();
  const { queue } = useTill();
  const { refusal, sellerName: name } = entry;
  const advice = adviceFor(entry);
  const maySend =
    can('pos.sell') &&
    (entry.sellerId === userId || can('pos.void') || !kinds[entry.kind].personal);

  async function changeDueDate(sale: SaleEntry) {
    const changes = await promptValues(z.object({ dueDate: day }), {
      title: t('changeDueDate'),
      initial: { dueDate: today },
      fields: [{ name: 'dueDate', type: 'date', label: payingText.t('dueDate'), min: today }],
    });
    if (changes) await queue.resend([{ ...sale, body: { ...sale.body, ...changes } }]);
  }

  return (
    <Column gap="sm" style={styles.remedies}>
      <Notice
        tone="warning"
        title={
          refusal
            ? describeError(new CallFailure(refusal.status, refusal))
            : t('signedOut', { name })
        }
        text={t(`advice.${advice}`, { name })}
      />
      <Actions
        actions={[
          entry.kind === 'sale' &&
            advice === 'missingItem' && {
              label: t('restoreItem'),
              kind: 'primary',
              onPress: () => queue.resend(withItemRestored(entry)),
            },
          entry.kind === 'sale' &&
            advice === 'dueDate' && {
              label: t('changeDueDate'),
              kind: 'primary',
              onPress: () => changeDueDate(entry),
            },
          maySend &&
            (entry.senderId ?? entry.sellerId) !== userId && {
              label: t('sendAsMe'),
              onPress: () => queue.resend([{ ...entry, senderId: userId }]),
            },
          refusal && { label: common('retry'), onPress: () => queue.resend([entry]) },
        ]}
      />
    </Column>
  );
}

export function EntryCard({ entry, stuck }: { entry: Entry; stuck: boolean }) {
  const t = useText(syncText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const receipt = entry.kind === 'sale' ? receiptOf({ entry }, decimals) : undefined;
  const name =
    'name' in entry.body ? entry.body.name : receipt && spellReference(receipt.reference);
  return (
    <Rows>
      <Row
        icon={icons[entry.kind]}
        iconTone={stuck ? 'bad' : 'warning'}
        title={t(`kind.${entry.kind}`, { name })}
        subtitle={dotted(format.instant(entry.queuedAt), entry.sellerName)}
        value={receipt && format.money(receipt.total)}
        onPress={receipt && (() => showReceipt(receipt))}
      />
      {stuck && <Remedies entry={entry} />}
    </Rows>
  );
}

const styles = StyleSheet.create({
  remedies: { padding: space.md },
});
