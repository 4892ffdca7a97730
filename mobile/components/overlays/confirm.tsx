import { commonText } from '@/i18n/common';
import { Button, Text } from '../ui';
import { Dialog } from './Dialog';
import { present } from './present';

interface Message {
  title: string;
  text?: string;
}

interface Question extends Message {
  /** Names what will happen, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const { t } = commonText;

export async function confirm({
  title,
  text,
  confirmLabel,
  cancelLabel = t('cancel'),
  danger,
}: Question) {
  const answer = await present<true>((close) => (
    <Dialog
      title={title}
      onClose={close}
      footer={
        <>
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
          <Button kind="plain" label={cancelLabel} onPress={close} />
        </>
      }
    >
      {!!text && <Text variant="input">{text}</Text>}
    </Dialog>
  ));
  return answer === true;
}

export const inform = ({ title, text }: Message): Promise<void> =>
  present<undefined>((close) => (
    <Dialog title={title} onClose={close} footer={<Button label={t('ok')} onPress={close} />}>
      <Text variant="input">{text}</Text>
    </Dialog>
  ));

export const confirmDiscard = () =>
  confirm({
    title: t('discardTitle'),
    text: t('discardHelp'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    danger: true,
  });
