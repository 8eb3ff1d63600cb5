import type { ExpressionSegment } from '@/format';
import { estimateTextWidth } from '@/theme';

/** The space on each side of a binary operator, in em. */
export const OPERATOR_MARGIN = 0.1;

/** Text drawn in one colour: a binary operator, or everything between two of them. */
interface TextRun {
  text: string;
  isOperator: boolean;
}

export function mergeSegments(segments: readonly ExpressionSegment[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const { text, isOperator } of segments) {
    const lastRun = runs.at(-1);
    if (lastRun !== undefined && !lastRun.isOperator && !isOperator) lastRun.text += text;
    else runs.push({ text, isOperator });
  }
  return runs;
}

export function getSegmentsBefore(
  segments: readonly ExpressionSegment[],
  caretIndex: number,
): ExpressionSegment[] {
  return segments.filter(({ endIndex }) => endIndex <= caretIndex);
}

function estimateSegmentWidth({ text, isOperator }: ExpressionSegment): number {
  return estimateTextWidth(text) + (isOperator ? 2 * OPERATOR_MARGIN : 0);
}

/** In em. */
export function estimateExpressionWidth(segments: readonly ExpressionSegment[]): number {
  return segments.reduce((width, segment) => width + estimateSegmentWidth(segment), 0);
}

/** Returns the caret index nearest to `position`: 0 at the text's left edge and 1 at its right. */
export function findCaretIndex(segments: readonly ExpressionSegment[], position: number): number {
  let remainingWidth = position * estimateExpressionWidth(segments);
  for (const segment of segments) {
    const width = estimateSegmentWidth(segment);
    if (remainingWidth < width / 2) return segment.startIndex;
    remainingWidth -= width;
  }
  return segments.at(-1)?.endIndex ?? 0;
}

/** Replaces as many leading segments with an ellipsis as it takes to fit `maxWidth`, in em. */
export function truncateStart(
  segments: readonly ExpressionSegment[],
  maxWidth: number,
): readonly ExpressionSegment[] {
  if (estimateExpressionWidth(segments) <= maxWidth) return segments;

  const ellipsis: ExpressionSegment = { text: '…', isOperator: false, startIndex: 0, endIndex: 0 };
  const visibleSegments = [ellipsis, ...segments];
  while (visibleSegments.length > 1 && estimateExpressionWidth(visibleSegments) > maxWidth) {
    visibleSegments.splice(1, 1);
  }
  return visibleSegments;
}
