import { mediaApi } from '@erp/core/api/media';
import { MEGABYTE } from '@erp/core/schemas/imports';
import type { Item } from '@erp/core/schemas/items';
import { photoLimits } from '@erp/core/schemas/media';
import { Image } from 'expo-image';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { StyleSheet } from 'react-native';
import { confirm } from '@/components/overlays';
import { Actions, Notice, Section, toast } from '@/components/ui';
import { colors, radius } from '@/constants/tokens';
import { useCan, useMember, useOnline } from '@/hooks';
import { useText } from '@/i18n';
import { photosText } from '@/i18n/photos';
import { keptPhotoUri } from '@/platform/kept-photos';
import { openSettings } from '@/platform/open-settings';
import { call } from '@/services/api';
import { forgetPhoto, photoKey, queuePhoto, useWaitingPhotos } from '@/services/photos';
import { serverAddress } from '@/services/preferences';

// An iPhone hands over HEIC unless it is asked for a compatible format.
const PICKING = { quality: 0.7, preferredAssetRepresentationMode: Representation.Compatible };

export function ItemPhoto({ item }: { item: Item }) {
  const t = useText(photosText);
  const member = useMember();
  const online = useOnline();
  const canChange = useCan()(mediaApi.upload);
  const waiting = useWaitingPhotos((photos) => photos[photoKey(member.id, item.id)]);
  const source = waiting
    ? keptPhotoUri(waiting.handle)
    : item.photoUrl && serverAddress() + item.photoUrl;
  if (!source && !canChange) return null;

  async function pickWith(launch: typeof launchCameraAsync) {
    const [picked] = (await launch(PICKING)).assets ?? [];
    if (!picked) return;
    if ((picked.fileSize ?? 0) > photoLimits.megabytes * MEGABYTE) {
      return toast.error(t('error.file_too_large', photoLimits));
    }
    await queuePhoto(member.id, item.id, picked);
  }

  async function take() {
    if ((await requestCameraPermissionsAsync()).granted) return pickWith(launchCameraAsync);
    const question = { title: t('noCamera'), text: t('noCameraHelp'), confirmLabel: t('settings') };
    if (await confirm(question)) await openSettings();
  }

  async function remove() {
    if (!(await confirm({ title: t('removeTitle'), confirmLabel: t('remove'), danger: true })))
      return;
    if (waiting) return forgetPhoto(waiting);
    await call(mediaApi.setItemPhoto, { params: { id: item.id }, body: { url: null } });
  }

  return (
    <Section
      title={t('photo')}
      action={!!source && canChange && { label: t('remove'), onPress: remove }}
    >
      {!!source && (
        <Image
          source={source}
          accessibilityLabel={item.name}
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {waiting && (
        <Notice
          icon="cloud-upload-outline"
          text={t(waiting.failed || !online ? 'waiting' : 'sending')}
        />
      )}
      <Actions
        actions={[
          canChange && { label: t('take'), icon: 'camera-outline', onPress: take },
          canChange && {
            label: t('choose'),
            icon: 'image-outline',
            onPress: () => pickWith(launchImageLibraryAsync),
          },
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { height: 200, borderRadius: radius.card, backgroundColor: colors.card },
});
