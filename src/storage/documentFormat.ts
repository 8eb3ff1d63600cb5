import * as v from 'valibot';

export type DocumentName = 'history' | 'settings';

export interface ParsedDocument<Value> {
  value: Value;
  /** True when the stored text holds something that `value` does not. */
  isDamaged: boolean;
}

/** One stored JSON document, written as `{ "version": …, "data": … }`. */
export interface DocumentFormat<Value> {
  name: DocumentName;
  version: number;
  emptyValue: Value;
  /** Keeps every valid part of `data`, and throws when `data` has the wrong shape altogether. */
  parseData(data: unknown): ParsedDocument<Value>;
}

export function parseDocument<Value>(
  text: string | null,
  format: DocumentFormat<Value>,
): ParsedDocument<Value> {
  if (text === null) return { value: format.emptyValue, isDamaged: false };

  const envelopeSchema = v.object({ version: v.literal(format.version), data: v.unknown() });
  try {
    return format.parseData(v.parse(envelopeSchema, JSON.parse(text)).data);
  } catch {
    return { value: format.emptyValue, isDamaged: true };
  }
}

export function serializeDocument<Value>(value: Value, format: DocumentFormat<Value>): string {
  return JSON.stringify({ version: format.version, data: value });
}
