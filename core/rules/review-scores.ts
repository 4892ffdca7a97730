import { dec, divide, round, sum, type DecimalLike } from '../money';

export const RATINGS = [1, 2, 3, 4, 5] as const;

/** A rating for each criterion, in their order; null where there is none yet. */
export type Ratings = readonly (number | null)[];

/** The weighted mean to two decimals. An unrated criterion drops out, with its weight. */
export function weightedScoreOf(criteria: readonly { weight: string }[], ratings: Ratings) {
  const rated = criteria.flatMap(({ weight }, index) => {
    const rating = ratings[index];
    return rating ? [{ weight, points: dec(weight).times(rating) }] : [];
  });
  if (rated.length === 0) return null;
  const points = sum(rated.map((part) => part.points));
  return divide(points, sum(rated.map((part) => part.weight)), 2).toFixed(2);
}

export const wholeScore = (weightedScore: DecimalLike) => round(weightedScore, 0).toNumber();

const meanScore = (scores: readonly DecimalLike[]) =>
  divide(sum(scores), scores.length, 2).toFixed(2);

/** How a set of scores falls: their mean, and how many round to each of 1 to 5. */
export const spreadOf = (scores: readonly string[]) => ({
  count: scores.length,
  mean: scores.length > 0 ? meanScore(scores) : null,
  counts: RATINGS.map((rating) => scores.filter((score) => wholeScore(score) === rating).length),
});

/** Each criterion's mean rating over several reviews, strongest first. */
export function rankCriteria(
  reviews: readonly { criteria: readonly { name: string }[]; ratings: Ratings }[],
) {
  const given = new Map<string, number[]>();
  for (const { criteria, ratings } of reviews) {
    criteria.forEach(({ name }, index) => {
      const rating = ratings[index];
      if (rating) given.set(name, [...(given.get(name) ?? []), rating]);
    });
  }
  return [...given]
    .map(([name, ratings]) => ({ name, mean: meanScore(ratings), count: ratings.length }))
    .sort((a, b) => dec(b.mean).cmp(a.mean));
}
