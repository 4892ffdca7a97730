import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { fontFiles } from '@/constants/font-files';
import { i18n, type Language } from '@/i18n';
import { turnLayout } from '@/platform/direction';
import { usePreferences } from './preferences';

const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');

export async function loadLanguage() {
  const language = usePreferences.getState().language ?? deviceLanguage();
  // A font that cannot be fetched must not keep the app from opening.
  await Promise.allSettled([loadAsync(fontFiles[language])]);
  await i18n.changeLanguage(language);
}

export async function chooseLanguage(language: Language) {
  await usePreferences.setState({ language });
  await loadLanguage();
  await turnLayout(language);
}
