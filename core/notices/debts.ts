import type { NoticeTexts } from './wording';

export const debtNotices = {
  payment_due: {
    en: {
      title: 'Payment due on {{dueDate, day}}',
      body: '{{customer}} owes {{amount, money}}. Open this to share a reminder with them.',
    },
    ar: {
      title: 'دفعة مستحقة في {{dueDate, day}}',
      body: 'على {{customer}} مبلغ {{amount, money}}. افتح التنبيه لإرسال تذكير إلى العميل.',
    },
  },
} satisfies NoticeTexts;
