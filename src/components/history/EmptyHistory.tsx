import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryFilter } from '@/domain/history';
import { SCREEN_MARGIN, usePalette } from '@/theme';

import { MODE_ICONS } from '../Icon';
import { MessagePanel } from '../MessagePanel';
import { openCalculator } from '../navigation';

export function EmptyHistory({ filter }: { filter: HistoryFilter }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  const content =
    filter === 'All'
      ? ({ icon: 'history', tone: palette.accent, body: t('history.emptyBody') } as const)
      : {
          icon: MODE_ICONS[filter],
          tone: palette.modes[filter],
          body: t('history.emptyHelperBody', {
            helper: t(`modes.${filter}`),
            formula: t(`hints.${filter}`),
          }),
        };

  return (
    <View style={styles.frame}>
      <MessagePanel
        title={t(`history.emptyTitles.${filter}`)}
        actionLabel={t('common.goToKeypad')}
        onAction={openCalculator}
        {...content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: SCREEN_MARGIN },
});
