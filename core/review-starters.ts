import type { Measure } from './rules/review-facts';

type InBothLanguages<Text> = Record<'en' | 'ar', Text>;

interface StarterCriterion extends InBothLanguages<
  [name: string, low: string, middle: string, high: string]
> {
  weight: string;
  measures: Measure[];
}

const reliability: StarterCriterion = {
  weight: '15',
  measures: ['attendanceRate', 'latenessRate'],
  en: [
    'Reliability',
    'Often late or absent',
    'On time, and gives notice',
    'Steps in when others cannot',
  ],
  ar: ['الالتزام', 'يتأخر أو يغيب كثيرًا', 'منضبط ويبلّغ مسبقًا', 'يسدّ مكان غيره عند الحاجة'],
};

const teamwork: StarterCriterion = {
  weight: '10',
  measures: [],
  en: ['Teamwork', 'Leaves work to others', 'Helps when asked', 'Coaches newer colleagues'],
  ar: ['العمل الجماعي', 'يترك العمل لغيره', 'يساعد عند الطلب', 'يدرّب زملاءه الجدد'],
};

const starters = {
  cashier: {
    en: 'Cashier',
    ar: 'كاشير',
    criteria: [
      {
        weight: '30',
        measures: ['returnRate'],
        en: [
          'Customer service',
          'Curt, or keeps people waiting',
          'Polite, and answers questions',
          'Customers ask for them by name',
        ],
        ar: [
          'خدمة العملاء',
          'جافّ أو يترك العملاء ينتظرون',
          'مهذب ويجيب عن الأسئلة',
          'يطلبه العملاء بالاسم',
        ],
      },
      {
        weight: '25',
        measures: ['cashDifference', 'voidRate'],
        en: [
          'Accuracy at the till',
          'Often over or short',
          'Rare slips, reported at once',
          'The drawer always balances',
        ],
        ar: [
          'الدقة على الصندوق',
          'عجز أو زيادة متكرران',
          'أخطاء نادرة يبلّغ عنها فورًا',
          'صندوقه مطابق دائمًا',
        ],
      },
      {
        weight: '20',
        measures: ['salesPerDay', 'averageBasket', 'discountRate'],
        en: [
          'Selling',
          'Only rings up what is brought',
          'Knows the range and the offers',
          'Finds what each customer needs',
        ],
        ar: ['البيع', 'يكتفي بتسجيل المشتريات', 'يعرف الأصناف والعروض', 'يجد ما يحتاجه كل عميل'],
      },
      reliability,
      teamwork,
    ],
  },
  storekeeper: {
    en: 'Storekeeper',
    ar: 'أمين مخزن',
    criteria: [
      {
        weight: '30',
        measures: [],
        en: [
          'Stock accuracy',
          'Counts often differ, unexplained',
          'Small differences, all explained',
          'Finds and fixes the causes',
        ],
        ar: [
          'دقة المخزون',
          'فروق جرد متكررة بلا تفسير',
          'فروق صغيرة ومفسَّرة',
          'يكتشف الأسباب ويعالجها',
        ],
      },
      {
        weight: '25',
        measures: [],
        en: [
          'Receiving and transfers',
          'Books goods late or unchecked',
          'Checks and books the same day',
          'Catches suppliers’ mistakes',
        ],
        ar: [
          'الاستلام والتحويل',
          'يسجل متأخرًا أو بلا فحص',
          'يفحص ويسجل في اليوم نفسه',
          'يكتشف أخطاء الموردين',
        ],
      },
      {
        weight: '20',
        measures: [],
        en: [
          'Order and safety',
          'Goods get lost or damaged',
          'Tidy, labelled and safe',
          'Anyone finds anything at once',
        ],
        ar: [
          'الترتيب والسلامة',
          'بضائع تضيع أو تتلف',
          'مخزن مرتب وآمن',
          'يجد الجميع ما يريدون فورًا',
        ],
      },
      reliability,
      teamwork,
    ],
  },
  manager: {
    en: 'Manager',
    ar: 'مدير',
    criteria: [
      {
        weight: '30',
        measures: [],
        en: [
          'Leading the team',
          'Staff lack direction',
          'Sets clear, fair expectations',
          'People grow and want to stay',
        ],
        ar: [
          'قيادة الفريق',
          'الفريق بلا توجيه',
          'توقعاته واضحة وعادلة',
          'يتطور الموظفون ويبقون معه',
        ],
      },
      {
        weight: '25',
        measures: [],
        en: [
          'Results',
          'Misses targets with no plan',
          'Meets most targets',
          'Beats targets, and it lasts',
        ],
        ar: ['النتائج', 'يخفق في الأهداف بلا خطة', 'يحقق معظم الأهداف', 'يتجاوز الأهداف باستمرار'],
      },
      {
        weight: '15',
        measures: [],
        en: [
          'Control of cash and stock',
          'Losses go unnoticed',
          'Follows up every difference',
          'Prevents losses',
        ],
        ar: [
          'ضبط النقد والمخزون',
          'تمر الخسائر دون انتباه',
          'يتابع كل فرق',
          'يمنع الخسائر قبل وقوعها',
        ],
      },
      {
        weight: '15',
        measures: [],
        en: [
          'Care for customers',
          'Complaints are left open',
          'Settles complaints promptly',
          'Turns complaints into loyalty',
        ],
        ar: ['العناية بالعملاء', 'شكاوى بلا حل', 'يحل الشكاوى سريعًا', 'يحوّل الشكوى إلى ولاء'],
      },
      reliability,
    ],
  },
} satisfies Record<string, InBothLanguages<string> & { criteria: StarterCriterion[] }>;

/** The ready-made review templates, each as the body that creates it. */
export const reviewStarters = (language: 'en' | 'ar') =>
  Object.values(starters).map((starter) => ({
    name: starter[language],
    jobTitle: starter[language],
    criteria: starter.criteria.map(({ weight, measures, ...texts }: StarterCriterion) => {
      const [name, low, middle, high] = texts[language];
      return { name, weight, low, middle, high, measures };
    }),
  }));
