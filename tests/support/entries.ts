import { MODES } from '@/domain/calculator';
import type { HistoryEntry } from '@/domain/history';

const HOUR_MS = 3_600_000;
const CREATED_AT = new Date(2026, 0, 5, 18, 42).getTime();

export const FILL_ENTRY: HistoryEntry = {
  id: 'fill',
  tag: 'Fill',
  expression: '40*1.75',
  result: '70',
  sourceEntryId: null,
  createdAt: CREATED_AT,
};
export const RANGE_ENTRY: HistoryEntry = {
  ...FILL_ENTRY,
  id: 'range',
  tag: 'Range',
  expression: '520/38',
  result: '13.6842105263',
};
export const COST_ENTRY: HistoryEntry = {
  ...FILL_ENTRY,
  id: 'cost',
  tag: 'Cost',
  expression: '70/4',
  result: '17.5',
  sourceEntryId: FILL_ENTRY.id,
};

/** Returns `entry-0` (the newest) and onwards, three hours apart, with the tags in rotation. */
export function createEntries(entryCount: number): HistoryEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    id: `entry-${index}`,
    tag: MODES[index % MODES.length] ?? 'Plain',
    expression: `${index}.5*2`,
    result: String(index * 2 + 1),
    sourceEntryId: null,
    createdAt: CREATED_AT - index * 3 * HOUR_MS,
  }));
}
