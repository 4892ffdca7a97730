import { importsAnyKind } from '@erp/core/api/imports';
import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { Button, Card, Notice, Progress, Text } from '@/components/ui';
import { useText } from '@/i18n';
import { importsText } from '@/i18n/imports';
import { ChooseFile } from './ChooseFile';
import { Preview } from './Preview';
import { Report } from './Report';
import { useImport } from './useImport';

export function ImportScreen() {
  const t = useText(importsText);
  const state = useImport();
  const { request, progress, report } = state;
  const frame = { title: t('title'), access: importsAnyKind, needsConnection: true };
  if (!request) return <ChooseFile frame={frame} onChosen={(chosen) => state.check(chosen)} />;

  const titled = { ...frame, title: t(`title.${request.kind}`), subtitle: request.file.name };
  if (progress) {
    return (
      <Screen {...titled}>
        <Card>
          <Text variant="row">{t(progress.total ? 'progress' : 'reading', progress)}</Text>
          <Progress label={t('title')} value={progress.done} of={progress.total} />
          <Text tone="muted">{t('progressHelp')}</Text>
        </Card>
      </Screen>
    );
  }
  if (!report) return <Preview frame={titled} state={state} request={request} />;

  const footer = (
    <>
      <Button
        label={t(`open.${request.kind}`)}
        onPress={() => router.dismissTo(`/${request.kind}`)}
      />
      <Button kind="plain" small label={t('another')} onPress={() => state.clear()} />
    </>
  );
  return (
    <Screen {...titled} footer={footer}>
      <Notice
        tone={report.refused ? 'warning' : 'good'}
        text={t(report.refused ? 'doneInPart' : 'done')}
      />
      <Report report={report} />
    </Screen>
  );
}
