import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { withoutMarks } from '@/i18n/bidi';

export async function shareText(message: string) {
  await Share.share({ message });
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function shareFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
) {
  const file = new File(Paths.cache, withoutMarks(name).replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
