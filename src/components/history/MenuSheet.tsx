import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_HISTORY_LENGTH } from '@/domain/history';
import { formatNumber } from '@/format';
import { canClearHistory } from '@/state/historyStore';
import { useHistoryStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useLocale } from '../hooks/useLocale';
import { ListRow } from '../ListRow';
import { SheetHeader } from '../SheetHeader';
import { TouchGuard } from '../TouchGuard';

/** The menu and the confirmation of Clear all. */
export function MenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { danger } = usePalette();
  const { numberFormat } = useLocale();
  const entryCount = useHistoryStore((state) => state.entries.length);
  const canClear = useHistoryStore(canClearHistory);
  const clearEntries = useHistoryStore((state) => state.clearEntries);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    clearEntries();
    onClose();
  }

  const capacity = t('history.capacity', {
    entryCount: formatNumber(String(entryCount), numberFormat),
    limit: formatNumber(String(MAX_HISTORY_LENGTH), numberFormat),
  });

  return (
    <BottomSheet onClose={onClose}>
      {isConfirming ? (
        <>
          <SheetHeader
            icon="trash-can-outline"
            tone={danger}
            title={t('history.clearTitle')}
            body={t('history.clearBody')}
          />
          <TouchGuard guardsOnMount>
            <Button variant="danger" label={t('history.clearAll')} onPress={confirmClear} />
          </TouchGuard>
          <Button variant="muted" label={t('common.cancel')} onPress={onClose} />
        </>
      ) : (
        <>
          <SheetHeader title={t('history.title')} body={capacity} />
          <ListRow
            icon="trash-can-outline"
            tone={danger}
            label={t('history.clearAll')}
            disabled={!canClear}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
