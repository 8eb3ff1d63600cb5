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
const MAX_RESULT_WIDTH = 300;
/** A longer expression or result gets lines of its own, across the whole card. */
const MAX_INLINE_LENGTH = 22;

export function EntrySummary({ tag, text }: { tag: Mode; text: EntryText }): ReactNode {
  const palette = usePalette();
  const textAlign = useLocale().direction === 'rtl' ? 'left' : 'right';

  const badge = (
    <Badge
      icon={MODE_ICONS[tag]}
      label={text.tagName}
      tone={tag === 'Plain' ? palette.neutral : palette.modes[tag]}
    />
  );
  const details = (
    <AppText variant="caption" color={palette.secondaryText} style={styles.details}>
      {text.details}
    </AppText>
  );
  const expression = (
    <NumberText
      size={15}
      color={palette.secondaryText}
      numberOfLines={0}
      style={[styles.number, { textAlign }]}
    >
      {text.expression}
    </NumberText>
  );
  const result = (
    <NumberText
      size={fitFontSize(estimateTextWidth(text.result), MAX_RESULT_WIDTH, RESULT_SIZE)}
      weight={600}
      adjustsFontSizeToFit
      style={[styles.number, { textAlign }]}
    >
      {text.result}
    </NumberText>
  );

  if (Math.max(text.expression.length, text.result.length) > MAX_INLINE_LENGTH) {
    return (
      <View style={styles.summary}>
        <View style={styles.line}>
          {badge}
          {details}
        </View>
        {expression}
        {result}
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        {badge}
        {expression}
      </View>
      <View style={styles.line}>
        {details}
        {result}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  details: { flexShrink: 1, paddingHorizontal: 2 },
  number: { flexGrow: 1, maxWidth: '100%' },
});
