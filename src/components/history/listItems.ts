import type { HistoryEntry } from '@/domain/history';
import { countDaysBefore } from '@/format';

export type ListItem =
  | { kind: 'day'; key: string; timestamp: number }
  | { kind: 'entry'; key: string; entry: HistoryEntry };

/** Puts a day header before each run of entries from one day, keeping the entries' order. */
export function buildListItems(entries: readonly HistoryEntry[]): ListItem[] {
  const items: ListItem[] = [];
  let previousEntry: HistoryEntry | undefined;
  for (const entry of entries) {
    if (
      previousEntry === undefined ||
      countDaysBefore(entry.createdAt, previousEntry.createdAt) !== 0
    ) {
      // A day can occur twice after a clock change, so the date alone is not a unique key.
      items.push({ kind: 'day', key: `day-${entry.id}`, timestamp: entry.createdAt });
    }
    items.push({ kind: 'entry', key: entry.id, entry });
    previousEntry = entry;
  }
  return items;
}
