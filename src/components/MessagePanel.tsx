import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { useIsShortScreen } from './hooks/useIsShortScreen';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { TintedPanel } from './TintedPanel';

export interface MessagePanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  actionLabel: string;
  onAction: () => void;
}

/** An empty or error state, with the one action that leads out of it. */
export function MessagePanel({
  icon,
  tone,
  title,
  body,
  actionLabel,
  onAction,
}: MessagePanelProps): ReactNode {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();

  return (
    <TintedPanel
      tone={tone}
      watermark={{ icon, size: 150, alignment: 'flex-end' }}
      style={[styles.panel, isShortScreen && styles.shortPanel]}
    >
      {!isShortScreen && (
        <IconBox icon={icon} size={56} tone={{ strong: palette.onStrong, tint: tone.strong }} />
      )}
      <AppText
        variant={isShortScreen ? 'button' : 'sheetTitle'}
        role="heading"
        style={!isShortScreen && styles.titleBelowIcon}
      >
        {title}
      </AppText>
      <AppText variant={isShortScreen ? 'note' : 'body'} color={palette.secondaryText}>
        {body}
      </AppText>
      <Button
        label={actionLabel}
        onPress={onAction}
        style={isShortScreen ? styles.shortAction : styles.action}
      />
    </TintedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: 24 },
  shortPanel: { padding: 16 },
  titleBelowIcon: { marginTop: 36 },
  action: { marginTop: 16 },
  shortAction: { marginTop: 6 },
});
