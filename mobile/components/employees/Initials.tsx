import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, tones } from '@/constants/tokens';

// Arabic letters would join up into a word, so such a name shows only its first.
const initialsOf = (name: string) =>
  name
    .split(/\s+/, /^[\u0600-\u06ff]/.test(name) ? 1 : 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

export const Initials = ({ name }: { name: string }) => (
  <View aria-hidden style={styles.circle}>
    <Text variant="label" tone="brand" maxFontSizeMultiplier={1.2}>
      {initialsOf(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.brand.fill,
  },
});
