import { toast } from '@/components/ui';
import { withoutMarks } from '@/i18n/bidi';
import { commonText } from '@/i18n/common';
import type * as Phone from './share';

const DOWNLOAD_START_MS = 60_000;

export const shareFile: typeof Phone.shareFile = (name, content, type) => {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: withoutMarks(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
};

export const shareText: typeof Phone.shareText = async (text) => {
  // Browsers offer the clipboard only on HTTPS and localhost.
  if (!isSecureContext) return shareFile('message.txt', text, 'text/plain');
  await navigator.clipboard.writeText(text);
  toast.success(commonText.t('copied'));
};
