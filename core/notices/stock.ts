import type { NoticeTexts } from './wording';

export const stockNotices = {
  low_stock: {
    en: {
      title: '{{name}} is low at {{branch}}',
      body: '{{qty, qty}} left; the reorder level is {{level, qty}}.',
    },
    ar: {
      title: 'مخزون {{name}} منخفض في {{branch}}',
      body: 'المتبقي {{qty, qty}}، وحد إعادة الطلب {{level, qty}}.',
    },
  },
  'low_stock.out': {
    en: { title: '{{name}} is out of stock at {{branch}}', body: 'Transfer or order some.' },
    ar: { title: '{{name}} غير متوفر في {{branch}}', body: 'حوّل كمية من فرع آخر أو اطلبها.' },
  },
  'low_stock.many': {
    en: { title: '{{count, qty}} items are low at {{branch}}', body: '{{name}}' },
    ar: { title: 'أصناف منخفضة في {{branch}}: {{count, qty}}', body: '{{name}}' },
  },
  out_of_stock: {
    en: { title: '{{name}} has run out at {{branch}}', body: 'It was low, and now none is left.' },
    ar: { title: 'نفد {{name}} في {{branch}}', body: 'كان منخفضًا ولم يبقَ منه شيء.' },
  },
  'out_of_stock.many': {
    en: { title: '{{count, qty}} items have run out at {{branch}}', body: '{{name}}' },
    ar: { title: 'أصناف نفدت في {{branch}}: {{count, qty}}', body: '{{name}}' },
  },
  snooze_ended: {
    en: { title: '{{name}} is still low at {{branch}}', body: 'Its snooze has ended.' },
    ar: { title: 'ما زال {{name}} منخفضًا في {{branch}}', body: 'انتهت مدة التأجيل.' },
  },
  'snooze_ended.many': {
    en: { title: '{{count, qty}} snoozed items are still low at {{branch}}', body: '{{name}}' },
    ar: { title: 'أصناف مؤجلة ما زالت منخفضة في {{branch}}: {{count, qty}}', body: '{{name}}' },
  },
  order_late: {
    en: { title: 'Order {{number}} is late', body: '{{branch}} expected it on {{date, day}}.' },
    ar: {
      title: 'تأخر أمر الشراء {{number}}',
      body: 'كان متوقعًا في {{branch}} يوم {{date, day}}.',
    },
  },
  transfer_received: {
    en: { title: 'Stock sent from {{from}}', body: 'Now booked at {{to}}: {{items}}' },
    ar: { title: 'مخزون مُرسل من {{from}}', body: 'سُجّل الآن في {{to}}: {{items}}' },
  },
  transfer_requested: {
    en: { title: '{{to}} asks for {{name}}', body: 'Can {{from}} send {{qty, qty}}?' },
    ar: { title: '{{to}} يطلب {{name}}', body: 'هل يمكن إرسال {{qty, qty}} من {{from}}؟' },
  },
  transfer_declined: {
    en: { title: '{{from}} cannot send {{name}}', body: '{{to}} still needs it.' },
    ar: { title: 'تعذّر إرسال {{name}} من {{from}}', body: 'ما زال {{to}} بحاجة إليه.' },
  },
} satisfies NoticeTexts;
