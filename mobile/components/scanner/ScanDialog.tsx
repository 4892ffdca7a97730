import { useState } from 'react';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { haptics } from '@/platform/haptics';
import { Dialog, present } from '../overlays';
import { Button, IconButton, Notice } from '../ui';
import { Viewfinder } from './Viewfinder';

/** Opens the camera for one code. Resolves with nothing if it is closed first. */
const scanCode = (title = commonText.t('scan')) =>
  present<string>((close) => (
    <Dialog title={title} onClose={close}>
      <Viewfinder onCode={close} />
    </Dialog>
  ));

/** What became of a code, said beside the camera. */
interface ScanOutcome {
  text: string;
  failed?: boolean;
}

type TakeCode = (code: string) => ScanOutcome | Promise<ScanOutcome>;

function RunningScan({ take }: { take: TakeCode }) {
  const [outcome, setOutcome] = useState<ScanOutcome>();
  function show(next: ScanOutcome) {
    if (next.failed) haptics.failure();
    setOutcome(next);
  }
  async function onCode(code: string) {
    try {
      show(await take(code));
    } catch (error) {
      show({ text: describeError(error), failed: true });
    }
  }
  return (
    <>
      {outcome && <Notice tone={outcome.failed ? 'bad' : 'good'} text={outcome.text} />}
      <Viewfinder onCode={onCode} />
    </>
  );
}

/** Keeps the camera open for one code after another, until it is closed. */
export const scanMany = (take: TakeCode, title = commonText.t('scan')) =>
  present<undefined>((close) => (
    <Dialog
      title={title}
      onClose={close}
      footer={<Button label={commonText.t('done')} onPress={close} />}
    >
      <RunningScan take={take} />
    </Dialog>
  ));

/** An icon button that scans one code. */
export function ScanButton({
  label,
  onCode,
}: {
  label?: string;
  onCode: (code: string) => unknown;
}) {
  const t = useText(commonText);
  async function scan() {
    const code = await scanCode(label);
    if (code) await onCode(code);
  }
  return <IconButton icon="barcode-scan" label={label ?? t('scan')} onPress={scan} />;
}
