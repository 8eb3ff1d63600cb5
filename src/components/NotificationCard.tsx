import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/i18n';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { Logo } from './Logo';
import { Surface } from './Surface';

interface NotificationCardProps {
  title: string;
  body: string;
  actionLabel: string;
}

/** A picture of the notification that Android shows after a call. */
export function NotificationCard({ title, body, actionLabel }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Surface style={styles.card}>
      <View style={styles.source}>
        <Logo size={20} />
        <AppText variant="caption" color={palette.secondaryText}>
          {APP_NAME} · {t('afterCall.now')}
        </AppText>
      </View>
      <View>
        <AppText variant="button">{title}</AppText>
        <AppText variant="note" color={palette.secondaryText}>
          {body}
        </AppText>
      </View>
      <AppText variant="section" color={palette.accent.strong}>
        {actionLabel}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: 10, padding: 16 },
  source: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
