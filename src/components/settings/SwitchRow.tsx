import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, usePalette } from '@/theme';

import { useLocale } from '../hooks/useLocale';
import { ListRow, type ListRowProps } from '../ListRow';
import { CHANGE_TIMING } from '../motion';

/** The thumb's distance from the centre of the track. */
const THUMB_OFFSET = 10;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { accent, neutral, onStrong } = usePalette();
  const onOffset = useLocale().direction === 'rtl' ? -THUMB_OFFSET : THUMB_OFFSET;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? onOffset : -onOffset, CHANGE_TIMING) },
      { scale: withTiming(isOn ? 1 : 0.72, CHANGE_TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: accent.strong, borderColor: accent.strong }
    : { backgroundColor: neutral.tint, borderColor: neutral.strong };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? onStrong : neutral.strong }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
