import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HistoryEntry } from '@/domain/history';
import { useStores } from '@/state/hooks';

import { openCalculator } from '../navigation';
import { Surface } from '../Surface';
import { Touchable } from '../Touchable';
import { EntrySummary } from './EntrySummary';
import { SwipeToDelete } from './SwipeToDelete';
import { useEntryActions } from './useEntryActions';
import { useEntryText } from './useEntryText';

interface EntryRowProps {
  entry: HistoryEntry;
  onOpenActions: (entry: HistoryEntry) => void;
}

export const EntryRow = memo(function EntryRow({ entry, onOpenActions }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { calculator, history } = useStores();
  const text = useEntryText(entry);
  const actions = useEntryActions(entry);
  const deleteEntry = useCallback(
    () => history.getState().deleteEntry(entry.id),
    [history, entry.id],
  );

  function restoreEntry(): void {
    calculator.getState().restoreEntry(entry);
    openCalculator();
  }

  return (
    <SwipeToDelete gestureTestId={`swipe-${entry.id}`} onDelete={deleteEntry}>
      <Touchable
        testID="history-entry"
        aria-label={text.accessibilityLabel}
        accessibilityHint={t('history.restoreHint')}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        onPress={restoreEntry}
        onLongPress={() => onOpenActions(entry)}
      >
        <Surface style={styles.card}>
          <EntrySummary tag={entry.tag} text={text} />
        </Surface>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 12 },
});
