import { requiredText } from '@erp/core/schemas/common';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormDialog, useLocalForm } from '@/components/form';
import { present } from '@/components/overlays';
import { Icon, Text, Touch } from '@/components/ui';
import { sizes, space } from '@/constants/tokens';
import { useOnline } from '@/hooks';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { serverAddress, usePreferences } from '@/services/preferences';
import { changeServer } from '@/services/server-address';

const typedAddress = z.object({ address: requiredText() });

function AddressDialog({ onClose }: { onClose: () => void }) {
  const t = useText(authText);
  const form = useLocalForm(typedAddress, {
    initial: { address: serverAddress() },
    fields: [
      {
        name: 'address',
        type: 'code',
        label: t('address'),
        hint: t('addressHelp'),
        autoFocus: true,
      },
    ],
    onSubmit: ({ address }) => changeServer(address).then(onClose),
  });
  return <FormDialog title={t('server')} form={form} onClose={onClose} />;
}

export function ServerAddress() {
  const t = useText(authText);
  const address = usePreferences(serverAddress).replace(/^https?:\/\//, '');
  const online = useOnline();
  return (
    <Touch
      aria-label={`${t('server')}: ${address}`}
      onPress={() => present((close) => <AddressDialog onClose={close} />)}
      style={styles.link}
    >
      <Icon
        name={online ? 'server-network' : 'server-network-off'}
        size={16}
        tone={online ? 'muted' : 'bad'}
      />
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.address}>
        {address}
      </Text>
      <Text variant="caption" weight="semibold" tone="brand">
        {t('changeServer')}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    marginVertical: -space.sm,
  },
  address: { flexShrink: 1 },
});
