import { Screen, type ScreenProps } from '@/components/layout';
import { Button, Chips, Labelled, Loading, Notice } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { importsText } from '@/i18n/imports';
import type { ImportRequest, Reading } from '@/services/imports';
import { Columns } from './Columns';
import { Questions } from './Questions';
import { Report } from './Report';
import type { ImportState } from './useImport';

interface PreviewProps {
  frame: ScreenProps;
  state: ImportState;
  request: ImportRequest;
}

export function Preview({ frame, state, request }: PreviewProps) {
  const t = useText(importsText);
  const common = useText(commonText);
  const { mine } = useBranches();
  const { preview, error } = state;
  const count = preview ? preview.created + preview.updated : 0;
  const settings = {
    reading: request.reading,
    onChange: (changes: Reading) =>
      state.check({ ...request, reading: { ...request.reading, ...changes } }),
  };

  const footer = (
    <>
      {(preview || state.isChecking) && (
        <Button
          label={state.isChecking ? t('reading') : count ? t('start', { count }) : t('nothingNew')}
          busy={state.isChecking}
          disabled={!state.isChecked || count === 0}
          onPress={() => state.start()}
        />
      )}
      <Button kind="plain" small label={t('otherFile')} onPress={() => state.clear()} />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      {error && (
        <Notice
          tone="bad"
          text={describeError(error) + (state.wasCutOff ? `\n${t('safeToRepeat')}` : '')}
          action={{ label: common('retry'), onPress: () => state.check(request) }}
        />
      )}
      {!preview && state.isChecking && <Loading />}
      {preview && (
        <>
          {!error && <Notice text={t('previewHelp')} />}
          {mine.length > 1 && (
            <Labelled label={t(`branch.${request.kind}`)}>
              <Chips
                scroll
                label={t(`branch.${request.kind}`)}
                options={mine.map(({ id, name }) => ({ value: id, label: name }))}
                value={request.branchId}
                onChange={(branchId) => state.check({ ...request, branchId })}
              />
            </Labelled>
          )}
          <Questions errors={preview.errors} {...settings} />
          <Report
            report={preview}
            columns={<Columns kind={request.kind} layout={preview.layout} {...settings} />}
          />
        </>
      )}
    </Screen>
  );
}
