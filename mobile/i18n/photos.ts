import { defineText } from '.';

export const photosText = defineText('photos', {
  en: {
    photo: 'Photo',
    take: 'Take photo',
    choose: 'Choose photo',
    remove: 'Remove',
    removeTitle: 'Remove this photo?',
    sending: 'Sending the photo…',
    waiting: 'The photo is kept on this device, and will be sent as soon as the server takes it.',
    noCamera: 'The camera is not allowed',
    noCameraHelp: 'Allow it in the settings, or choose a photo instead.',
    settings: 'Open settings',
    'error.not_a_photo': 'This file is not a photo. Use JPEG, PNG, WebP, GIF or AVIF.',
    'error.photo_too_large': 'The photo has more than {{megapixels}} megapixels.',
    'error.file_too_large': 'The file is larger than {{megabytes}} MB.',
  },
  ar: {
    photo: 'الصورة',
    take: 'التقاط صورة',
    choose: 'اختيار صورة',
    remove: 'إزالة',
    removeTitle: 'هل تريد إزالة هذه الصورة؟',
    sending: 'جارٍ إرسال الصورة…',
    waiting: 'الصورة محفوظة على هذا الجهاز، وستُرسل حالما يتاح الخادم.',
    noCamera: 'الكاميرا غير مسموح بها',
    noCameraHelp: 'اسمح بها من الإعدادات، أو اختر صورة بدلًا من ذلك.',
    settings: 'فتح الإعدادات',
    'error.not_a_photo': 'هذا الملف ليس صورة. استخدم JPEG أو PNG أو WebP أو GIF أو AVIF.',
    'error.photo_too_large': 'دقة الصورة تتجاوز {{megapixels}} ميغابكسل.',
    'error.file_too_large': 'حجم الملف يتجاوز {{megabytes}} ميغابايت.',
  },
});
