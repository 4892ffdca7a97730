import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { pinText } from '@/i18n/pin';
import { returnsText } from '@/i18n/returns';
import { shiftsText } from '@/i18n/shifts';
import { syncText } from '@/i18n/sync';
import { tillText } from '@/i18n/till';
import { emptyCart } from '@/services/till/cart';
import { confirm, Dialog, pickOption, present } from '../overlays';
import { switchSeller } from '../pin';
import { IconButton, Row, type Action, type IconName } from '../ui';
import { ParkedCarts } from './ParkedCarts';
import { useCounter, useTill } from './useTill';

interface Choice {
  icon: IconName;
  title: string;
  act: Action;
}

function useChoices(): Choice[] {
  const t = useText(tillText);
  const common = useText(commonText);
  const sync = useText(syncText);
  const { counter } = useTill();
  const { cart, lastSold } = useCounter();
  const { mine, working, select } = useBranches();

  async function changeBranch() {
    const picked = await pickOption(
      common('branch'),
      mine.map(({ id, name }) => ({ value: id, label: name })),
      working?.id,
    );
    if (picked) select(picked.value);
  }

  async function clear() {
    if (await confirm({ title: t('clearQuestion'), confirmLabel: t('clear'), danger: true }))
      counter.change(emptyCart);
  }

  const choices: (Choice | false | undefined)[] = [
    lastSold && {
      icon: 'receipt-text-outline',
      title: t('lastReceipt'),
      act: () => counter.showReceipt(true),
    },
    mine.length > 1 && { icon: 'store-outline', title: t('changeBranch'), act: changeBranch },
    {
      icon: 'keyboard-return',
      title: returnsText.t('new'),
      act: () => router.push('/returns/find'),
    },
    { icon: 'cash-multiple', title: shiftsText.t('title'), act: () => router.push('/shifts') },
    { icon: 'cloud-sync-outline', title: sync('title'), act: () => router.push('/sync') },
    cart.lines.length > 0 && { icon: 'cart-remove', title: t('clear'), act: clear },
  ];
  return choices.filter((choice) => !!choice);
}

/** The buttons in the till's header. */
export function TillActions() {
  const t = useText(tillText);
  const pin = useText(pinText);
  const parked = useCounter().parked.length;
  const choices = useChoices();

  async function openMenu() {
    const chosen = await present<Choice>((close) => (
      <Dialog title={t('more')} onClose={close}>
        <View style={styles.flush}>
          {choices.map((choice) => (
            <Row
              key={choice.title}
              icon={choice.icon}
              title={choice.title}
              onPress={() => close(choice)}
            />
          ))}
        </View>
      </Dialog>
    ));
    await chosen?.act();
  }

  return (
    <>
      {parked > 0 && (
        <IconButton
          icon="cart-arrow-up"
          label={t('parkedCarts')}
          badge={parked}
          onPress={() => present<undefined>((close) => <ParkedCarts onClose={close} />)}
        />
      )}
      <IconButton
        icon="account-switch-outline"
        label={pin('switchSeller')}
        onPress={switchSeller}
      />
      <IconButton icon="dots-vertical" label={t('more')} onPress={openMenu} />
    </>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -space.lg },
});
