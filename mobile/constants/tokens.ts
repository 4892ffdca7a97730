export const colors = {
  brand: '#5469D4',
  brandEnd: '#8B5CF6',
  page: '#F1F5F9',
  card: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#CBD2DC',
  text: '#1F2937',
  muted: '#6B7280',
  /** `muted` reaches a contrast of 4.5 only on white. */
  mutedOnPage: '#5B6472',
  onBrand: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.45)',
  pressed: 'rgba(31, 41, 55, 0.1)',
} as const;

/** A text colour, and the tint on which it stands in pills and notices. */
export const tones = {
  good: { text: '#047857', fill: '#D1FAE5' },
  warning: { text: '#B45309', fill: '#FEF3C7' },
  bad: { text: '#991B1B', fill: '#FEE2E2' },
  brand: { text: '#4356BE', fill: '#E8EBFA' },
  neutral: { text: '#4B5563', fill: '#E9EDF2' },
} as const;
export type Tone = keyof typeof tones;

export const chartColors = [
  '#5469D4',
  '#16A34A',
  '#D97706',
  '#DC2626',
  '#0891B2',
  '#7C3AED',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 10, card: 12, sheet: 24, round: 999 } as const;

export const sizes = {
  touch: 44,
  control: 52,
  tileIcon: 48,
  chart: 160,
  signIn: 400,
  listPane: 420,
  dialog: 520,
  content: 760,
  /** From this window width on, there is room for two panes. */
  wide: 900,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.08)',
  raised: '0 8px 24px rgba(15, 23, 42, 0.16)',
} as const;

export const fonts = {
  en: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
  },
} as const;
export type Weight = keyof typeof fonts.en;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 42, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  section: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  row: { fontSize: 16, lineHeight: 24, weight: 'semibold' },
  input: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 21, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular' },
} as const;
