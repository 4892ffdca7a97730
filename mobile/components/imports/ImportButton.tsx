import { importsApi } from '@erp/core/api/imports';
import type { ImportKind } from '@erp/core/rules/imports/column-names';
import { router } from 'expo-router';
import { IconButton } from '@/components/ui';
import { useText } from '@/i18n';
import { importsText } from '@/i18n/imports';

/** For the header of the list that the import fills. */
export function ImportButton({ kind }: { kind: ImportKind }) {
  return (
    <IconButton
      icon="file-upload-outline"
      label={useText(importsText)('fromFile')}
      access={importsApi[kind]}
      onPress={() => router.push(`/import?kind=${kind}`)}
    />
  );
}
