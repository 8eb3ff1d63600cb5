import { HELPER_MODES, type Mode } from './calculator';

export const MAX_HISTORY_LENGTH = 1000;
export const HISTORY_FILTERS = ['All', ...HELPER_MODES] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

/** Lists of entries are in insertion order, newest first; `createdAt` never orders them. */
export interface HistoryEntry {
  id: string;
  tag: Mode;
  /** Canonical form: "." is the decimal mark and there are no group separators. */
  expression: string;
  result: string;
  /** The Fill entry that a Cost entry starts with. That entry may since have been deleted. */
  sourceEntryId: string | null;
  /** Epoch milliseconds. */
  createdAt: number;
}

/** A deleted entry and the index that it had at the moment of its deletion. */
export interface Deletion {
  entry: HistoryEntry;
  index: number;
}

/** Drops the oldest entries beyond `MAX_HISTORY_LENGTH`. */
export function pruneEntries(entries: readonly HistoryEntry[]): HistoryEntry[] {
  return entries.slice(0, MAX_HISTORY_LENGTH);
}

/** `deletions` is latest first, so each index is valid again when its turn comes. */
export function revertDeletions(
  entries: readonly HistoryEntry[],
  deletions: readonly Deletion[],
): HistoryEntry[] {
  const restoredEntries = [...entries];
  for (const { entry, index } of deletions) {
    restoredEntries.splice(index, 0, entry);
  }
  return pruneEntries(restoredEntries);
}

export function filterEntries(
  entries: readonly HistoryEntry[],
  filter: HistoryFilter,
): readonly HistoryEntry[] {
  return filter === 'All' ? entries : entries.filter((entry) => entry.tag === filter);
}

export function findLastFill(entries: readonly HistoryEntry[]): HistoryEntry | undefined {
  return entries.find((entry) => entry.tag === 'Fill');
}
