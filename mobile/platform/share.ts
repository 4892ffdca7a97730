import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { withoutMarks } from '@/i18n/bidi';
import { within } from '@/services/waiting';

const SHEET_OPENS_MS = 1000;

/** Without what a file's address cannot hold, and within 255 bytes in any script. */
const asFileName = (name: string) =>
  withoutMarks(name)
    .replace(/[\\/:*?"<>|#%[\]^]/g, '-')
    .replace(/^(.{60}).+(\.\w+)$/u, '$1$2');

export async function shareText(message: string) {
  await Share.share({ message });
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function shareFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
) {
  const file = new File(Paths.cache, asFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  // iOS never answers if an app is chosen and then cancelled, which would leave the button busy.
  await within(SHEET_OPENS_MS, shareAsync(file.uri, { mimeType, dialogTitle: name }));
}
