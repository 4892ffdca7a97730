import { reviewTemplatesApi } from '@erp/core/api/review-cycles';
import { reviewStarters } from '@erp/core/review-starters';
import { router } from 'expo-router';
import { ListScreen } from '@/components/layout';
import { pickOption } from '@/components/overlays';
import { useFormat } from '@/hooks';
import { languageNames, useCurrentLanguage, useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { templatesText } from '@/i18n/review-templates';

export function TemplateList() {
  const t = useText(templatesText);
  const format = useFormat();
  const languages =
    useCurrentLanguage() === 'en' ? (['en', 'ar'] as const) : (['ar', 'en'] as const);

  async function begin() {
    const starters = languages.flatMap((language) =>
      reviewStarters(language).map(({ name }) => ({
        value: name,
        label: name,
        hint: dotted(t('starter'), languageNames[language]),
      })),
    );
    const chosen = await pickOption(t('startFrom'), [
      ...starters,
      { value: '', label: t('blank') },
    ]);
    if (chosen)
      router.push({ pathname: '/reviews/templates/new', params: { starter: chosen.value } });
  }

  return (
    <ListScreen
      title={t('title')}
      access={reviewTemplatesApi.create}
      endpoint={reviewTemplatesApi.list}
      filters={[{ label: t('inUse') }, { label: t('archived'), query: { archived: true } }]}
      row={({ id, name, criteria }) => ({
        title: name,
        subtitle: format.list(criteria.map((criterion) => criterion.name)),
        href: `/reviews/templates/${id}`,
      })}
      create={{ label: t('new'), onPress: begin }}
      empty={{ icon: 'format-list-checks', title: t('none'), text: t('noneHelp') }}
    />
  );
}
