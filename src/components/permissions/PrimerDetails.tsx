import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PermissionKind } from '@/domain/permissions';
import { usePermissionStore } from '@/state/hooks';
import { usePalette, type Tone } from '@/theme';

import { AppText } from '../AppText';
import { FeatureList, type Feature } from '../FeatureList';
import { Icon, type IconName } from '../Icon';
import { useIsToggleOn } from './useIsToggleOn';

const ASSURANCE_ICONS: Record<PermissionKind, IconName> = {
  notifications: 'bell-off-outline',
  phone: 'eye-off-outline',
  home: 'view-grid-outline',
};

/** What a primer says below its title: the permission's current state, then what to expect. */
export function PrimerDetails({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const status = usePermissionStore((state) => state.statuses[kind] ?? 'notAsked');
  const areNotificationsOn = useIsToggleOn('notifications');

  const features: Feature[] = [
    { icon: ASSURANCE_ICONS[kind], text: t(`permissions.${kind}.assurance`) },
    kind === 'home'
      ? { icon: 'battery-outline', text: t('permissions.home.instruction') }
      : { icon: 'tune-variant', text: t('permissions.turnOffLater') },
  ];

  return (
    <View style={styles.details}>
      {status === 'granted' && (
        <StatusNote
          icon="check-circle-outline"
          tone={palette.accent}
          text={t('permissions.statuses.granted')}
        />
      )}
      {(status === 'denied' || status === 'blocked') && (
        <StatusNote
          icon="information-outline"
          tone={palette.warning}
          text={t(`permissions.statuses.${status}`)}
        />
      )}
      {kind === 'phone' && !areNotificationsOn && (
        <StatusNote
          icon="bell-alert-outline"
          tone={palette.warning}
          text={t('permissions.notificationsMissing')}
        />
      )}
      <FeatureList features={features} />
    </View>
  );
}

function StatusNote({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactNode {
  return (
    <View style={[styles.note, { backgroundColor: tone.tint }]}>
      <Icon name={icon} size={20} color={tone.strong} />
      <AppText variant="segment" color={tone.strong} style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, marginBottom: 10 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 16,
  },
  noteText: { flex: 1 },
});
