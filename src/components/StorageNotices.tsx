import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStorageFaultStore } from '@/state/hooks';
import type { StorageFault } from '@/state/storageFaultStore';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useContentInsets } from './hooks/useContentInsets';
import { IconBox } from './IconBox';
import { Surface } from './Surface';

/** For screens that scroll. A failure stays listed, with Retry, until it is resolved. */
export function InlineStorageNotices(): ReactNode {
  const faults = useStorageFaultStore((state) => state.faults);

  return faults
    .filter((fault) => fault.retry !== null || !fault.isDismissed)
    .map((fault) => (
      <StorageNotice key={fault.id} fault={fault} isClosable={fault.retry === null} />
    ));
}

/** For screens with no room to spare. It covers their top edge until the user closes it. */
export function FloatingStorageNotice(): ReactNode {
  const { t } = useTranslation();
  const fault = useStorageFaultStore((state) =>
    state.faults.find(({ isDismissed }) => !isDismissed),
  );
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  useAnnouncement(fault ? t(`storage.${fault.id}.title`) : null);

  if (fault === undefined) return null;
  return (
    <View style={[styles.floating, { top, paddingHorizontal }]}>
      <StorageNotice fault={fault} isClosable />
    </View>
  );
}

function StorageNotice({
  fault,
  isClosable,
}: {
  fault: StorageFault;
  isClosable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dismissFault = useStorageFaultStore((state) => state.dismissFault);

  return (
    <Surface role="alert" style={[styles.notice, { borderColor: palette.divider }]}>
      <View style={styles.message}>
        <IconBox icon="database-alert-outline" tone={palette.danger} />
        <View style={styles.text}>
          <AppText variant="button">{t(`storage.${fault.id}.title`)}</AppText>
          <AppText variant="note" color={palette.secondaryText}>
            {t(`storage.${fault.id}.body`)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {isClosable && (
          <Button variant="link" label={t('common.close')} onPress={() => dismissFault(fault.id)} />
        )}
        {fault.retry && <Button variant="link" label={t('common.retry')} onPress={fault.retry} />}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
  notice: { marginTop: 8, borderWidth: 1 },
  message: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingTop: 14 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
