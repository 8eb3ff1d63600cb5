import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCalculatorStore } from '@/state/hooks';
import { ONEST_LINE_HEIGHT, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { CopyableNumber } from './CopyableNumber';
import type { DisplayMetrics } from './displayMetrics';

/** The line below the expression: the live preview, an error message, or nothing. */
export function PreviewLine({ metrics }: { metrics: DisplayMetrics }): ReactNode {
  const { t } = useTranslation();
  const { danger } = usePalette();
  const preview = useCalculatorStore((state) => state.preview);
  const error = useCalculatorStore((state) => state.error);
  const errorMessage = error === 'none' ? null : t(`errors.${error}`);
  const minHeight = Math.ceil(metrics.previewSize * ONEST_LINE_HEIGHT);
  useAnnouncement(errorMessage);

  // An incomplete expression only shakes; its message is for those who cannot see the shake.
  if (error === 'none' || error === 'syntax') {
    return (
      <View testID="preview" style={{ minHeight }}>
        {preview !== null && (
          <CopyableNumber
            kind="preview"
            value={preview}
            maxSize={metrics.previewSize}
            availableWidth={metrics.textWidth}
          />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.error, { minHeight }]}>
      <Icon name="alert-circle-outline" size={metrics.isShort ? 15 : 19} color={danger.strong} />
      <AppText
        variant={metrics.isShort ? 'badge' : 'label'}
        color={danger.strong}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.errorText}
      >
        {errorMessage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 5 },
  errorText: { flexShrink: 1 },
});
