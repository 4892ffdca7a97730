import type { FactSheet } from '@erp/core/schemas/performance';
import type { Review, ReviewSummary } from '@erp/core/schemas/reviews';
import { commonText } from '../../i18n/common';
import { dotted, type Format } from '../../i18n/format';
import { performanceText } from '../../i18n/performance';
import { stepsText } from '../../i18n/review-steps';
import { reviewsText } from '../../i18n/reviews';
import { toCsv, type CsvCell } from '../csv';
import { html, htmlFacts, htmlTable } from '../documents';
import { measureValue, periodLabel, ratingLabel } from './wording';

const { t } = reviewsText;
const numeric = (label: string) => ({ label, numeric: true });

const passage = (heading: string, text?: string | null) =>
  text &&
  html`<h2>${heading}</h2>
    <p dir="auto" style="white-space: pre-wrap">${text}</p>`;

const ratingsTable = ({ criteria, ratings, self, selfSubmittedAt }: Review, format: Format) =>
  htmlTable(
    [
      { label: t('criterion') },
      ...[t('weight'), selfSubmittedAt ? t('self') : '', t('reviewer')].map(numeric),
    ],
    criteria.map(({ name, weight }, index) => [
      name,
      format.percent(weight),
      selfSubmittedAt && self?.ratings[index],
      ratings?.[index],
    ]),
  );

const factsTable = ({ facts }: FactSheet, format: Format) =>
  htmlTable(
    [
      { label: performanceText.t('facts') },
      ...[t('period'), performanceText.t('median'), performanceText.t('previous')].map(numeric),
    ],
    facts.map(({ measure, value, median, previous }) => [
      performanceText.t(`measure.${measure}`),
      ...[value, median, previous].map((each) => each && measureValue(format, measure, each)),
    ]),
  );

/** The copy that is handed to the employee, so it has no private note or feedback, whoever prints it. */
export function reviewDocument(review: Review, sheet: FactSheet, format: Format) {
  const { score, weightedScore, ratedScore, sharedAt, acknowledgedAt } = review;
  const adjusted =
    ratedScore !== weightedScore && stepsText.t('adjustedFrom', { score: ratedScore });
  return {
    title: `${t('document')} - ${review.employeeName}`,
    subtitle: dotted(periodLabel(format, review.period), review.jobTitle),
    body: html`${[
      htmlFacts([
        [
          t('score'),
          score && dotted(`${weightedScore} ${t('outOf')}`, ratingLabel(score), adjusted),
        ],
        [t('reviewer'), review.reviewerName],
        [t('status.shared'), sharedAt && format.dayOf(sharedAt)],
        [t('status.acknowledged'), acknowledgedAt && format.dayOf(acknowledgedAt)],
      ]),
      review.criteria.length > 0 && ratingsTable(review, format),
      passage(t('reviewerNote'), review.note),
      passage(t('selfReview'), review.selfSubmittedAt && review.self?.note),
      passage(dotted(t('reply'), review.disagreed && t('disagreed')), review.reply),
      sheet.facts.length > 0 && factsTable(sheet, format),
    ]}`,
  };
}

export function reviewsCsv(reviews: ReviewSummary[], branchName: (id: string) => CsvCell) {
  const columns: [string, (review: ReviewSummary) => CsvCell][] = [
    [t('employee'), (review) => review.employeeName],
    [t('job'), (review) => review.jobTitle],
    [commonText.t('branch'), (review) => branchName(review.branchId)],
    [t('period'), (review) => review.period],
    [t('reviewer'), (review) => review.reviewerName],
    [
      commonText.t('status'),
      (review) => t(review.disagreed ? 'disagreed' : `status.${review.status}`),
    ],
    [t('score'), (review) => review.score],
    [t('weightedScore'), (review) => review.weightedScore],
    [t('selfReview'), (review) => review.selfScore],
    [t('reviewerNote'), (review) => review.note],
    [t('reply'), (review) => review.reply],
  ];
  return toCsv([
    columns.map(([heading]) => heading),
    ...reviews.map((review) => columns.map(([, cell]) => cell(review))),
  ]);
}
