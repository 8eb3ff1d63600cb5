import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HISTORY_FILTERS, type HistoryEntry, type HistoryFilter } from '@/domain/history';

import { useContentInsets } from '../hooks/useContentInsets';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SegmentedControl } from '../SegmentedControl';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { MenuSheet } from './MenuSheet';
import { UndoBar } from './UndoBar';

export function HistoryView(): ReactNode {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentInsets();
  const [filter, setFilter] = useState<HistoryFilter>('All');
  const [openSheet, setOpenSheet] = useState<HistoryEntry | 'menu' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const segments = HISTORY_FILTERS.map((value) => ({
    value,
    label: value === 'All' ? t('history.all') : t(`modes.${value}`),
  }));
  const sheet =
    openSheet === 'menu' ? (
      <MenuSheet onClose={closeSheet} />
    ) : (
      openSheet && <EntrySheet entry={openSheet} onClose={closeSheet} />
    );

  return (
    <Screen sheet={sheet}>
      <ScreenHeader
        title={t('history.title')}
        action={
          <IconButton
            icon="dots-horizontal"
            label={t('history.menu')}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <View style={[styles.filters, { paddingHorizontal }]}>
        <SegmentedControl
          role="tablist"
          segments={segments}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      {/* The key starts each filter at the top of its list. */}
      <EntryList key={filter} filter={filter} onOpenActions={setOpenSheet} />
      <UndoBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: 6, paddingBottom: 4 },
});
