import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '@/constants/tokens';
import { ClosePaneContext, PlacementContext } from '@/contexts/placement';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Empty } from '../ui';

interface PanesProps {
  split: boolean;
  detail: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A list and, when split, the chosen record beside it. */
export function Panes({ split, detail, onClose, children }: PanesProps) {
  const t = useText(commonText);
  return (
    <View style={styles.panes}>
      <View style={split ? styles.list : styles.fill}>{children}</View>
      {split && (
        <View style={styles.fill}>
          <PlacementContext value="pane">
            <ClosePaneContext value={onClose}>
              {detail || <Empty icon="gesture-tap" tone="neutral" title={t('chooseRow')} />}
            </ClosePaneContext>
          </PlacementContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: sizes.listPane, borderEndWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
});
