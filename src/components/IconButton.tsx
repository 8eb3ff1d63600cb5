import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...touchableProps }: IconButtonProps): ReactNode {
  const palette = usePalette();

  return (
    <Touchable
      aria-label={label}
      hitSlop={2}
      style={[styles.button, { backgroundColor: palette.surface, boxShadow: palette.shadow }]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
