import { clashesOf, withEdits } from '@erp/core/rules/review-drafts';
import type { Review } from '@erp/core/schemas/reviews';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useLeaveGuard } from '@/components/form';
import { useOnline } from '@/hooks';
import { call } from '@/services/api';
import { createDraft, fieldsOf } from '@/services/reviews/draft';

const PAUSE_BEFORE_SAVING_MS = 600;

export function useDraft(review: Review) {
  const [draft] = useState(() => createDraft(review, call));
  const { edits, ...state } = useStore(draft.store);
  const online = useOnline();
  const dirty = Object.keys(edits).length > 0;

  useEffect(() => draft.learn(review), [draft, review]);
  useEffect(() => {
    const timer = dirty ? setTimeout(() => void draft.save(), PAUSE_BEFORE_SAVING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [draft, dirty, edits, online]);
  // A pane beside a list is closed without leaving the screen.
  useEffect(() => () => void draft.save(), [draft]);
  useLeaveGuard(dirty, async () => !(await draft.save()));

  const saved = fieldsOf(state.review);
  // During a save, one's own words can come back before its reply, and would look like another's.
  const clashes = state.saving ? [] : clashesOf(saved, edits);
  return { ...draft, ...state, dirty, saved, clashes, fields: withEdits(saved, edits) };
}

export type Draft = ReturnType<typeof useDraft>;
