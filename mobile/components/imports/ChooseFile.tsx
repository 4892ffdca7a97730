import { importsApi } from '@erp/core/api/imports';
import { importKinds, type ImportKind } from '@erp/core/rules/imports/column-names';
import { importLimits, MEGABYTE } from '@erp/core/schemas/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen, type ScreenProps } from '@/components/layout';
import { Button, Empty, Segments, Text, toast } from '@/components/ui';
import { useBranches, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { importsText } from '@/i18n/imports';
import { photosText } from '@/i18n/photos';
import type { ImportRequest } from '@/services/imports';

interface ChooseFileProps {
  frame: ScreenProps;
  onChosen: (request: ImportRequest) => void;
}

export function ChooseFile({ frame, onChosen }: ChooseFileProps) {
  const t = useText(importsText);
  const can = useCan();
  const { working } = useBranches();
  const asked = useLocalSearchParams<{ kind?: string }>().kind;
  const kinds = importKinds.filter((name) => can(importsApi[name]));
  const [kind, setKind] = useState<ImportKind>(
    kinds.find((it) => it === asked) ?? kinds[0] ?? 'items',
  );

  async function choose() {
    // Any type, since phones and browsers give a CSV file many.
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!file) return;
    if ((file.size ?? 0) > importLimits.megabytes * MEGABYTE) {
      return toast.error(photosText.t('error.file_too_large', importLimits));
    }
    onChosen({ kind, file, branchId: working?.id, reading: {} });
  }

  return (
    <Screen
      {...frame}
      footer={<Button icon="file-table-outline" label={t('choose')} onPress={choose} />}
    >
      {kinds.length > 1 && (
        <Segments
          label={t('title')}
          options={kinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <Empty icon="file-upload-outline" title={t(`title.${kind}`)} text={t(`help.${kind}`)} />
      <Text tone="muted" align="center">
        {t('limits', importLimits)}
      </Text>
    </Screen>
  );
}
