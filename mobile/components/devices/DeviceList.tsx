import { devicesApi } from '@erp/core/api/devices';
import type { Device } from '@erp/core/schemas/devices';
import { ListScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { IconButton, toast } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { devicesText } from '@/i18n/devices';
import { dotted } from '@/i18n/format';
import { call } from '@/services/api';

export function DeviceList() {
  const t = useText(devicesText);
  const format = useFormat();
  const nameOf = (device: Device) => device.name ?? t('unnamed');
  const signOutLabel = (device: Device) => t('signOutNamed', { ...device, name: nameOf(device) });

  async function signOut(device: Device) {
    const question = { title: signOutLabel(device), text: t('signOutHelp', device) };
    if (!(await confirm({ ...question, confirmLabel: t('signOut'), danger: true }))) return;
    await call(devicesApi.signOut, { params: { id: device.id } });
    toast.success(t('signedOut'));
  }

  return (
    <ListScreen
      title={t('title')}
      endpoint={devicesApi.list}
      row={(device) => ({
        title: dotted(device.userName, nameOf(device)),
        subtitle: `${t('signedIn', device)}\n${t('lastUsed', { day: format.dayOf(device.renewedAt) })}`,
        pill: device.current && { label: t('current'), tone: 'good' },
        trailing: !device.current && (
          <IconButton
            icon="logout"
            tone="bad"
            label={signOutLabel(device)}
            onPress={() => signOut(device)}
          />
        ),
      })}
    />
  );
}
