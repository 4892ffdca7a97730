import { z } from 'zod';
import { sum } from '../money';
import { measures } from '../rules/review-facts';
import {
  decimal,
  decimalInput,
  flag,
  id,
  optionalText,
  pageQuery,
  problem,
  requiredText,
  text,
} from './common';

export const MAX_CRITERIA = 30;

export const criterion = z.object({
  name: z.string(),
  /** A percentage. A template's weights add up to 100. */
  weight: decimal,
  /** What a rating of 1, 3 and 5 looks like. */
  low: z.string(),
  middle: z.string(),
  high: z.string(),
  /** The facts that are shown beside this rating. */
  measures: z.array(z.enum(measures)),
});
export type Criterion = z.output<typeof criterion>;

export const newCriterion = z.strictObject({
  name: requiredText(),
  weight: decimalInput({ places: 2, positive: true, max: '100' }),
  low: text(500).default(''),
  middle: text(500).default(''),
  high: text(500).default(''),
  measures: z.array(z.enum(measures)).max(measures.length).default([]),
});

const criteria = z
  .array(newCriterion)
  .min(1, 'Add at least one criterion')
  .max(MAX_CRITERIA)
  .superRefine((list, context) => {
    const total = sum(list.map(({ weight }) => weight)).toFixed();
    if (total === '100') return;
    const message = `The weights add up to ${total}, not 100`;
    context.addIssue({ code: 'custom', ...problem('weights_not_100', message, { total }) });
  })
  .refine(
    (list) => new Set(list.map(({ name }) => name.toLowerCase())).size === list.length,
    problem('criterion_repeated', 'Two criteria have the same name'),
  );

export const reviewTemplate = z.object({
  id,
  name: z.string(),
  /** In a cycle, people with this job title get this template. */
  jobTitle: z.string().nullable(),
  criteria: z.array(criterion),
  archived: z.boolean(),
});
export type ReviewTemplate = z.output<typeof reviewTemplate>;

export const newReviewTemplate = z.strictObject({
  id,
  name: requiredText(),
  jobTitle: optionalText(),
  criteria,
});
export type NewReviewTemplate = z.output<typeof newReviewTemplate>;

export const reviewTemplateChanges = newReviewTemplate
  .omit({ id: true })
  .extend({ archived: z.boolean() })
  .partial();
export type ReviewTemplateChanges = z.output<typeof reviewTemplateChanges>;

export const reviewTemplateQuery = pageQuery.extend({ archived: flag.default(false) });
export type ReviewTemplateQuery = z.output<typeof reviewTemplateQuery>;
