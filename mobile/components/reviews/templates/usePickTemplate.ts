import { reviewTemplatesApi } from '@erp/core/api/review-cycles';
import { reviewStarters } from '@erp/core/review-starters';
import { pickOption } from '@/components/overlays';
import { useCan } from '@/hooks';
import { useCurrentLanguage, useText } from '@/i18n';
import { templatesText } from '@/i18n/review-templates';
import { readAll, write } from '@/services/api';

/** Offers the business's templates and, to HR, the starters, one of which is added when chosen. */
export function usePickTemplate() {
  const t = useText(templatesText);
  const language = useCurrentLanguage();
  const mayAdd = useCan()(reviewTemplatesApi.create);

  return async (title: string) => {
    const [templates, archived] = await Promise.all([
      readAll(reviewTemplatesApi.list),
      readAll(reviewTemplatesApi.list, { query: { archived: true } }),
    ]);
    const taken = new Set([...templates, ...archived].map(({ name }) => name.toLowerCase()));
    const starters = reviewStarters(language).filter(
      ({ name }) => mayAdd && !taken.has(name.toLowerCase()),
    );
    const options = [...templates, ...starters].map((value) => ({
      value,
      label: value.name,
      hint: 'id' in value ? t('count', { count: value.criteria.length }) : t('starter'),
    }));

    const body = (await pickOption(title, options))?.value;
    if (!body) return undefined;
    const { id, name } = 'id' in body ? body : await write(reviewTemplatesApi.create, { body });
    return { value: id, label: name };
  };
}
