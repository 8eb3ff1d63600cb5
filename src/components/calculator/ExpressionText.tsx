import { memo, type ReactNode } from 'react';

import type { ExpressionSegment } from '@/format';
import type { FontWeight } from '@/theme';

import { NumberText } from '../NumberText';
import { mergeSegments, OPERATOR_MARGIN } from './expressionLayout';

interface RunStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

interface ExpressionTextProps extends RunStyle {
  segments: readonly ExpressionSegment[];
  operatorColor: string;
}

/** Draws segments into the parent's row, with the operators in their own colour. */
export function ExpressionText({
  segments,
  size,
  weight,
  color,
  operatorColor,
}: ExpressionTextProps): ReactNode {
  return mergeSegments(segments).map(({ text, isOperator }, index) => (
    <Run
      key={index}
      text={text}
      size={size}
      weight={weight}
      color={isOperator ? operatorColor : color}
      margin={isOperator ? size * OPERATOR_MARGIN : 0}
    />
  ));
}

const Run = memo(function Run({
  text,
  margin,
  ...runStyle
}: RunStyle & { text: string; margin: number }): ReactNode {
  return (
    <NumberText allowFontScaling={false} style={{ marginHorizontal: margin }} {...runStyle}>
      {text}
    </NumberText>
  );
});
