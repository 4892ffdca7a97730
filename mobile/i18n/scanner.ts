import { defineText } from '.';

export const scannerText = defineText('scanner', {
  en: {
    camera: 'Camera',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    typeCode: 'Type the barcode',
    barcode: 'Barcode',
    useCode: 'Enter',
    denied: 'The camera is not allowed. Type the barcode, or allow it in settings.',
    missing: 'No camera can be used here. Type the barcode instead.',
    openSettings: 'Open settings',
  },
  ar: {
    camera: 'الكاميرا',
    torchOn: 'تشغيل الكشاف',
    torchOff: 'إطفاء الكشاف',
    typeCode: 'كتابة الباركود',
    barcode: 'الباركود',
    useCode: 'إدخال',
    denied: 'استخدام الكاميرا غير مسموح. اكتب الباركود، أو اسمح بها من الإعدادات.',
    missing: 'لا توجد كاميرا متاحة هنا. اكتب الباركود بدلًا من ذلك.',
    openSettings: 'فتح الإعدادات',
  },
});
