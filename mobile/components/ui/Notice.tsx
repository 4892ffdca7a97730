import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import { Column, Inline } from './Flow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Record<Tone, IconName> = {
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
  brand: 'information-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps | false;
  /** From edge to edge, under a screen's header. */
  banner?: boolean;
}

export function Notice({
  text,
  title,
  tone = 'brand',
  icon = icons[tone],
  action,
  banner,
}: NoticeProps) {
  return (
    <Inline
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[banner ? styles.banner : styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Column grow gap="none">
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text tone={tone}>{text}</Text>
      </Column>
      {action && <Button kind="plain" small style={styles.action} {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.input },
  banner: { marginBottom: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { marginVertical: -space.md, paddingHorizontal: space.xs, maxWidth: '45%' },
});
