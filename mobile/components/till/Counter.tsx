import { use, useState } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '@/constants/tokens';
import { InViewContext, OnCardContext } from '@/contexts/placement';
import { useWide } from '@/hooks';
import { useText } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { tillText } from '@/i18n/till';
import { haptics } from '@/platform/haptics';
import type { Station } from '@/services/till/till';
import { inform, useOverlayOpen } from '../overlays';
import { KeyboardScanner, Viewfinder } from '../scanner';
import { Button, IconButton } from '../ui';
import { LINE_HEIGHT } from './CartLine';
import { CartBar, CartLines } from './CartPane';
import { Finder } from './Finder';
import { ItemTiles } from './ItemTiles';
import { PayBar } from './PayBar';
import { PayDialog } from './PayDialog';
import { Shortcuts } from './Shortcuts';
import { SoldDialog } from './SoldDialog';
import { useSelling } from './useSelling';
import { useBill, useCounter, useTill } from './useTill';

/** From this height on, a phone has room for two of the cart's lines under the tiles. */
const TALL_WINDOW = 760;

/** Where selling is done. A wide window has the cart beside the items, and a phone under them. */
export function Counter({ station }: { station: Station }) {
  const t = useText(tillText);
  const till = useTill();
  const bill = useBill();
  const selling = useSelling(till, station);
  const { lastSold, showsReceipt } = useCounter();
  const window = useWindowDimensions();
  const wide = useWide();
  const inView = use(InViewContext);
  const listening = !useOverlayOpen() && inView;
  const [view, setView] = useState<'tiles' | 'camera' | 'cart'>('tiles');
  const [searching, setSearching] = useState(false);
  const [paying, setPaying] = useState<{ byKeyboard: boolean } | false>(false);

  const scanning = view === 'camera';
  const cartFills = !wide && !searching && view !== 'tiles';
  const docked = !wide && !cartFills;
  const dockedLines = searching ? 0 : window.height < TALL_WINDOW ? 1 : 2;

  function show(next: typeof view) {
    Keyboard.dismiss();
    setView(next);
  }

  async function startPaying(byKeyboard = false) {
    Keyboard.dismiss();
    try {
      await till.check(bill, station);
      setPaying({ byKeyboard });
    } catch (error) {
      haptics.failure();
      const [title = '', ...lines] = describeError(error).split('\n');
      await inform({ title, text: lines.join('\n\n') });
    }
  }

  return (
    <View style={[styles.fill, wide && styles.sideBySide]}>
      <KeyboardScanner
        listening={listening || (inView && (showsReceipt || !!paying))}
        onCode={selling.scan}
      />
      <View style={!cartFills && styles.fill}>
        <Finder
          selling={selling}
          branchId={station.branchId}
          listening={listening}
          onSearching={setSearching}
          beside={
            <Button
              small
              kind={scanning ? 'secondary' : 'primary'}
              icon={scanning ? 'view-grid-outline' : 'barcode-scan'}
              label={t(scanning ? 'tiles' : 'scan')}
              onPress={() => show(scanning ? 'tiles' : 'camera')}
            />
          }
        >
          {scanning && inView && (
            <View style={styles.camera}>
              <Viewfinder
                height={window.height / 4}
                paused={!listening || searching}
                onCode={selling.scan}
              />
            </View>
          )}
          {(wide || view === 'tiles') && (
            <ItemTiles
              branchId={station.branchId}
              width={wide ? window.width - sizes.listPane : window.width}
              onAdd={selling.add}
            />
          )}
        </Finder>
        <Shortcuts
          bill={bill}
          listening={listening}
          shown={wide && Platform.OS === 'web'}
          onPay={() => startPaying(true)}
        />
      </View>

      <OnCardContext value>
        <View
          role="region"
          aria-label={t('cart')}
          style={wide ? styles.pane : [styles.dock, cartFills && styles.raised]}
        >
          <CartBar bill={bill}>
            {!wide && (
              <IconButton
                icon={view === 'tiles' ? 'chevron-up' : 'chevron-down'}
                label={t(view === 'tiles' ? 'showCart' : 'showTiles')}
                onPress={() => show(view === 'tiles' ? 'cart' : 'tiles')}
              />
            )}
          </CartBar>
          <View
            style={docked ? { height: dockedLines * LINE_HEIGHT, overflow: 'hidden' } : styles.fill}
          >
            <CartLines bill={bill} station={station} brief={docked} />
          </View>
          <PayBar bill={bill} brief={docked} onPay={startPaying} />
        </View>
      </OnCardContext>

      {paying && bill.lines.length > 0 && (
        <PayDialog
          {...paying}
          bill={bill}
          onPay={(payment) => selling.sell(bill, payment).then(() => setPaying(false))}
          onClose={() => setPaying(false)}
        />
      )}
      {showsReceipt && lastSold && (
        <SoldDialog sold={lastSold} onClose={() => till.counter.showReceipt(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  camera: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  dock: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  raised: { flex: 1, marginTop: space.sm },
  pane: {
    width: sizes.listPane - space.lg,
    marginEnd: space.lg,
    marginBottom: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
