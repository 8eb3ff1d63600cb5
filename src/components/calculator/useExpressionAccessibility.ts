import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import type { ExpressionSegment } from '@/format';
import { useCalculatorStore } from '@/state/hooks';

import { mergeSegments } from './expressionLayout';

/** Makes the expression an adjustable element: a swipe up or down moves the caret by one step. */
export function useExpressionAccessibility(
  segments: readonly ExpressionSegment[],
  onRequestPaste: () => void,
): AccessibilityProps {
  const { t } = useTranslation();
  const caretIndex = useCalculatorStore((state) => state.caretIndex);
  const stepCaret = useCalculatorStore((state) => state.stepCaret);

  function describeExpression(): string {
    if (segments.length === 0) return t('calculator.emptyExpression');
    const expression = segments.map(({ text }) => text).join('');
    const precedingSegments = segments.filter(({ endIndex }) => endIndex <= caretIndex);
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
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'paste', label: t('paste.action') },
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'paste') onRequestPaste();
      else stepCaret(actionName === 'increment' ? 1 : -1);
    },
  };
}
