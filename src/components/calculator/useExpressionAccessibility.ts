import { useTranslation } from 'react-i18next';
import { Platform, type AccessibilityProps } from 'react-native';

import type { ExpressionSegment } from '@/format';
import { useCalculatorStore } from '@/state/hooks';

import { getSegmentsBefore, mergeSegments } from './expressionLayout';

/** iOS sends these unasked, and would list their untranslated names if they were declared. */
const STEP_ACTIONS = Platform.OS === 'ios' ? [] : [{ name: 'increment' }, { name: 'decrement' }];

/** Makes the expression an adjustable element: a swipe up or down moves the caret by one step. */
export function useExpressionAccessibility(
  segments: readonly ExpressionSegment[],
  onRequestPaste: () => void,
): AccessibilityProps {
  const { t } = useTranslation();
  const caretIndex = useCalculatorStore((state) => state.caretIndex);
  const moveCaret = useCalculatorStore((state) => state.moveCaret);
  const stepCaret = useCalculatorStore((state) => state.stepCaret);

  function describeExpression(): string {
    if (segments.length === 0) return t('calculator.emptyExpression');
    const expression = segments.map(({ text }) => text).join('');
    const precedingSegments = getSegmentsBefore(segments, caretIndex);
    if (precedingSegments.length === segments.length) return expression;

    const precedingText = mergeSegments(precedingSegments).at(-1)?.text;
    return precedingText === undefined
      ? t('calculator.caretAtStart', { expression })
      : t('calculator.caretAfter', { expression, precedingText });
  }

  return {
    accessibilityRole: 'adjustable',
    'aria-label': t('calculator.expression'),
    'aria-valuetext': describeExpression(),
    accessibilityActions: [...STEP_ACTIONS, { name: 'paste', label: t('paste.action') }],
    // Unless it is handled, VoiceOver's double tap becomes a touch in the middle of the line.
    onAccessibilityTap: () => moveCaret(Infinity),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'paste') onRequestPaste();
      else stepCaret(actionName === 'increment' ? 1 : -1);
    },
  };
}
