import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';

interface Watermark {
  icon: IconName;
  size: number;
  alignment: 'flex-start' | 'flex-end';
}

interface TintedPanelProps extends ViewProps {
  tone: Tone;
  watermark: Watermark | null;
  radius?: number;
}

/** A card that fades from a tone's tint, with a pale icon cropped by one of its top corners. */
export function TintedPanel({
  tone,
  watermark,
  radius = RADII.panel,
  style,
  children,
  ...viewProps
}: TintedPanelProps): ReactNode {
  const palette = usePalette();

  return (
    <Surface style={[{ borderRadius: radius }, style]} {...viewProps}>
      {/* Only this inner layer clips, since clipping the card would remove its shadow. */}
      <View style={[StyleSheet.absoluteFill, styles.clippedLayer, { borderRadius: radius }]}>
        <LinearGradient
          colors={[tone.tint, palette.surface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.85, y: 0.85 }}
          style={StyleSheet.absoluteFill}
        />
        {watermark && (
          <View
            style={[
              styles.watermark,
              { alignSelf: watermark.alignment, margin: -watermark.size / 12 },
            ]}
          >
            <Icon name={watermark.icon} size={watermark.size} color={tone.strong} />
          </View>
        )}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  clippedLayer: { overflow: 'hidden', pointerEvents: 'none' },
  watermark: { opacity: 0.1 },
});
