import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@/domain/history';
import { formatExpression, formatNumber, formatTime } from '@/format';

import { useLocale } from '../hooks/useLocale';

export interface EntryText {
  tagName: string;
  expression: string;
  result: string;
  /** The time, and where the first operand came from. */
  details: string;
  accessibilityLabel: string;
}

export function useEntryText(entry: HistoryEntry): EntryText {
  const { t } = useTranslation();
  const { language, numberFormat, uses24HourClock } = useLocale();

  const tagName = t(`modes.${entry.tag}`);
  const expression = formatExpression(entry.expression, numberFormat);
  const result = formatNumber(entry.result, numberFormat);
  const time = formatTime(entry.createdAt, language, uses24HourClock);
  const details = entry.sourceEntryId === null ? time : `${time} · ${t('history.fromFill')}`;
  const accessibilityLabel = `${tagName}, ${expression} = ${result}, ${details}`;
  return { tagName, expression, result, details, accessibilityLabel };
}
