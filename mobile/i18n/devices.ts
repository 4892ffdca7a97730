import { defineText } from '.';

export const devicesText = defineText('devices', {
  en: {
    section: 'Security and data',
    title: 'Signed-in devices',
    help: 'Sign out a lost phone',
    unnamed: 'Unnamed device',
    current: 'This device',
    signedIn: 'Signed in {{signedInAt, instant}}',
    lastUsed: 'Last used {{day}}',
    signOut: 'Sign out',
    signOutNamed: 'Sign out {{name}} ({{userName}})',
    signOutHelp:
      '{{userName}} will need a new code to use it. Sales that it has not sent yet stay on it until then.',
    signedOut: 'The device is signed out',
  },
  ar: {
    section: 'الأمان والبيانات',
    title: 'الأجهزة المسجَّلة',
    help: 'سجّل الخروج من هاتف مفقود',
    unnamed: 'جهاز بلا اسم',
    current: 'هذا الجهاز',
    signedIn: 'الدخول: {{signedInAt, instant}}',
    lastUsed: 'آخر استخدام: {{day}}',
    signOut: 'تسجيل الخروج',
    signOutNamed: 'تسجيل خروج {{name}} ({{userName}})',
    signOutHelp:
      'سيحتاج {{userName}} إلى رمز جديد لاستخدامه. تبقى عليه المبيعات التي لم تُرسل حتى ذلك الحين.',
    signedOut: 'تم تسجيل خروج الجهاز',
  },
});
