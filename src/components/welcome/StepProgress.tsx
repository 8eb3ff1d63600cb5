import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '@/theme';

interface StepProgressProps {
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('welcome.progress', { stepNumber, stepCount })}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < stepNumber ? accent.strong : accent.tint },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', gap: 6, paddingVertical: 20 },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
});
