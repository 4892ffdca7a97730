import { projectsApi } from '@erp/core/api/projects';
import type { Project } from '@erp/core/schemas/projects';
import { useState } from 'react';
import { DetailScreen, useRouteId } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Column, IconButton, Progress, Segments, Summary, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { projectsText } from '@/i18n/projects';
import { write } from '@/services/api';
import { BoqTab, CertificatesTab, CostsTab, SubcontractsTab } from './ProjectTabs';
import { promptProjectChanges } from './prompts';

const tabs = {
  boq: BoqTab,
  subcontracts: SubcontractsTab,
  certificates: CertificatesTab,
  costs: CostsTab,
};
const tabNames = Object.keys(tabs) as (keyof typeof tabs)[];

export function ProjectDetail() {
  const t = useText(projectsText);
  const common = useText(commonText);
  const params = { id: useRouteId() };
  const [tab, setTab] = useState<keyof typeof tabs>('boq');
  const Tab = tabs[tab];

  const setStatus = (status: Project['status']) =>
    write(projectsApi.update, { params, body: { status } });
  async function close() {
    if (await confirm({ title: t('closeTitle'), text: t('closeHelp'), confirmLabel: t('close') }))
      await setStatus('closed');
  }

  return (
    <DetailScreen
      title={t('project')}
      access={projectsApi.get}
      query={useApiQuery(projectsApi.get, { params })}
      actions={(project) => (
        <>
          {project.status === 'active' ? (
            <IconButton icon="lock-outline" label={t('close')} onPress={close} />
          ) : (
            <IconButton
              icon="lock-open-variant-outline"
              label={t('reopen')}
              onPress={() => setStatus('active')}
            />
          )}
          <IconButton
            icon="pencil-outline"
            label={common('edit')}
            onPress={() => promptProjectChanges(project)}
          />
        </>
      )}
    >
      {(project) => (
        <>
          <Summary
            title={project.name}
            subtitle={project.clientName}
            pill={{
              label: t(`status.${project.status}`),
              tone: project.status === 'active' ? 'good' : 'neutral',
            }}
          >
            <Column gap="xs">
              <Progress label={t('billed')} value={project.billed} of={project.boqTotal} />
              <Text variant="caption" tone="muted">
                {t('billedOf', project)}
              </Text>
            </Column>
          </Summary>
          <Segments
            options={tabNames.map((value) => ({ value, label: t(`tab.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <Tab project={project} />
        </>
      )}
    </DetailScreen>
  );
}
