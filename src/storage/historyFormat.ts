import * as v from 'valibot';

import { MAX_EXPRESSION_LENGTH, MODES } from '@/domain/calculator';
import type { HistoryEntry } from '@/domain/history';

import type { DocumentFormat } from './documentFormat';

/** The largest timestamp that `Date` can represent. */
const MAX_TIMESTAMP = 8.64e15;

const entrySchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  tag: v.picklist(MODES),
  expression: v.pipe(
    v.string(),
    v.maxLength(MAX_EXPRESSION_LENGTH),
    v.regex(/^[\d.e+\-*/%()[\]]+$/),
  ),
  result: v.pipe(v.string(), v.regex(/^-?\d{1,15}(\.\d{1,10})?(e-?\d{1,3})?$/)),
  sourceEntryId: v.nullable(v.string()),
  createdAt: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_TIMESTAMP)),
});

export const HISTORY_FORMAT: DocumentFormat<readonly HistoryEntry[]> = {
  name: 'history',
  version: 1,
  emptyValue: [],
  parseData(data) {
    const rows = v.parse(v.array(v.unknown()), data);
    const entriesById = new Map<string, HistoryEntry>();
    for (const row of rows) {
      const { success, output } = v.safeParse(entrySchema, row);
      if (success && !entriesById.has(output.id)) entriesById.set(output.id, output);
    }
    return { value: [...entriesById.values()], isDamaged: entriesById.size < rows.length };
  },
};
