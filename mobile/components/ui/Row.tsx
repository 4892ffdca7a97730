import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, sizes, space, tones, type Tone } from '@/constants/tokens';
import { OnCardContext } from '@/contexts/placement';
import { Column, Inline } from './Flow';
import { Icon, type IconName } from './Icon';
import { Pill, RoundIcon, type PillProps } from './Pill';
import { Text, type Ink } from './Text';
import { useAction, type Action } from './Touch';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  value?: string | null;
  valueTone?: Ink;
  /** Small text under the value. */
  note?: string | null;
  pill?: PillProps | false | null;
  leading?: ReactNode;
  /** Stands outside the row's own touch area, so it may be a button. */
  trailing?: ReactNode;
  /** Under the row, at its full width. */
  children?: ReactNode;
  href?: Href;
  onPress?: Action;
  selected?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  value,
  note,
  pill,
  href,
  onPress,
  ...props
}: RowProps) {
  const { run } = useAction(onPress ?? (() => href && router.push(href)));
  const hasFigures = Boolean(value || note || pill);
  const body = (
    <Column gap="sm" style={styles.body}>
      <Inline gap="md">
        {props.leading ?? (icon && <RoundIcon name={icon} tone={props.iconTone} />)}
        <Column grow gap="none">
          <Text variant="row" numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && <Text tone="muted">{subtitle}</Text>}
        </Column>
        {hasFigures && (
          <View style={styles.figures}>
            {!!value && (
              <Text variant="row" tone={props.valueTone} align="end" numeric>
                {value}
              </Text>
            )}
            {!!note && (
              <Text variant="caption" tone="muted" align="end" numeric>
                {note}
              </Text>
            )}
            {pill && <Pill {...pill} />}
          </View>
        )}
        {!!href && !hasFigures && !props.trailing && <Icon name="chevron-right" tone="muted" />}
      </Inline>
      {props.children}
    </Column>
  );
  return (
    <OnCardContext value={!props.selected}>
      <Inline gap="none" style={props.selected && styles.selected}>
        <Column grow>
          {href || onPress ? (
            <TouchableRipple role="button" rippleColor={colors.pressed} onPress={run}>
              {body}
            </TouchableRipple>
          ) : (
            body
          )}
        </Column>
        {!!props.trailing && <Inline style={styles.trailing}>{props.trailing}</Inline>}
      </Inline>
    </OnCardContext>
  );
}

const styles = StyleSheet.create({
  body: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  trailing: { paddingEnd: space.sm },
  selected: { backgroundColor: tones.brand.fill },
});
