import { useCallback, useMemo, type ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { filterEntries, type HistoryEntry, type HistoryFilter } from '@/domain/history';
import { useHistoryStore } from '@/state/hooks';
import { DURATIONS_MS } from '@/theme';

import { useContentInsets } from '../hooks/useContentInsets';
import { StorageFaultCards } from '../StorageFaultCards';
import { DayHeader } from './DayHeader';
import { EmptyHistory } from './EmptyHistory';
import { EntryRow } from './EntryRow';
import { buildListItems, type ListItem } from './listItems';

/** Lets the last row scroll clear of the Undo bar. */
const UNDO_BAR_CLEARANCE = 64;

/** Closes the gap that a deleted row leaves, and reopens it on Undo. */
const COLLAPSE_TRANSITION = LinearTransition.duration(DURATIONS_MS.change);

interface EntryListProps {
  filter: HistoryFilter;
  onOpenActions: (entry: HistoryEntry) => void;
}

export function EntryList({ filter, onOpenActions }: EntryListProps): ReactNode {
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const entries = useHistoryStore((state) => state.entries);
  const isLoaded = useHistoryStore((state) => state.isLoaded);
  const items = useMemo(() => buildListItems(filterEntries(entries, filter)), [entries, filter]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.kind === 'day' ? (
        <DayHeader timestamp={item.timestamp} />
      ) : (
        <EntryRow entry={item.entry} onOpenActions={onOpenActions} />
      ),
    [onOpenActions],
  );

  return (
    <Animated.FlatList
      testID="history-list"
      data={items}
      renderItem={renderItem}
      itemLayoutAnimation={COLLAPSE_TRANSITION}
      // On Android, clipping makes a row blink during a layout animation.
      removeClippedSubviews={false}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={StorageFaultCards}
      // History that could not be read is not empty; the notice above explains it.
      ListEmptyComponent={isLoaded ? <EmptyHistory filter={filter} /> : null}
      contentContainerStyle={{
        paddingHorizontal,
        paddingBottom: paddingBottom + UNDO_BAR_CLEARANCE,
      }}
    />
  );
}
