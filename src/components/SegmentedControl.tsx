import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SelectionFill } from './SelectionFill';
import { Touchable } from './Touchable';

const TRACK_PADDING = 4;
/** iOS has no trait for a tab, so VoiceOver would announce no role at all. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface SegmentedControlProps<Value> {
  role: 'tablist' | 'radiogroup';
  segments: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Segments share the width according to their labels, and wrap when the text is large. */
export function SegmentedControl<Value extends string>({
  role,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();

  return (
    <View role={role} style={[styles.track, { backgroundColor: palette.accent.tint }]}>
      {segments.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const accessibilityProps =
          role === 'tablist'
            ? ({ role: TAB_ROLE, 'aria-selected': isSelected } as const)
            : ({ role: 'radio', 'aria-checked': isSelected } as const);

        return (
          <Touchable
            key={value}
            aria-label={label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onSelect(value)}
            style={styles.segment}
            {...accessibilityProps}
          >
            <SelectionFill isSelected={isSelected} color={palette.surface} />
            <View style={styles.content}>
              {icon && <Icon name={icon} size={16} color={palette.text} />}
              <AppText variant="segment" numberOfLines={1}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING, borderRadius: 24 },
  segment: { flexGrow: 1, minHeight: 40, justifyContent: 'center', paddingHorizontal: 8 },
  content: {
    minWidth: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
