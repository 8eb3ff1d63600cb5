import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/language';

export type FontWeight = 400 | 500 | 600;

/** Android ignores `fontWeight` on a named font, so each weight is a family of its own. */
export const FONT_FAMILIES = {
  400: 'Onest_400Regular',
  500: 'Onest_500Medium',
  600: 'Onest_600SemiBold',
} as const;

/** Onest's natural line height, in em. */
export const ONEST_LINE_HEIGHT = 1.275;

/** Onest lacks the scripts of these languages. They use the system font, on taller lines. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ar', 'hi', 'ja'];
const SYSTEM_FONT_LINE_HEIGHT = 1.55;

interface TextVariantMetrics {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Limits the system's text scale. Headings grow less, so that a long word still fits a line. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  welcomeTitle: { size: 30, lineHeight: 38, weight: 600, maxScale: 1.25 },
  screenTitle: { size: 24, lineHeight: 31, weight: 600, maxScale: 1.4 },
  sheetTitle: { size: 22, lineHeight: 28, weight: 600, maxScale: 1.5 },
  brand: { size: 20, lineHeight: 26, weight: 600, maxScale: 1.5 },
  body: { size: 16, lineHeight: 23, weight: 400, maxScale: 2 },
  label: { size: 16, lineHeight: 21, weight: 500, maxScale: 2 },
  button: { size: 16, lineHeight: 21, weight: 600, maxScale: 2 },
  detail: { size: 15, lineHeight: 20, weight: 400, maxScale: 2 },
  chip: { size: 15, lineHeight: 20, weight: 500, maxScale: 1.4 },
  section: { size: 14, lineHeight: 18, weight: 600, maxScale: 2 },
  segment: { size: 14, lineHeight: 18, weight: 500, maxScale: 2 },
  note: { size: 14, lineHeight: 19, weight: 400, maxScale: 2 },
  caption: { size: 13, lineHeight: 17, weight: 400, maxScale: 2 },
  badge: { size: 13, lineHeight: 17, weight: 600, maxScale: 2 },
} satisfies Record<string, TextVariantMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { size, lineHeight, weight } = TEXT_VARIANTS[variant];
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? {
        fontSize: size,
        lineHeight: Math.round(size * SYSTEM_FONT_LINE_HEIGHT),
        fontWeight: `${weight}`,
      }
    : { fontSize: size, lineHeight, fontFamily: FONT_FAMILIES[weight] };
}
