import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, usePalette } from '@/theme';

import { AppText } from './AppText';
import { useIsShortScreen } from './hooks/useIsShortScreen';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'primary' | 'tinted' | 'muted' | 'danger' | 'link';
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();
  const { backgroundColor, color } = {
    primary: { backgroundColor: palette.accent.strong, color: palette.onStrong },
    tinted: { backgroundColor: palette.accent.tint, color: palette.accent.strong },
    muted: { backgroundColor: palette.neutral.tint, color: palette.text },
    danger: { backgroundColor: palette.danger.strong, color: palette.onStrong },
    link: { backgroundColor: 'transparent', color: palette.accent.strong },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isShortScreen && styles.short,
        variant === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.panel,
  },
  short: { minWidth: '45%', minHeight: MIN_TOUCH_SIZE, flexGrow: 1 },
  link: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
});
