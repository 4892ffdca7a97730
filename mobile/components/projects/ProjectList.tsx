import { projectsApi } from '@erp/core/api/projects';
import { router } from 'expo-router';
import { ListScreen } from '@/components/layout';
import { useText } from '@/i18n';
import { projectsText } from '@/i18n/projects';
import { promptNewProject } from './prompts';

async function createProject() {
  const project = await promptNewProject();
  if (project) router.push(`/projects/${project.id}`);
}

export function ProjectList() {
  const t = useText(projectsText);
  return (
    <ListScreen
      title={t('title')}
      endpoint={projectsApi.list}
      filters={(['active', 'closed'] as const).map((status) => ({
        label: t(`status.${status}`),
        query: { status },
      }))}
      row={({ id, name, clientName }) => ({
        title: name,
        subtitle: clientName,
        href: `/projects/${id}`,
      })}
      create={{ label: t('new'), onPress: createProject }}
      empty={{ icon: 'hard-hat', title: t('empty'), text: t('emptyHelp') }}
    />
  );
}
