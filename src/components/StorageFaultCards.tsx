import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStorageFaultStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';
import { Surface } from './Surface';

/** Explains each storage fault on a screen that scrolls. A failure stays until a retry succeeds. */
export function StorageFaultCards(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { faults, resolveFault } = useStorageFaultStore((state) => state);

  return faults.map(({ id, retry }) => (
    <Surface key={id} role="alert" style={styles.card}>
      <View style={styles.message}>
        <IconBox icon="database-alert-outline" tone={palette.danger} />
        <View style={styles.text}>
          <AppText variant="button">{t(`storage.${id}.title`)}</AppText>
          <AppText variant="note" color={palette.secondaryText}>
            {t(`storage.${id}.body`)}
          </AppText>
        </View>
      </View>
      <Button
        variant="link"
        label={t(retry ? 'common.retry' : 'common.close')}
        onPress={retry ?? (() => resolveFault(id))}
        style={styles.action}
      />
    </Surface>
  ));
}

const styles = StyleSheet.create({
  card: { marginTop: 8 },
  message: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingTop: 14 },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-end' },
});
