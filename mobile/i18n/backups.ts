import { defineText } from '.';

export const backupsText = defineText('backups', {
  en: {
    title: 'Backups',
    help: 'When your data was last saved',
    daily: 'Daily backup',
    last: 'Last succeeded',
    keptFor: 'Each is kept for',
    days: { one: '1 day', other: '{{count}} days' },
    holds: 'Holds',
    everything: 'All records and photos',
    restoreHelp: 'Whoever runs your server chooses where backups are kept, and can restore one.',
    'state.working': 'Working',
    'state.waiting': 'None yet',
    'state.failing': 'Failing',
    'state.off': 'Off',
    'about.working': 'The server backs up once a day, while tills go on selling.',
    'about.waiting': 'The first backup is made within about an hour.',
    'about.failing':
      'The backup of {{failedAt, instant}} failed. It is tried again every hour. Ask whoever runs your server to look at its log.',
    'about.off':
      'Daily backups are switched off on this server. Ask whoever runs it how your data is kept safe.',
  },
  ar: {
    title: 'النسخ الاحتياطي',
    help: 'متى حُفظت بياناتك آخر مرة',
    daily: 'النسخة اليومية',
    last: 'آخر نسخة ناجحة',
    keptFor: 'مدة الاحتفاظ بكل نسخة',
    days: {
      one: 'يوم واحد',
      two: 'يومان',
      few: '{{count}} أيام',
      many: '{{count}} يومًا',
      other: '{{count}} يوم',
    },
    holds: 'المحتوى',
    everything: 'كل السجلات والصور',
    restoreHelp: 'يختار مسؤول الخادم مكان حفظ النسخ، ويمكنه استعادة أي منها.',
    'state.working': 'تعمل',
    'state.waiting': 'لا نسخ بعد',
    'state.failing': 'متعثرة',
    'state.off': 'متوقفة',
    'about.working': 'يأخذ الخادم نسخة كل يوم دون أن يتوقف البيع.',
    'about.waiting': 'تؤخذ النسخة الأولى خلال ساعة تقريبًا.',
    'about.failing':
      'فشلت نسخة {{failedAt, instant}}. تُعاد المحاولة كل ساعة. اطلب من مسؤول الخادم مراجعة سجلّه.',
    'about.off': 'النسخ اليومي متوقف على هذا الخادم. اسأل مسؤوله كيف تُحفظ بياناتك.',
  },
});
