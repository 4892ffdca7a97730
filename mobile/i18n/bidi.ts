import type { Language } from '.';

/** Invisible marks that give a line the direction of its language. */
const directionMarks = { en: '\u200e', ar: '\u200f' };

const otherScript = { en: /[\u0600-\u06ff]/, ar: /[a-z]/i };

/** Keeps a name in the other script from turning its line round, or taking the numbers beside it. */
export const setApart = (text: string, language: Language) =>
  otherScript[language].test(text) ? `${directionMarks[language]}\u2068${text}\u2069` : text;

export const withoutMarks = (text: string) => text.replace(/[\u200e\u200f\u2068\u2069]/g, '');
