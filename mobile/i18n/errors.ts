import type { Shortage } from '@erp/core/schemas/stock';
import type { z } from 'zod';
import { CallFailure } from '../services/api/errors';
import { currentLanguage, defineText, textForCode } from '.';

export const errorsText = defineText('errors', {
  en: {
    unexpected: 'Something went wrong. Try again.',
    invalid: 'Check this value',
    required: 'This is required',
    email: 'Enter an email address, such as name@example.com',
    date: 'Choose a date',
    wholeNumber: 'Enter a whole number',
    exactLength: 'Enter exactly {{limit}} characters',
    tooShort: 'Use at least {{limit}} characters',
    tooLong: 'Use at most {{limit}} characters',
    tooFew: 'Add at least {{limit}}',
    tooMany: 'Use at most {{limit, quantity}}',
    tooSmall: 'Cannot be below {{limit}}',
    shortage: '{{name}}: {{available, quantity}} in stock, {{missing, quantity}} missing.',
    elsewhere: '{{name}} has {{qty, quantity}}.',
    'status.400': 'Something that was entered is not valid.',
    'status.401': 'Sign in again to go on.',
    'status.403': 'No access',
    'status.404': 'This could not be found. It may have been removed.',
    'status.409': 'This cannot be done as things stand.',
    'status.413': 'This is too large to send.',
    'status.429': 'Too many tries. Wait a little, then try again.',
    'error.unreachable': 'Connection required. Try again once the server can be reached.',
    'error.id_reused': 'The earlier try was saved after all. Check it before you save again.',
    'error.insufficient_stock': 'Insufficient stock',
    'error.name_taken': 'This name is already in use',
    'error.duplicate': 'This already exists',
    'error.already_reversed': 'This has already been reversed',
    'error.branch_archived': '{{name}} is archived',
    'error.no_branch_access': 'You have no access to this branch',
    'error.not_a_number': 'Enter a number',
    'error.ambiguous_number':
      'The comma could mark thousands or decimals: leave it out, or use a dot',
    'error.not_positive': 'Must be more than 0',
    'error.negative': 'Cannot be below 0',
    'error.too_large': 'Cannot be above {{max}}',
    'error.too_many_decimals': 'Use at most {{places}} decimals',
    'error.bad_characters': 'This holds a character that cannot be stored',
    'error.bad_year': 'The year must be between 1900 and 2999',
    'error.in_use': 'Other records depend on this, so it cannot be changed.',
    'error.no_business': 'You are not a member of a business.',
    'error.not_ready': 'The server is starting or stopping. Try again in a moment.',
    'error.database_down': 'The server cannot reach its database. Try again in a moment.',
  },
  ar: {
    unexpected: 'حدث خطأ. حاول مرة أخرى.',
    invalid: 'راجع هذه القيمة',
    required: 'هذا الحقل مطلوب',
    email: 'أدخل بريدًا إلكترونيًا، مثل name@example.com',
    date: 'اختر تاريخًا',
    wholeNumber: 'أدخل عددًا صحيحًا',
    exactLength: 'عدد الخانات المطلوب {{limit}}',
    tooShort: 'أقل عدد للأحرف {{limit}}',
    tooLong: 'أقصى عدد للأحرف {{limit}}',
    tooFew: 'أضف {{limit}} على الأقل',
    tooMany: 'الحد الأقصى {{limit, quantity}}',
    tooSmall: 'لا يمكن أن تقل القيمة عن {{limit}}',
    shortage: '{{name}}: المتوفر {{available, quantity}} والناقص {{missing, quantity}}.',
    elsewhere: 'يتوفر {{qty, quantity}} في {{name}}.',
    'status.400': 'بعض ما أُدخل غير صالح.',
    'status.401': 'سجّل الدخول من جديد للمتابعة.',
    'status.403': 'لا توجد صلاحية',
    'status.404': 'تعذّر العثور على هذا السجل. ربما حُذف.',
    'status.409': 'لا يمكن تنفيذ ذلك في الوضع الحالي.',
    'status.413': 'الحجم أكبر من أن يُرسل.',
    'status.429': 'محاولات كثيرة. انتظر قليلًا ثم حاول مرة أخرى.',
    'error.unreachable': 'يلزم الاتصال. حاول مرة أخرى عندما يتاح الخادم.',
    'error.id_reused': 'حُفظت المحاولة السابقة بالفعل. راجعها قبل الحفظ من جديد.',
    'error.insufficient_stock': 'المخزون غير كافٍ',
    'error.name_taken': 'هذا الاسم مستخدم بالفعل',
    'error.duplicate': 'هذا السجل موجود بالفعل',
    'error.already_reversed': 'سبق عكس هذه العملية',
    'error.branch_archived': 'الفرع {{name}} مؤرشف',
    'error.no_branch_access': 'ليست لديك صلاحية في هذا الفرع',
    'error.not_a_number': 'أدخل رقمًا',
    'error.ambiguous_number': 'قد تعني الفاصلة آلافًا أو كسورًا: احذفها أو استخدم النقطة',
    'error.not_positive': 'يجب أن تكون القيمة أكبر من 0',
    'error.negative': 'لا يمكن أن تقل القيمة عن 0',
    'error.too_large': 'لا يمكن أن تزيد القيمة على {{max}}',
    'error.too_many_decimals': 'أقصى عدد للخانات العشرية {{places}}',
    'error.bad_characters': 'يحتوي النص على رمز لا يمكن حفظه',
    'error.bad_year': 'يجب أن تكون السنة بين 1900 و2999',
    'error.in_use': 'توجد سجلات أخرى مرتبطة بهذا السجل، فلا يمكن تغييره.',
    'error.no_business': 'لست عضوًا في أي منشأة.',
    'error.not_ready': 'الخادم قيد التشغيل أو الإيقاف. حاول بعد لحظات.',
    'error.database_down': 'تعذّر على الخادم الوصول إلى قاعدة بياناته. حاول بعد لحظات.',
  },
});

