import { use, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/tokens';
import { InViewContext, OnCardContext, PlacementContext } from '@/contexts/placement';
import { Slot } from '@/contexts/slots';
import { useCan, useOnline, type Guard } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { useKeyboardOverlap } from '@/platform/keyboard';
import { Column, DeadEnd, IconButton, Inline, Notice, Text } from '../ui';
import { goBack } from './navigation';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Without it, the screen shows "No access". */
  access?: Guard;
  /** Offline, says "Connection required" above the content, which stays as it is. */
  needsConnection?: boolean;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** Stays in view, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for content that does its own scrolling and padding. */
  scroll?: boolean;
  /** Lifts the limit on the content's width. */
  fullWidth?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

export function Screen({
  title,
  subtitle,
  scroll = true,
  footer,
  children,
  ...props
}: ScreenProps) {
  const t = useText(commonText);
  const placement = use(PlacementContext);
  const inView = use(InViewContext);
  const insets = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  const online = useOnline();
  const allowed = useCan()(props.access);
  const pull = usePullToRefresh(props.onRefresh);
  const column = !props.fullWidth && styles.column;
  const sides = Math.max(insets.left, insets.right);
  const paddingBottom = Math.max(insets.bottom, overlap);

  const content = scroll ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={props.onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[styles.content, column]}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={[styles.fill, column]}>{children}</View>
  );

  return (
    <View
      onLayout={onLayout}
      style={[styles.page, !!footer && styles.underFooter, { paddingBottom }]}
    >
      <View style={[styles.page, { paddingTop: insets.top, paddingHorizontal: sides }]}>
        <Inline gap="xs" style={[styles.header, column, placement === 'pushed' && styles.withBack]}>
          {placement === 'pushed' && (
            <IconButton icon="arrow-left" label={t('back')} onPress={goBack} />
          )}
          <Column grow gap="none">
            <Text
              role="heading"
              variant={placement === 'tab' ? 'title' : 'section'}
              numberOfLines={2}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Column>
          {allowed && props.actions}
          {placement === 'tab' && inView && <Slot name="headerActions" />}
        </Inline>
        <View style={column}>
          {placement !== 'pane' && inView && <Slot name="banners" />}
          {props.needsConnection && !online && allowed && (
            <Notice banner tone="warning" icon="cloud-off-outline" text={t('connectionRequired')} />
          )}
        </View>
        {allowed ? content : <DeadEnd reason="noAccess" />}
        {allowed && !!footer && (
          <View style={styles.footerBar}>
            <Column gap="sm" style={[styles.footer, column]}>
              <OnCardContext value>{footer}</OnCardContext>
            </Column>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  underFooter: { backgroundColor: colors.card },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  header: {
    minHeight: 64,
    paddingVertical: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.md,
  },
  withBack: { paddingStart: space.xs },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
