import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBoxProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconBox({ icon, size = 36, tone }: IconBoxProps): ReactNode {
  const palette = usePalette();
  const { strong, tint } = tone ?? palette.accent;

  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={strong} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
