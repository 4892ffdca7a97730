import type { NoticeTexts } from './wording';

export const stockNotices = {
  transfer_received: {
    en: { title: 'Stock sent from {{from}}', body: 'Now booked at {{to}}: {{items}}' },
    ar: { title: 'مخزون مُرسل من {{from}}', body: 'سُجّل الآن في {{to}}: {{items}}' },
  },
} satisfies NoticeTexts;
