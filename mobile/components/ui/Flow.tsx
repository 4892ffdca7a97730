import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/tokens';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Column({ gap = 'md', grow, style, ...rest }: FlowProps) {
  return (
    <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, grow && { flex: 1 }, style]} />
  );
}

/** Children side by side, in the direction of the language. */
export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: FlowProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
