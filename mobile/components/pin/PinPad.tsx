import { westernDigits } from '@erp/core/rules/typed-text';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/tokens';
import { directionOf, useCurrentLanguage, useText } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { pinText } from '@/i18n/pin';
import { haptics } from '@/platform/haptics';
import { useKeys } from '@/platform/keys';
import { PIN_LENGTH } from '@/services/pins';
import { Column, Icon, Inline, Text, Touch } from '../ui';

const ERASE = 'Backspace';
const rows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', ERASE],
];

interface PinPadProps {
  prompt: string;
  /** Called with the last digit. Resolves with what was wrong, if anything. */
  onPin: (pin: string) => Promise<string | void>;
}

export function PinPad({ prompt, onPin }: PinPadProps) {
  const t = useText(pinText);
  // A keypad runs from left to right in every language.
  const mirrored = directionOf(useCurrentLanguage()) === 'rtl';
  // Keys can come faster than renders.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const [fault, setFault] = useState<string>();

  function hold(next: string) {
    digits.current = next;
    setCount(next.length);
  }

  async function press(key: string) {
    if (digits.current.length === PIN_LENGTH) return;
    hold(key === ERASE ? digits.current.slice(0, -1) : digits.current + key);
    setFault(undefined);
    if (digits.current.length < PIN_LENGTH) return;
    const found = await onPin(digits.current).catch(describeError);
    if (found) {
      haptics.failure();
      setFault(found);
    }
    hold('');
  }

  useKeys(({ key }) => {
    const isOurs = key === ERASE || /^\d$/.test(westernDigits(key));
    if (isOurs) void press(westernDigits(key));
    return isOurs;
  });

  return (
    <Column style={styles.pad}>
      <Text
        role={fault ? 'alert' : 'status'}
        tone={fault ? 'bad' : 'muted'}
        align="center"
        style={styles.prompt}
      >
        {fault ?? prompt}
      </Text>
      <Inline
        gap="lg"
        role="img"
        aria-label={t('typed', { typed: count, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < count && styles.filled]} />
        ))}
      </Inline>
      <Column gap="sm">
        {rows.map((keys) => (
          <Inline key={keys.join()} style={mirrored && styles.unmirrored}>
            {keys.map((key) =>
              key ? (
                <Touch
                  key={key}
                  aria-label={key === ERASE ? t('erase') : key}
                  onPress={() => void press(key)}
                  style={[styles.key, key !== ERASE && styles.digit]}
                >
                  {key === ERASE ? (
                    <Icon name="backspace-outline" />
                  ) : (
                    <Text variant="title" weight="semibold">
                      {key}
                    </Text>
                  )}
                </Touch>
              ) : (
                <View key={key} style={styles.key} />
              ),
            )}
          </Inline>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 320, alignSelf: 'center' },
  prompt: { minHeight: 42 },
  dots: { justifyContent: 'center', paddingBottom: space.md },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.brand,
  },
  filled: { backgroundColor: colors.brand },
  unmirrored: { flexDirection: 'row-reverse' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control + space.xs,
    borderRadius: radius.card,
  },
  digit: { backgroundColor: colors.page },
});
