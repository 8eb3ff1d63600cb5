import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Limits the system's text scale where the space around the badge cannot grow. */
  maxFontScale?: number;
}

export function Badge({ label, tone, icon, maxFontScale = 2 }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tone.tint }]}>
      {icon && <Icon name={icon} size={15} color={tone.strong} />}
      <AppText
        variant="badge"
        color={tone.strong}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
