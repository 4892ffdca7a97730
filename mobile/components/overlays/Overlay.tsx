import { use, useEffect, useId, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { colors, space } from '@/constants/tokens';
import { InViewContext, OnCardContext } from '@/contexts/placement';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Layer, onDismissKey } from '@/platform/layers';
import { IconButton, Inline, Text } from '../ui';

const useOverlayIds = create<string[]>(() => []);

export const useOverlayOpen = () => useOverlayIds((ids) => ids.length > 0);

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

function Stacked({ onClose, children }: OverlayProps) {
  const id = useId();
  const covered = useOverlayIds((ids) => ids.includes(id) && ids.at(-1) !== id);

  useEffect(() => {
    useOverlayIds.setState((ids) => [...ids, id], true);
    return () => useOverlayIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  useEffect(() => (covered ? undefined : onDismissKey(onClose)), [covered, onClose]);

  return (
    <Layer covered={covered}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      <OnCardContext value>{children}</OnCardContext>
    </Layer>
  );
}

/** Covers the app, and any earlier overlay, for as long as it is mounted on the screen in view. */
export function Overlay(props: OverlayProps) {
  if (!use(InViewContext)) return null;
  return (
    <Portal>
      <Stacked {...props} />
    </Portal>
  );
}

export function OverlayHeader({ title, onClose }: { title: string; onClose: () => void }) {
  return (
    <Inline style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="close"
        tone="muted"
        label={useText(commonText)('close')}
        onPress={onClose}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  header: { paddingStart: space.lg, paddingEnd: space.sm, paddingBottom: space.sm },
  title: { flex: 1 },
});
