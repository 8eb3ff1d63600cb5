import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { useIsShortScreen } from './hooks/useIsShortScreen';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

interface SheetHeaderProps {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
}

export function SheetHeader({ title, body, icon, tone }: SheetHeaderProps): ReactNode {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.header}>
      {icon && !isShortScreen && <IconBox icon={icon} size={56} tone={tone} />}
      <View style={styles.text}>
        {/* The key moves the screen reader's focus again when a sheet changes its content. */}
        <Heading key={title} variant="sheetTitle">
          {title}
        </Heading>
        {body !== undefined && (
          <AppText variant="body" color={palette.secondaryText} style={styles.body}>
            {body}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16 },
  text: { gap: 8 },
  body: { marginBottom: 10 },
});
