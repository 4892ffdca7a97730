import { use } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Badge } from 'react-native-paper';
import { colors, radius, sizes, space, tones } from '@/constants/tokens';
import { CoveredContext } from '@/contexts/placement';
import { useCan, type Guard } from '@/hooks';
import { Icon, type IconName } from './Icon';
import { Text, useInk, type Ink } from './Text';
import { Touch, useAction, type Action } from './Touch';

const inks = { primary: 'onBrand', secondary: 'brand', danger: 'bad', plain: 'brand' } as const;

export interface ButtonProps {
  label: string;
  onPress: Action;
  kind?: keyof typeof inks;
  icon?: IconName;
  /** Hidden from a member without it. */
  access?: Guard;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, kind = 'primary', icon, small, disabled, ...props }: ButtonProps) {
  const action = useAction(props.onPress);
  const color = useInk(inks[kind]);
  const busy = props.busy || action.busy;
  // Under a dialog that it opened, it waits for the user and not for any work.
  const spinning = !use(CoveredContext) && busy;
  if (!useCan()(props.access)) return null;
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : action.run}
      style={[styles.button, styles[kind], small && styles.small, props.style]}
    >
      {spinning ? (
        <ActivityIndicator aria-hidden size={20} color={color} />
      ) : (
        icon && <Icon name={icon} size={20} tone={inks[kind]} />
      )}
      <Text variant={small ? 'label' : 'row'} tone={inks[kind]} align="center" style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

/** A record's actions, side by side while they fit. Secondary unless a `kind` is given. */
export function Actions({ actions }: { actions: (ButtonProps | false | null | undefined)[] }) {
  const can = useCan();
  const offered = actions.filter((action) => !!action).filter((action) => can(action.access));
  if (offered.length === 0) return null;
  return (
    <View style={styles.actions}>
      {offered.map((action) => (
        <Button key={action.label} kind="secondary" small style={styles.action} {...action} />
      ))}
    </View>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'access' | 'disabled'> {
  icon: IconName;
  tone?: Ink;
  filled?: boolean;
  badge?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'brand',
  filled,
  badge,
  access,
  ...touch
}: IconButtonProps) {
  if (!useCan()(access)) return null;
  return (
    <Touch aria-label={label} style={[styles.round, filled && styles.primary]} {...touch}>
      <Icon name={icon} size={24} tone={filled ? 'onBrand' : tone} />
      {!!badge && (
        <Badge size={18} style={styles.badge}>
          {badge > 99 ? '99+' : badge}
        </Badge>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md, borderRadius: radius.input },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: tones.bad.fill },
  plain: {},
  label: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  badge: { position: 'absolute', top: 2, end: 0 },
});
