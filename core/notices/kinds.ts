import { namePeriod } from '../rules/review-periods';
import * as areas from './areas';
import { fillIn, inDirectionOf } from './wording';
import type { Language, NoticeFormats, NoticeText, NoticeTexts, NoticeValues } from './wording';

type Areas = typeof areas;
export type NoticeKind = { [Area in keyof Areas]: keyof Areas[Area] }[keyof Areas];

export const noticeTexts: NoticeTexts = Object.fromEntries(
  Object.values<NoticeTexts>(areas).flatMap((texts) => Object.entries(texts)),
);

/** A notice in words. A kind from a newer server shows as its name. */
export function wordNotice(
  { kind, values }: { kind: string; values: NoticeValues },
  language: Language,
  formats?: NoticeFormats,
): NoticeText {
  const texts = noticeTexts[`${kind}.${values.variant}`] ?? noticeTexts[kind];
  const { title, body } = texts?.[language] ?? { title: kind, body: '' };
  const period =
    values.period && namePeriod(String(values.period), language, formats?.month ?? String);
  const shown = period ? { ...values, period } : values;
  const fill = (text: string) => fillIn(inDirectionOf(language, text), shown, formats);
  return { title: fill(title), body: body && fill(body) };
}
