import { Segments } from '@/components/ui';
import { languageNames, useCurrentLanguage, useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { chooseLanguage } from '@/services/language';

const options = (['en', 'ar'] as const).map((value) => ({ value, label: languageNames[value] }));

export function LanguageChoice() {
  const t = useText(authText);
  return (
    <Segments
      label={t('language')}
      options={options}
      value={useCurrentLanguage()}
      onChange={(language) => void chooseLanguage(language)}
    />
  );
}
