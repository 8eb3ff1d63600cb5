import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '@/domain/calculator';
import { estimateTextWidth, fitFontSize, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { useLocale } from '../hooks/useLocale';
import { MODE_ICONS } from '../Icon';
import { NumberText } from '../NumberText';
import type { EntryText } from './useEntryText';

const RESULT_SIZE = 22;
/** A long result shrinks to this width; `adjustsFontSizeToFit` covers narrower cards. */
const MAX_RESULT_WIDTH = 290;

interface EntrySummaryProps {
  tag: Mode;
  text: EntryText;
  /** 0 shows the whole expression. */
  maxExpressionLines: number;
}

export function EntrySummary({ tag, text, maxExpressionLines }: EntrySummaryProps): ReactNode {
  const palette = usePalette();
  const textAlign = useLocale().direction === 'rtl' ? 'left' : 'right';

  return (
    <View style={styles.summary}>
      <View style={styles.expressionLine}>
        <Badge
          icon={MODE_ICONS[tag]}
          label={text.tagName}
          tone={tag === 'Plain' ? palette.neutral : palette.modes[tag]}
        />
        <NumberText
          size={15}
          color={palette.secondaryText}
          numberOfLines={maxExpressionLines}
          style={[styles.expression, { textAlign }]}
        >
          {text.expression}
        </NumberText>
      </View>
      <View style={styles.resultLine}>
        <AppText variant="caption" color={palette.secondaryText} style={styles.details}>
          {text.details}
        </AppText>
        <NumberText
          size={fitFontSize(estimateTextWidth(text.result), MAX_RESULT_WIDTH, RESULT_SIZE)}
          weight={600}
          adjustsFontSizeToFit
          style={[styles.result, { textAlign }]}
        >
          {text.result}
        </NumberText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  expressionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 12,
  },
  expression: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', paddingTop: 3 },
  resultLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  details: { flexShrink: 1, paddingHorizontal: 2 },
  result: { flexGrow: 1, flexShrink: 1 },
});
