import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { FontScalingContext } from '../../fontScalingContext';
import type { IconName } from '../../Icon';
import { TintedPanel } from '../../TintedPanel';

/** Every illustration is drawn at this size, then scaled to its panel. */
const CANVAS_SIZE = { width: 358, height: 250 };
const MIN_PANEL_HEIGHT = 104;

interface IllustrationPanelProps {
  watermarkIcon: IconName;
  children: ReactNode;
}

/** A decorative picture that takes the height that the step's text leaves. */
export function IllustrationPanel({ watermarkIcon, children }: IllustrationPanelProps): ReactNode {
  const palette = usePalette();
  const [panelSize, setPanelSize] = useState({
    width: CANVAS_SIZE.width,
    height: MIN_PANEL_HEIGHT,
  });
  const scale = Math.min(
    panelSize.width / CANVAS_SIZE.width,
    panelSize.height / CANVAS_SIZE.height,
  );

  return (
    <TintedPanel
      aria-hidden
      tone={palette.accent}
      watermark={{ icon: watermarkIcon, size: 190 * scale, alignment: 'flex-end' }}
      onLayout={({ nativeEvent }) => setPanelSize(nativeEvent.layout)}
      style={styles.panel}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <FontScalingContext value={false}>{children}</FontScalingContext>
      </View>
    </TintedPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: MIN_PANEL_HEIGHT,
    maxHeight: CANVAS_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: {
    ...CANVAS_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 22,
  },
});
