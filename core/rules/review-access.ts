export const reviewStatuses = ['draft', 'submitted', 'shared', 'acknowledged', 'skipped'] as const;
export type ReviewStatus = (typeof reviewStatuses)[number];

export const sharedStatuses: readonly ReviewStatus[] = ['shared', 'acknowledged'];
export const finishedStatuses: readonly ReviewStatus[] = ['submitted', ...sharedStatuses];

export const isShared = ({ status }: { status: ReviewStatus }) => sharedStatuses.includes(status);
export const isFinished = ({ status }: { status: ReviewStatus }) =>
  finishedStatuses.includes(status);

/** What a member is to one review. Its subject is nothing else, whatever their permissions. */
export interface Standing {
  subject: boolean;
  reviewer: boolean;
  manager: boolean;
  hr: boolean;
}

export const handles = ({ reviewer, manager, hr }: Standing) => reviewer || manager || hr;

interface Progress {
  status: ReviewStatus;
  selfReview: boolean;
  selfSubmittedAt: string | null;
  /** Only HR may share it, once they have seen the spread of scores. */
  hrShares: boolean;
  adjustments: readonly unknown[];
}

interface Step {
  who: (standing: Standing, review: Progress) => boolean;
  when: (review: Progress) => boolean;
}

const unshared = ({ status }: Progress) => status === 'draft' || status === 'submitted';
const asRated = ({ adjustments }: Progress) => adjustments.length === 0;

const steps = {
  // A finished review is its reviewer's word: others adjust or reopen it, and give a reason.
  write: {
    who: (is, { status }) => (status === 'submitted' ? is.reviewer : handles(is)),
    when: (review) => unshared(review) && asRated(review),
  },
  submit: { who: handles, when: ({ status }) => status === 'draft' },
  askFeedback: { who: (is) => is.reviewer, when: unshared },
  reassign: { who: (is) => is.hr, when: ({ status }) => status === 'draft' },
  skip: { who: (is) => is.hr, when: ({ status }) => status === 'draft' },
  adjust: { who: (is) => is.hr, when: ({ status }) => status === 'submitted' },
  share: {
    who: (is, { hrShares }) => (hrShares ? is.hr : handles(is)),
    when: ({ status }) => status === 'submitted',
  },
  reopen: {
    who: (is, review) => (asRated(review) && review.status !== 'skipped' ? handles(is) : is.hr),
    when: ({ status }) => status !== 'draft',
  },
  proposeAward: { who: handles, when: isFinished },
  startPlan: { who: handles, when: isShared },
  writeSelf: {
    who: (is) => is.subject,
    when: (review) => unshared(review) && review.selfReview && !review.selfSubmittedAt,
  },
  acknowledge: { who: (is) => is.subject, when: ({ status }) => status === 'shared' },
} satisfies Record<string, Step>;

export type ReviewStep = keyof typeof steps;
export const reviewSteps: Record<ReviewStep, Step> = steps;
export const reviewStepNames = Object.keys(steps) as ReviewStep[];

export const stepsOpenTo = (standing: Standing, review: Progress) =>
  reviewStepNames.filter(
    (name) => reviewSteps[name].who(standing, review) && reviewSteps[name].when(review),
  );
