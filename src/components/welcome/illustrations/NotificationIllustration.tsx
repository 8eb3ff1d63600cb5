import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme';

import { IllustrationPanel } from './IllustrationPanel';
import { AppText } from '../../AppText';
import { PERMISSION_ICONS } from '../../Icon';
import { IconBox } from '../../IconBox';
import { Logo } from '../../Logo';
import { Surface } from '../../Surface';

/** A bell above the one notification, collapsed. */
export function NotificationIllustration(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <IllustrationPanel watermarkIcon={PERMISSION_ICONS.notifications}>
      <IconBox
        icon="bell-ring-outline"
        size={92}
        tone={{ strong: palette.onStrong, tint: palette.accent.strong }}
      />
      <Surface style={styles.notification}>
        <Logo size={32} />
        <AppText variant="button" style={styles.title}>
          {t('afterCall.action')}
        </AppText>
        <AppText variant="caption" color={palette.secondaryText}>
          {t('afterCall.now')}
        </AppText>
      </Surface>
    </IllustrationPanel>
  );
}

const styles = StyleSheet.create({
  notification: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 14,
    padding: 16,
  },
  title: { flex: 1 },
});
