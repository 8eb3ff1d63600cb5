import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { segmentExpression } from '@/format';
import { useCalculatorStore } from '@/state/hooks';
import { fitFontSize, ONEST_LINE_HEIGHT, usePalette } from '@/theme';

import { useLocale } from '../hooks/useLocale';
import { NumberText } from '../NumberText';
import { CaretScrollView } from './CaretScrollView';
import type { DisplayMetrics } from './displayMetrics';
import { estimateExpressionWidth, findCaretIndex, getSegmentsBefore } from './expressionLayout';
import { ExpressionText } from './ExpressionText';
import { useExpressionAccessibility } from './useExpressionAccessibility';
import { useTapHandlers } from './useTapHandlers';

/** A longer expression scrolls instead of shrinking further. */
const MIN_FONT_SIZE = 24;
const CARET_WIDTH = 2;

interface ExpressionEditorProps {
  metrics: DisplayMetrics;
  onRequestPaste: () => void;
}

/** Built from `Text`, because a large `TextInput` clips and jumps on Android. */
export function ExpressionEditor({ metrics, onRequestPaste }: ExpressionEditorProps): ReactNode {
  const { textWidth: viewportWidth, expressionSize } = metrics;
  const palette = usePalette();
  const { numberFormat } = useLocale();
  const expression = useCalculatorStore((state) => state.expression);
  const caretIndex = useCalculatorStore((state) => state.caretIndex);
  const moveCaret = useCalculatorStore((state) => state.moveCaret);
  const modeColor = useCalculatorStore((state) => palette.modes[state.mode].strong);
  const [lineWidth, setLineWidth] = useState(viewportWidth);

  const segments = segmentExpression(expression, numberFormat);
  const segmentsBeforeCaret = getSegmentsBefore(segments, caretIndex);
  const widthInEm = estimateExpressionWidth(segments);
  const caretPosition =
    widthInEm === 0 ? 0 : estimateExpressionWidth(segmentsBeforeCaret) / widthInEm;
  const size = Math.max(
    Math.min(MIN_FONT_SIZE, expressionSize),
    fitFontSize(widthInEm, viewportWidth, expressionSize),
  );
  const textProps = { size, weight: 500, color: palette.text, operatorColor: modeColor } as const;
  const lineHeight = Math.ceil(expressionSize * ONEST_LINE_HEIGHT);
  const accessibilityProps = useExpressionAccessibility(segments, onRequestPaste);
  const lineOffset = Math.max(0, viewportWidth - lineWidth);
  const tapHandlers = useTapHandlers((offset) =>
    moveCaret(findCaretIndex(segments, (offset - lineOffset) / lineWidth)),
  );

  return (
    <CaretScrollView
      caretOffset={caretPosition * lineWidth}
      lineWidth={lineWidth}
      lineHeight={lineHeight}
      viewportWidth={viewportWidth}
    >
      <Pressable
        testID="expression"
        android_disableSound
        {...tapHandlers}
        onLongPress={onRequestPaste}
        style={styles.touchArea}
        {...accessibilityProps}
      >
        <View
          testID="expression-line"
          onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
          style={[styles.line, { height: lineHeight }]}
        >
          {expression === '' && (
            <NumberText
              size={size}
              weight={500}
              color={palette.secondaryText}
              allowFontScaling={false}
            >
              0
            </NumberText>
          )}
          <ExpressionText segments={segmentsBeforeCaret} {...textProps} />
          <View style={[styles.caret, { height: size * 0.92, backgroundColor: modeColor }]} />
          <ExpressionText segments={segments.slice(segmentsBeforeCaret.length)} {...textProps} />
        </View>
      </Pressable>
    </CaretScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-only',
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  caret: { width: CARET_WIDTH, marginLeft: 1.5, marginRight: 0.5, borderRadius: CARET_WIDTH / 2 },
});
