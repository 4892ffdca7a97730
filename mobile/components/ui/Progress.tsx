import { dec, divide, type DecimalLike } from '@erp/core/money';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/constants/tokens';

interface ProgressProps {
  /** Read out by screen readers. */
  label: string;
  value: DecimalLike;
  of?: DecimalLike;
  tone?: Tone;
}

export function Progress({ label, value, of = 100, tone }: ProgressProps) {
  const share = dec(of).gt(0) ? divide(dec(value).times(100), of, 0).toNumber() : 0;
  const percent = Math.min(100, Math.max(0, share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: tone ? tones[tone].text : colors.brand },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.border },
});
