import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStorageFaultStore } from '@/state/hooks';
import { MIN_TOUCH_SIZE, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TopBar } from './TopBar';
import { Touchable } from './Touchable';

/** Names a storage fault on a screen that has no room for `StorageFaultCards`. */
export function StorageFaultBar(): ReactNode {
  const { t } = useTranslation();
  const { danger, onStrong } = usePalette();
  const { faults, dismissFault } = useStorageFaultStore((state) => state);
  const fault = faults.find(({ isDismissed }) => !isDismissed);

  if (fault === undefined) return null;
  return (
    <TopBar message={t(`storage.${fault.id}.title`)} color={danger.strong}>
      {fault.retry && (
        <Touchable onPress={fault.retry} style={styles.action}>
          <AppText
            variant="section"
            color={onStrong}
            maxFontSizeMultiplier={1.2}
            style={styles.link}
          >
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
      <Touchable
        aria-label={t('common.close')}
        onPress={() => dismissFault(fault.id)}
        style={[styles.action, styles.close]}
      >
        <Icon name="close" size={20} color={onStrong} />
      </Touchable>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
  close: { marginHorizontal: -10 },
});
