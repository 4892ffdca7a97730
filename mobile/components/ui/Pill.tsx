import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps) {
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function RoundIcon({
  name,
  tone = 'brand',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View style={[styles.round, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
