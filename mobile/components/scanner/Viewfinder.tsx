import { westernDigits } from '@erp/core/rules/typed-text';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { useText } from '@/i18n';
import { scannerText } from '@/i18n/scanner';
import { haptics } from '@/platform/haptics';
import { openSettings } from '@/platform/open-settings';
import { Button, Column, IconButton, Inline, Input, Notice } from '../ui';
import { Camera, type CameraStatus } from './Camera';
import { TICK_MS, trackLooks } from './looks';

interface ViewfinderProps {
  /** Called once for each look at a label, and for each code typed. */
  onCode: (code: string) => void;
  /** Takes no new label, and does not count again one that stays in view. */
  paused?: boolean;
  height?: number;
}

function ManualEntry({ onCode, autoFocus }: ViewfinderProps & { autoFocus: boolean }) {
  const t = useText(scannerText);
  const [typed, setTyped] = useState('');
  const code = westernDigits(typed).trim();
  function submit() {
    setTyped('');
    if (code) onCode(code);
  }
  return (
    <Inline>
      <Column grow>
        <Input
          small
          label={t('barcode')}
          placeholder={t('barcode')}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={128}
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </Column>
      <Button small label={t('useCode')} disabled={!code} onPress={submit} />
    </Inline>
  );
}

/** The live camera with its torch, or manual entry where the camera cannot be used. */
export function Viewfinder({ onCode, paused, height = 240 }: ViewfinderProps) {
  const t = useText(scannerText);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [torch, setTorch] = useState(false);
  const [typing, setTyping] = useState(false);
  const [looks] = useState(trackLooks);
  const blind = status === 'denied' || status === 'missing';

  useEffect(() => {
    const ticker = setInterval(looks.tick, TICK_MS);
    return () => clearInterval(ticker);
  }, [looks]);

  function read(raw: string) {
    const code = raw.trim();
    if (looks.isInView(code)) return looks.see(code);
    if (paused || !code) return;
    looks.see(code);
    haptics.tick();
    onCode(code);
  }

  return (
    <Column gap="sm">
      <View
        role="group"
        aria-label={t('camera')}
        style={[styles.window, { height }, blind && styles.hidden]}
      >
        <Camera torch={torch} onRead={read} onStatus={setStatus} />
        <View style={styles.aim} />
        <View style={styles.controls}>
          {status === 'readyWithTorch' && (
            <IconButton
              icon={torch ? 'flashlight-off' : 'flashlight'}
              tone="onBrand"
              label={t(torch ? 'torchOff' : 'torchOn')}
              onPress={() => setTorch(!torch)}
            />
          )}
          <IconButton
            icon="keyboard-outline"
            tone="onBrand"
            label={t('typeCode')}
            onPress={() => setTyping(!typing)}
          />
        </View>
      </View>
      {blind && (
        <Notice
          tone="neutral"
          icon="camera-off-outline"
          text={t(status)}
          action={status === 'denied' && { label: t('openSettings'), onPress: openSettings }}
        />
      )}
      {(blind || typing) && <ManualEntry onCode={onCode} autoFocus={typing} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.text,
    overflow: 'hidden',
  },
  hidden: { display: 'none' },
  aim: {
    width: '64%',
    maxWidth: 320,
    height: '60%',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.onBrand,
    boxShadow: `0 0 0 999px ${colors.scrim}`,
  },
  controls: {
    position: 'absolute',
    end: space.sm,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
