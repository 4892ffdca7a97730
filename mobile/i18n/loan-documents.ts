import { defineText } from '.';

export const loanDocumentsText = defineText('loan-documents', {
  en: {
    agreement: 'Loan agreement',
    statement: 'Loan statement',
    'get.agreement': 'Agreement',
    'get.statement': 'Statement',
    entry: 'Entry',
    parties: '{{business}} lends to its employee {{name}} on these terms.',
    'clause.deduction':
      "The employee agrees that the instalment is deducted from each month's pay until the loan is repaid.",
    'clause.shortfall':
      "If a month's pay does not cover the instalment, or a month is skipped, the loan runs longer.",
    'clause.early': 'The employee may repay part or all of the loan at any time.',
    'clause.earlyWithInterest':
      'A payment meets interest first, and unpaid interest earns none. The employee may repay early, and then owes no interest for the months saved.',
    'clause.leaving':
      'If the employee leaves, the balance may be taken from final pay as far as the law allows. Any rest stays owed.',
    acceptedInApp: 'Accepted in the app on {{at, instant}}.',
    employeeSigns: "Employee's signature",
    businessSigns: 'For the business',
  },
  ar: {
    agreement: 'اتفاقية قرض',
    statement: 'كشف حساب قرض',
    'get.agreement': 'الاتفاقية',
    'get.statement': 'كشف الحساب',
    entry: 'البيان',
    parties: 'تُقرض {{business}} موظفها {{name}} بالشروط التالية.',
    'clause.deduction': 'يوافق الموظف على خصم القسط من راتب كل شهر حتى يُسدَّد القرض.',
    'clause.shortfall': 'إذا لم يكفِ راتب شهر للقسط أو أُجّل قسط، تطول مدة القرض.',
    'clause.early': 'للموظف أن يسدّد القرض كله أو بعضه في أي وقت.',
    'clause.earlyWithInterest':
      'تُسدَّد الفائدة أولًا من كل دفعة، ولا فائدة على الفائدة. وللموظف أن يسدّد مبكرًا فتسقط عنه فائدة الأشهر الباقية.',
    'clause.leaving':
      'إذا ترك الموظف العمل جاز خصم الرصيد من آخر راتب في حدود ما يسمح به القانون، ويظل الباقي مستحقًا.',
    acceptedInApp: 'قُبلت في التطبيق بتاريخ {{at, instant}}.',
    employeeSigns: 'توقيع الموظف',
    businessSigns: 'عن المنشأة',
  },
});
