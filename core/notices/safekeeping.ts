import type { NoticeTexts } from './wording';

export const safekeepingNotices = {
  backup_failed: {
    en: {
      title: 'The daily backup failed',
      body: 'It is tried again every hour. Ask whoever runs your server to look at its log.',
    },
    ar: {
      title: 'فشل النسخ الاحتياطي اليومي',
      body: 'تُعاد المحاولة كل ساعة. اطلب من مسؤول الخادم مراجعة سجلّه.',
    },
  },
  deletion_requested: {
    en: {
      title: 'This business is to be deleted',
      body: '{{name}} asked for it. An Owner can cancel until {{due, day}}.',
    },
    ar: {
      title: 'ستُحذف هذه المنشأة',
      body: 'بطلب من {{name}}. يمكن للمالك الإلغاء حتى {{due, day}}.',
    },
  },
} satisfies NoticeTexts;
