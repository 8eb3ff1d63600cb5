import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/format';
import { estimateTextWidth, fitFontSize, ONEST_LINE_HEIGHT, usePalette } from '@/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCopyNumber } from '../hooks/useCopyNumber';
import { useLocale } from '../hooks/useLocale';
import { NumberText } from '../NumberText';
import { Touchable } from '../Touchable';

interface CopyableNumberProps {
  kind: 'preview' | 'result';
  value: string;
  maxSize: number;
  availableWidth: number;
}

/** A preview or result that shrinks until all of it shows. A long press copies it. */
export function CopyableNumber({
  kind,
  value,
  maxSize,
  availableWidth,
}: CopyableNumberProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const copyNumber = useCopyNumber();
  const text = formatNumber(value, useLocale().numberFormat);
  const label = t(`calculator.${kind}`, { value: text });
  const isResult = kind === 'result';
  useAnnouncement(isResult ? label : null);

  return (
    <Touchable
      role={undefined}
      accessibilityRole="text"
      aria-label={label}
      accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
      onAccessibilityAction={() => copyNumber(value)}
      onLongPress={() => copyNumber(value)}
      hitSlop={{ bottom: 12 }}
      style={[styles.line, { height: Math.ceil(maxSize * ONEST_LINE_HEIGHT) }]}
    >
      <NumberText
        size={fitFontSize(estimateTextWidth(text), availableWidth, maxSize)}
        weight={isResult ? 600 : 400}
        color={isResult ? palette.text : palette.secondaryText}
        allowFontScaling={false}
      >
        {text}
      </NumberText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', justifyContent: 'center' },
});
