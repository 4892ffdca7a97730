export const languages = ['en', 'ar'] as const;
export type Language = (typeof languages)[number];

export interface NoticeText {
  title: string;
  body: string;
}

/**
 * An area's kinds of message, each in every language. `{{name}}` stands for one of the notice's
 * values, and `{{name, format}}` for one that is shown as money, a quantity, a day or a month.
 * A notice with the value `variant` takes the texts of `kind.variant`, if there are any.
 * Titles appear on lock screens and in mail, so nothing private belongs in one.
 */
export type NoticeTexts = Record<string, Record<Language, NoticeText>>;

export type NoticeValues = Record<string, string | number | null>;
export type NoticeFormats = Record<'money' | 'qty' | 'day' | 'month', (value: string) => string>;

export const fillIn = (text: string, values: NoticeValues, formats?: NoticeFormats) =>
  text.replace(/{{(\w+)(?:, (\w+))?}}/g, (_, name: string, format?: keyof NoticeFormats) => {
    const value = String(values[name] ?? '');
    return value && format && formats ? formats[format](value) : value;
  });

/** Keeps an Arabic sentence right to left, and each value in one piece, whatever their scripts. */
export const inDirectionOf = (language: Language, text: string) =>
  language === 'ar' ? `\u200f${text.replace(/{{.*?}}/g, '\u2068$&\u2069')}` : text;
