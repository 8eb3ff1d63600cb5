import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  description?: string;
  /** Replaces the description with what the user needs to do. */
  callToAction?: string;
  accessory?: ReactNode;
  /** Without it the row is static text. */
  onPress?: () => void;
}

export function ListRow({
  label,
  icon,
  tone,
  value,
  description,
  callToAction,
  accessory,
  ...touchableProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const subtitle = callToAction ?? description;
  const Container = touchableProps.onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={[label, value, subtitle].filter(Boolean).join(', ')}
      style={styles.row}
      {...touchableProps}
    >
      {icon && <IconBox icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText variant="label" style={styles.wrappingText}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="detail" color={palette.secondaryText} style={styles.wrappingText}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText
            variant={callToAction ? 'badge' : 'caption'}
            color={callToAction ? palette.accent.strong : palette.secondaryText}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrappingText: { flexShrink: 1 },
});
