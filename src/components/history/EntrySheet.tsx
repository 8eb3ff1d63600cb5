import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/domain/history';
import { usePalette } from '@/theme';

import { BottomSheet } from '../BottomSheet';
import { useInitialFocus } from '../hooks/useInitialFocus';
import { DividedList } from '../ListGroup';
import { ListRow } from '../ListRow';
import { EntrySummary } from './EntrySummary';
import { useEntryActions } from './useEntryActions';
import { useEntryText } from './useEntryText';

interface EntrySheetProps {
  entry: HistoryEntry;
  onClose: () => void;
}

export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactNode {
  const palette = usePalette();
  const text = useEntryText(entry);
  const actions = useEntryActions(entry);
  const focusRef = useInitialFocus<View>();

  return (
    <BottomSheet onClose={onClose}>
      <DividedList>
        <View
          ref={focusRef}
          accessible
          role="heading"
          aria-label={text.accessibilityLabel}
          style={styles.summary}
        >
          <EntrySummary tag={entry.tag} text={text} />
        </View>
        {actions.map(({ name, label, icon, run }) => (
          <ListRow
            key={name}
            icon={icon}
            label={label}
            tone={name === 'delete' ? palette.danger : palette.accent}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 16 },
});
