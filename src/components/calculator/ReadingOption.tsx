import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatExpression } from '@/format';
import { RADII, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { useLocale } from '../hooks/useLocale';
import { NumberText } from '../NumberText';
import { Touchable } from '../Touchable';

interface ReadingOptionProps {
  label: string;
  expression: string;
  onSelect: (expression: string) => void;
}

/** One reading of ambiguous pasted text. */
export function ReadingOption({ label, expression, onSelect }: ReadingOptionProps): ReactNode {
  const { accent } = usePalette();
  const { numberFormat } = useLocale();
  // Group separators are what made the text ambiguous, so neither reading shows any.
  const text = formatExpression(expression, { ...numberFormat, groupSeparator: '' });

  return (
    <Touchable
      aria-label={`${text}, ${label}`}
      onPress={() => onSelect(expression)}
      style={[styles.option, { backgroundColor: accent.tint }]}
    >
      <NumberText size={22} weight={600} numberOfLines={0} style={styles.expression}>
        {text}
      </NumberText>
      <AppText variant="segment" color={accent.strong}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 20,
    paddingVertical: 13,
    borderRadius: RADII.card,
  },
  expression: { flexShrink: 1 },
});