const { t } = errorsText;
const wordedStatuses = [400, 401, 403, 404, 409, 413, 429] as const;

/** The server and the schemas word their messages in English only. */
export const inEnglishOr = (english: string, otherwise: string) =>
  currentLanguage() === 'en' ? english : otherwise;

const describeShortage = (shortage: Shortage) =>
  [
    t('shortage', { ...shortage }),
    ...shortage.elsewhere.map((branch) => t('elsewhere', branch)),
  ].join(' ');

/** What to tell the user about any failure. */
export function describeError(error: unknown): string {
  if (!(error instanceof CallFailure)) return t('unexpected');
  const worded = textForCode(error.code, error.details);
  const shortages = (error.details.shortages ?? []) as Shortage[];
  if (worded) return [worded, ...shortages.map(describeShortage)].join('\n');
  const status = wordedStatuses.find((known) => known === error.status);
  return status ? inEnglishOr(error.message, t(`status.${status}`)) : t('unexpected');
}

export function describeIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'custom':
      return (
        textForCode(String(issue.params?.code), issue.params) ??
        inEnglishOr(issue.message, t('invalid'))
      );
    case 'invalid_type':
      return t(['int', 'number'].includes(issue.expected) ? 'wholeNumber' : 'required');
    case 'invalid_union':
    case 'invalid_value':
      return t('required');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'email' : issue.format === 'date' ? 'date' : 'invalid');
    case 'too_small': {
      const limit = issue.minimum;
      if (issue.origin === 'array') return t('tooFew', { limit });
      if (issue.origin !== 'string') return t('tooSmall', { limit });
      return t(issue.exact ? 'exactLength' : limit === 1 ? 'required' : 'tooShort', { limit });
    }
    case 'too_big': {
      const limit = issue.maximum;
      if (issue.origin === 'array') return t('tooMany', { limit });
      if (issue.origin !== 'string') return t('error.too_large', { max: limit });
      return t(issue.exact ? 'exactLength' : 'tooLong', { limit });
    }
    default:
      return t('invalid');
  }
}
