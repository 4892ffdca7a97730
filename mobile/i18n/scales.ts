import { defineText } from '.';

export const scalesText = defineText('scales', {
  en: {
    title: 'Scale labels',
    help: 'Barcodes from your scales that carry a weight or a price',
    on: 'On',
    off: 'Off',
    weightPrefix: 'Weight labels start with',
    pricePrefix: 'Price labels start with',
    codeDigits: 'Digits of the item code',
    valueDigits: 'Digits of the value',
    formHelp:
      "The item code is the item's barcode or SKU. Leave both prefixes blank to turn this off.",
    'error.bad_scale_prefix': 'Use 02, 2, or 20 to 29',
    'error.scale_prefixes_overlap': 'Weights and prices need different prefixes',
    'error.scale_label_too_long': 'The prefix, code and value must fit in 12 digits',
  },
  ar: {
    title: 'ملصقات الميزان',
    help: 'باركود من موازينك يحمل وزنًا أو سعرًا',
    on: 'مفعّلة',
    off: 'متوقفة',
    weightPrefix: 'بادئة ملصقات الوزن',
    pricePrefix: 'بادئة ملصقات السعر',
    codeDigits: 'خانات رمز الصنف',
    valueDigits: 'خانات القيمة',
    formHelp: 'رمز الصنف هو الباركود أو الكود المسجّل له. اترك البادئتين فارغتين لإيقاف الميزة.',
    'error.bad_scale_prefix': 'استخدم 02 أو 2 أو من 20 إلى 29',
    'error.scale_prefixes_overlap': 'يلزم أن تختلف بادئة الوزن عن بادئة السعر',
    'error.scale_label_too_long': 'يجب ألا تتجاوز البادئة والرمز والقيمة 12 خانة',
  },
});
