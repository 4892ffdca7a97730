import { reviewsApi } from '@erp/core/api/reviews';
import {
  clashesOf,
  editsAfter,
  withEdits,
  type DraftEdits,
  type DraftFields,
} from '@erp/core/rules/review-drafts';
import type { Review } from '@erp/core/schemas/reviews';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { hasCode } from '../api/errors';

export const ratingField = (index: number) => `rating ${index}`;

export const ratingsIn = ({ criteria }: Review, fields: DraftFields) =>
  criteria.map((_, index) => Number(fields[ratingField(index)]) || null);

export const revisionOf = (review: Review) => (review.own ? review.self : review)?.revision ?? 0;

/** The part that the caller writes: the self review if the review is their own, else the manager's. */
export function fieldsOf(review: Review): DraftFields {
  const { ratings = [], note = '' } = (review.own ? review.self : review) ?? {};
  return {
    ...Object.fromEntries(ratings.map((rating, index) => [ratingField(index), rating])),
    score: review.score ?? null,
    note,
    privateNote: review.privateNote ?? '',
  };
}

function sendFields(call: ApiClient['call'], review: Review, fields: DraftFields) {
  const params = { id: review.id };
  const part = {
    revision: revisionOf(review),
    ratings: ratingsIn(review, fields),
    note: String(fields.note),
  };
  if (review.own) return call(reviewsApi.updateSelf, { params, body: part, quiet: true });
  const score = review.criteria.length === 0 ? Number(fields.score) : undefined;
  const body = { ...part, score, privateNote: String(fields.privateNote) };
  return call(reviewsApi.update, { params, body, quiet: true });
}

interface DraftState {
  /** The latest that is known to be saved. */
  review: Review;
  edits: DraftEdits;
  saving: boolean;
  failure?: unknown;
}

/**
 * Saves a part of a review as it is written. What someone else changed meanwhile is taken in, and
 * where both changed one field, nothing is saved until the writer has chosen.
 */
export function createDraft(first: Review, call: ApiClient['call']) {
  const store = createStore<DraftState>(() => ({ review: first, edits: {}, saving: false }));
  const { getState, setState } = store;
  let underWay: Promise<boolean> | undefined;

  function learn(review: Review) {
    if (revisionOf(review) >= revisionOf(getState().review)) setState({ review });
  }

  async function saveAll(): Promise<boolean> {
    const { review, edits } = getState();
    const saved = fieldsOf(review);
    if (Object.keys(edits).length === 0) return true;
    if (clashesOf(saved, edits).length > 0) return false;
    try {
      learn(await sendFields(call, review, withEdits(saved, edits)));
      setState((now) => ({ edits: editsAfter(edits, now.edits), failure: undefined }));
    } catch (error) {
      if (!hasCode(error, 'review_changed')) throw error;
      learn(await call(reviewsApi.get, { params: { id: review.id } }));
    }
    return saveAll();
  }

  /** Resolves with whether everything is now saved. */
  function save() {
    setState({ saving: true });
    return (underWay ??= saveAll()
      .catch((failure: unknown) => {
        setState({ failure });
        return false;
      })
      .finally(() => {
        underWay = undefined;
        setState({ saving: false });
      }));
  }

  function edit(field: string, value: DraftFields[string]) {
    const { review, edits } = getState();
    const { over = fieldsOf(review)[field] ?? null } = edits[field] ?? {};
    setState({ edits: { ...edits, [field]: { over, value } } });
  }

  function settle(field: string, keep: 'mine' | 'theirs') {
    const { [field]: mine, ...edits } = getState().edits;
    setState({ edits });
    if (mine && keep === 'mine') edit(field, mine.value);
  }

  return { store, learn, save, edit, settle };
}
