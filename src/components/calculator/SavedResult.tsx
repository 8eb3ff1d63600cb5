import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { segmentExpression } from '@/format';
import { useCalculatorStore, useStorageFaultStore } from '@/state/hooks';
import { DURATIONS_MS, fitFontSize, usePalette } from '@/theme';

import { Badge } from '../Badge';
import { useLocale } from '../hooks/useLocale';
import { NumberText } from '../NumberText';
import { CopyableNumber } from './CopyableNumber';
import { MIN_EVALUATED_EXPRESSION_SIZE, type DisplayMetrics } from './displayMetrics';
import { estimateExpressionWidth, findCaretIndex, truncateStart } from './expressionLayout';
import { ExpressionText } from './ExpressionText';
import { useExpressionAccessibility } from './useExpressionAccessibility';
import { useTapHandlers } from './useTapHandlers';

/** The share of its line that the badge may take on a short display. */
const INLINE_BADGE_RATIO = 0.5;
/** The width of the equals sign and its margin, in em. */
const EQUALS_WIDTH = 1;

interface SavedResultProps {
  result: string;
  metrics: DisplayMetrics;
  onRequestPaste: () => void;
}

/** The display after =. A tap on the expression reopens it. */
export function SavedResult({ result, metrics, onRequestPaste }: SavedResultProps): ReactNode {
  const { isShort, textWidth, evaluatedExpressionSize, resultSize } = metrics;
  const { t } = useTranslation();
  const palette = usePalette();
  const { numberFormat, direction } = useLocale();
  const expression = useCalculatorStore((state) => state.expression);
  const savedTag = useCalculatorStore((state) => state.savedTag);
  const isStored = useStorageFaultStore(
    ({ faults }) =>
      !faults.some(({ id }) => id === 'history.readFailed' || id === 'history.writeFailed'),
  );
  const moveCaret = useCalculatorStore((state) => state.moveCaret);

  const segments = segmentExpression(expression, numberFormat);
  const accessibilityProps = useExpressionAccessibility(segments, onRequestPaste);
  const tagColor = palette.modes[savedTag].strong;
  const tagName = t(`modes.${savedTag}`);
  const expressionWidth = isShort ? textWidth * (1 - INLINE_BADGE_RATIO) : textWidth;
  const size = Math.max(
    MIN_EVALUATED_EXPRESSION_SIZE,
    fitFontSize(
      estimateExpressionWidth(segments) + EQUALS_WIDTH,
      expressionWidth,
      evaluatedExpressionSize,
    ),
  );
  const visibleSegments = truncateStart(segments, expressionWidth / size - EQUALS_WIDTH);
  const lineWidth = estimateExpressionWidth(visibleSegments) * size;
  const tapHandlers = useTapHandlers((offset) =>
    moveCaret(findCaretIndex(visibleSegments, offset / lineWidth)),
  );

  return (
    <>
      <View style={isShort ? styles.inlineHeader : styles.stackedHeader}>
        <View style={styles.badge}>
          <View style={{ direction }}>
            {isStored && (
              <Badge
                icon="check"
                label={isShort ? tagName : t('calculator.savedAs', { tag: tagName })}
                tone={{ strong: tagColor, tint: isShort ? 'transparent' : palette.surface }}
                maxFontScale={isShort ? 1 : 1.2}
              />
            )}
          </View>
        </View>
        <View style={styles.row}>
          <Pressable
            testID="expression"
            hitSlop={{ top: 18, left: 44 }}
            {...tapHandlers}
            onLongPress={onRequestPaste}
            style={styles.expression}
            {...accessibilityProps}
          >
            <ExpressionText
              segments={visibleSegments}
              size={size}
              weight={400}
              color={palette.secondaryText}
              operatorColor={tagColor}
            />
          </Pressable>
          <NumberText
            aria-hidden
            size={size}
            color={palette.secondaryText}
            allowFontScaling={false}
            style={styles.equals}
          >
            =
          </NumberText>
        </View>
      </View>
      <Animated.View testID="result" entering={FadeInDown.duration(DURATIONS_MS.change)}>
        <CopyableNumber
          kind="result"
          value={result}
          maxSize={resultSize}
          availableWidth={textWidth}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  stackedHeader: { flex: 1, justifyContent: 'space-between' },
  inlineHeader: { flexDirection: 'row', justifyContent: 'space-between' },
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  expression: { flexDirection: 'row', pointerEvents: 'box-only' },
  equals: { marginLeft: 5 },
});
