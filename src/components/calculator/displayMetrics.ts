import { RADII } from '@/theme';

import type { Size } from './geometry';

/** From this height the display shows its text at full size. */
const FULL_HEIGHT = 156;
/** Below this height the badge shares a line with the evaluated expression. */
const MIN_REGULAR_HEIGHT = 124;
/** The height that the text of a short display would need at full size. */
const SHORT_CONTENT_HEIGHT = 112;

export const MIN_EVALUATED_EXPRESSION_SIZE = 14;

export interface DisplayMetrics {
  isShort: boolean;
  radius: number;
  paddingHorizontal: number;
  paddingVertical: number;
  textWidth: number;
  expressionSize: number;
  previewSize: number;
  evaluatedExpressionSize: number;
  resultSize: number;
  watermarkSize: number;
}

export function computeDisplayMetrics({ width, height }: Size): DisplayMetrics {
  const isShort = height < MIN_REGULAR_HEIGHT;
  const scale = isShort
    ? Math.min(0.8, height / SHORT_CONTENT_HEIGHT)
    : Math.min(1, height / FULL_HEIGHT);
  const paddingHorizontal = isShort ? 16 : 20;

  return {
    isShort,
    radius: isShort ? RADII.card : RADII.panel,
    paddingHorizontal,
    paddingVertical: (isShort ? 8 : 14) * scale,
    textWidth: width - 2 * paddingHorizontal,
    expressionSize: Math.round(44 * scale),
    previewSize: Math.round(26 * scale),
    evaluatedExpressionSize: Math.round(Math.max(MIN_EVALUATED_EXPRESSION_SIZE, 20 * scale)),
    resultSize: Math.round(56 * scale),
    watermarkSize: Math.round(Math.min(108, height * 0.62)),
  };
}
