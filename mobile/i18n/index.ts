import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { setApart } from './bidi';
import type { Format } from './format';

export const languageNames = { en: 'English', ar: 'العربية' } as const;
export type Language = keyof typeof languageNames;

export const directionOf = (language: Language) => (language === 'ar' ? 'rtl' : 'ltr');

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escape: (value) => setApart(value, currentLanguage()) },
  react: { useSuspense: false },
});

export const currentLanguage = () => i18n.language as Language;
export const useCurrentLanguage = () => useTranslation().i18n.language as Language;

/** Lets a text format its own values, as in `{{owed, money}}`. */
export function addFormats(format: () => Format) {
  for (const name of ['money', 'quantity', 'percent', 'day', 'month', 'instant'] as const) {
    i18n.services.formatter?.add(name, (value: string) => format()[name](value));
  }
}

/** Chosen by `count`. A form that is left out reads as `other`. */
type Plural = {
  zero?: string;
  one: string;
  two?: string;
  few?: string;
  many?: string;
  other: string;
};
type Wording = Record<string, string | Plural>;
type ArabicFor<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Plural & { two: string; few: string };
};

type Translate<Key extends string> = (key: Key, values?: Record<string, unknown>) => string;

interface AreaText<Key extends string> {
  /** For code outside components; a component calls `useText`, and so follows the language. */
  t: Translate<Key>;
  in: Record<Language, Translate<Key>>;
}

const pluralForms = ['zero', 'one', 'two', 'few', 'many', 'other'] as const;

const withPluralSuffixes = (wording: Wording) =>
  Object.fromEntries(
    Object.entries(wording).flatMap(([key, text]) =>
      typeof text === 'string'
        ? [[key, text]]
        : pluralForms.map((form) => [`${key}_${form}`, text[form] ?? text.other]),
    ),
  );

const areas: string[] = [];

/** An area's texts in both languages. Its `error.<code>` keys word the errors with that code. */
export function defineText<English extends Wording>(
  area: string,
  wording: { en: English; ar: NoInfer<ArabicFor<English>> },
): AreaText<keyof English & string> {
  areas.push(area);
  i18n.addResourceBundle('en', area, withPluralSuffixes(wording.en));
  i18n.addResourceBundle('ar', area, withPluralSuffixes(wording.ar));
  const translator =
    (lng?: Language): Translate<string> =>
    (key, values) =>
      i18n.t(key, { ...optionsFor(values), ns: area, lng });
  return { t: translator(), in: { en: translator('en'), ar: translator('ar') } };
}

// Under `replace`, a value's name cannot be mistaken for one of i18next's options.
const optionsFor = (values: Record<string, unknown> = {}) => ({
  replace: values,
  count: values.count === undefined ? undefined : Number(values.count),
});

export const useText = <Key extends string>(text: AreaText<Key>) => text.in[useCurrentLanguage()];

/** The text that any area gives for an error's code. */
export function textForCode(code: string, values?: Record<string, unknown>): string | undefined {
  const options = { ...optionsFor(values), ns: areas };
  return i18n.exists(`error.${code}`, options) ? i18n.t(`error.${code}`, options) : undefined;
}
