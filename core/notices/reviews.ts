import type { NoticeTexts } from './wording';

// No score, note or amount goes into a notice: it would outlive its reader's right to the review.
export const reviewNotices = {
  reviews_assigned: {
    en: { title: 'Reviews to write', body: '{{period}}: {{names}}' },
    ar: { title: 'تقييمات بانتظارك', body: '{{period}}: {{names}}' },
  },
  reviews_due: {
    en: { title: 'Reviews due {{due, day}}', body: 'Still to write: {{names}}' },
    ar: { title: 'تقييمات موعدها {{due, day}}', body: 'لم تُكتب بعد: {{names}}' },
  },
  self_review_asked: {
    en: { title: 'Your self review is open', body: 'Say how {{period}} went, in your own words.' },
    ar: { title: 'تقييمك الذاتي متاح', body: 'اكتب رأيك في أدائك خلال {{period}}.' },
  },
  self_review_due: {
    en: { title: 'Self review due {{due, day}}', body: 'Yours for {{period}} is not sent yet.' },
    ar: { title: 'موعد التقييم الذاتي {{due, day}}', body: 'لم ترسل تقييمك عن {{period}} بعد.' },
  },
  self_review_sent: {
    en: { title: 'A self review has arrived', body: '{{name}}, for {{period}}' },
    ar: { title: 'وصل تقييم ذاتي', body: '{{name}}، عن {{period}}' },
  },
  feedback_asked: {
    en: { title: '{{asker}} asks for your feedback', body: 'What is {{name}} like to work with?' },
    ar: { title: 'طلب رأي من {{asker}}', body: 'كيف تجد العمل مع {{name}}؟' },
  },
  feedback_given: {
    en: { title: 'Feedback has arrived', body: 'For the review of {{name}}' },
    ar: { title: 'وصل رأي زميل', body: 'بشأن تقييم {{name}}' },
  },
  reviews_ready: {
    en: { title: 'Reviews are ready to share', body: 'Every review for {{period}} is written.' },
    ar: { title: 'التقييمات جاهزة للمشاركة', body: 'اكتملت كل تقييمات {{period}}.' },
  },
  review_adjusted: {
    en: { title: 'A score was adjusted', body: 'Your review of {{name}}, for {{period}}' },
    ar: { title: 'عُدّلت درجة تقييم', body: 'تقييمك لـ {{name}} عن {{period}}' },
  },
  review_shared: {
    en: { title: 'Your review is ready', body: 'Read and acknowledge your review for {{period}}.' },
    ar: { title: 'تقييمك جاهز', body: 'اقرأ تقييمك عن {{period}} وأكّد اطلاعك عليه.' },
  },
  review_acknowledged: {
    en: { title: 'A review was acknowledged', body: '{{name}} has read theirs for {{period}}.' },
    ar: { title: 'تم الاطلاع على تقييم', body: 'تقييم {{name}} عن {{period}}' },
  },
  review_disagreed: {
    en: { title: 'A review was answered', body: '{{name}} disagrees with theirs for {{period}}.' },
    ar: { title: 'وصل رد على تقييم', body: 'اعتراض من {{name}} على تقييم {{period}}' },
  },
  review_reopened: {
    en: { title: 'A review was reopened', body: '{{name}}, for {{period}}' },
    ar: { title: 'أُعيد فتح تقييم', body: '{{name}}، عن {{period}}' },
  },
  award_proposed: {
    en: { title: 'A proposal needs approval', body: 'A raise or bonus for {{name}}' },
    ar: { title: 'اقتراح بانتظار الاعتماد', body: 'زيادة أو مكافأة لـ {{name}}' },
  },
  award_approved: {
    en: { title: 'Your proposal was approved', body: '{{name}}, in the pay of {{month, month}}' },
    ar: { title: 'اعتُمد اقتراحك', body: '{{name}}، في راتب {{month, month}}' },
  },
  award_declined: {
    en: { title: 'Your proposal was declined', body: 'The review of {{name}} gives the reason.' },
    ar: { title: 'رُفض اقتراحك', body: 'تجد السبب في تقييم {{name}}.' },
  },
  award_granted: {
    en: {
      title: 'News from your review',
      body: 'You will see it in your pay for {{month, month}}.',
    },
    ar: { title: 'خبر عن تقييمك', body: 'ستجده في راتبك عن {{month, month}}.' },
  },
  goal_set: {
    en: { title: 'You have a new goal', body: '{{title}}, by {{due, day}}' },
    ar: { title: 'لديك هدف جديد', body: '{{title}}، حتى {{due, day}}' },
  },
  plan_started: {
    en: { title: 'Next steps from your review', body: 'See your plan, its goals and check-ins.' },
    ar: { title: 'الخطوات التالية بعد تقييمك', body: 'اطّلع على خطتك وأهدافها ومواعيد متابعتها.' },
  },
  check_in_due: {
    en: { title: 'A check-in is due', body: '{{name}}, {{due, day}}' },
    ar: { title: 'حان موعد متابعة', body: '{{name}}، {{due, day}}' },
  },
} satisfies NoticeTexts;
