import { defineText } from '.';

export const exceptionsText = defineText('exceptions', {
  en: {
    title: 'Exceptions',
    new: 'New',
    seen: 'Seen',
    markSeen: 'Mark as seen',
    sale: 'Sale #{{saleNumber}}',
    empty: 'Nothing to look at',
    emptyHelp: 'Damaged returns show here, and offline sales that would have been refused online.',
    'kind.short_stock': '{{itemName}}: {{qty, quantity}} sold beyond stock',
    'kind.archived_item': '{{itemName}}: sold while archived',
    'kind.price': '{{itemName}}: sold at another price',
    'kind.discount': 'Discount without permission',
    'kind.tax': '{{itemName}}: sold with another tax',
    'kind.damaged_return': '{{itemName}}: {{qty, quantity}} returned damaged',
  },
  ar: {
    title: 'الاستثناءات',
    new: 'جديدة',
    seen: 'تمت مراجعتها',
    markSeen: 'تمت المراجعة',
    sale: 'فاتورة {{saleNumber}}',
    empty: 'لا شيء يحتاج إلى مراجعة',
    emptyHelp: 'تظهر هنا المرتجعات التالفة، والمبيعات التي تمت دون اتصال وكانت ستُرفض مع الاتصال.',
    'kind.short_stock': '{{itemName}}: بيع {{qty, quantity}} فوق المخزون',
    'kind.archived_item': '{{itemName}}: بيع وهو مؤرشف',
    'kind.price': '{{itemName}}: بيع بسعر مختلف',
    'kind.discount': 'خصم دون صلاحية',
    'kind.tax': '{{itemName}}: بيع بضريبة مختلفة',
    'kind.damaged_return': '{{itemName}}: أُرجع {{qty, quantity}} تالفًا',
  },
});
