import type { Language } from '@/models/language';

export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 34, weight: 'bold' },
  title: { fontSize: 28, weight: 'bold' },
  heading: { fontSize: 20, weight: 'bold' },
  subheading: { fontSize: 16, weight: 'semibold' },
  body: { fontSize: 15, weight: 'regular' },
  label: { fontSize: 15, weight: 'semibold' },
  caption: { fontSize: 13, weight: 'regular' },
  footnote: { fontSize: 12, weight: 'regular' },
  tab: { fontSize: 11, weight: 'medium' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** English screens also show Arabic names, which lose their dots below a ratio of 1.5. */
export const lineHeightRatios: Record<Language, number> = { en: 1.5, ar: 1.7 };
