import type { NoticeTexts } from './wording';

export const loanNotices = {
  loan_requested: {
    en: { title: 'A loan request is waiting', body: '{{name}} asks for {{amount, money}}.' },
    ar: { title: 'طلب قرض بانتظار قرارك', body: 'طلب من {{name}} بمبلغ {{amount, money}}' },
  },
  loan_offered: {
    en: {
      title: 'Your request has an answer',
      body: 'You are offered {{amount, money}} at {{instalment, money}} a month. Read the terms and accept them.',
    },
    ar: {
      title: 'وصل الرد على طلبك',
      body: 'عُرض عليك {{amount, money}} بقسط شهري {{instalment, money}}، اقرأ الشروط واقبلها.',
    },
  },
  loan_declined: {
    en: { title: 'Your request has an answer', body: 'The loan was declined: {{reason}}' },
    ar: { title: 'وصل الرد على طلبك', body: 'رُفض القرض: {{reason}}' },
  },
  loan_accepted: {
    en: {
      title: 'A loan is ready to pay out',
      body: '{{name}} accepted the terms for {{amount, money}}.',
    },
    ar: { title: 'قرض جاهز للصرف', body: 'قُبلت شروط قرض {{name}} بمبلغ {{amount, money}}' },
  },
  loan_cancelled: {
    en: {
      title: 'A loan request was withdrawn',
      body: '{{name}} no longer asks for {{amount, money}}.',
    },
    ar: { title: 'سُحب طلب قرض', body: 'سُحب طلب {{name}} بمبلغ {{amount, money}}' },
  },
  loan_paid_out: {
    en: {
      title: 'Money was paid out to you',
      body: '{{amount, money}} was lent. You owe {{owed, money}}, at {{instalment, money}} a month.',
    },
    ar: {
      title: 'صُرف لك مبلغ',
      body: 'صُرف {{amount, money}}، عليك {{owed, money}} بقسط شهري {{instalment, money}}',
    },
  },
  loan_rescheduled: {
    en: {
      title: 'Your deductions have changed',
      body: 'Loan {{number}} has a new schedule. You owe {{owed, money}}.',
    },
    ar: {
      title: 'تغيّرت استقطاعاتك',
      body: 'للقرض {{number}} جدول سداد جديد. عليك {{owed, money}}',
    },
  },
  loan_repaid: {
    en: {
      title: 'Your payment was received',
      body: '{{amount, money}} was repaid. You owe {{owed, money}}.',
    },
    ar: { title: 'استُلمت دفعتك', body: 'سُدّد {{amount, money}}، عليك {{owed, money}}' },
  },
  loan_written_off: {
    en: {
      title: 'Your balance has changed',
      body: '{{amount, money}} of loan {{number}} was written off. You owe {{owed, money}}.',
    },
    ar: {
      title: 'تغيّر رصيدك',
      body: 'شُطب {{amount, money}} من القرض {{number}}. عليك {{owed, money}}',
    },
  },
  loan_corrected: {
    en: {
      title: 'An entry was corrected',
      body: 'You owe {{owed, money}} on loan {{number}}. Reason: {{reason}}',
    },
    ar: { title: 'صُحّح قيد', body: 'عليك {{owed, money}} من القرض {{number}}. السبب: {{reason}}' },
  },
  loan_settled: {
    en: {
      title: 'All paid off',
      body: 'Loan {{number}} is repaid in full. Nothing more will be deducted for it.',
    },
    ar: {
      title: 'اكتمل السداد',
      body: 'سُدّد القرض {{number}} بالكامل، ولن يُستقطع له شيء بعد الآن.',
    },
  },
  loan_leaver: {
    en: { title: 'A leaver has a loan to settle', body: '{{name}} still owes {{owed, money}}.' },
    ar: { title: 'موظف مغادر عليه قرض', body: 'ما زال على {{name}} {{owed, money}}' },
  },
  payslip_ready: {
    en: { title: 'Your payslip is ready', body: 'Open it to see your pay for {{month, month}}.' },
    ar: { title: 'قسيمة راتبك جاهزة', body: 'افتحها لترى راتبك عن {{month, month}}.' },
  },
  payslip_withdrawn: {
    en: {
      title: 'Your payslip is being corrected',
      body: 'The payslip for {{month, month}} and its deductions were taken back. A new one will follow.',
    },
    ar: {
      title: 'قسيمة راتبك قيد التصحيح',
      body: 'سُحبت قسيمة {{month, month}} وأُلغيت استقطاعاتها، وستصلك قسيمة جديدة.',
    },
  },
} satisfies NoticeTexts;
