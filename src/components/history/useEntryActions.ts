import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@/domain/history';
import { useStores } from '@/state/hooks';

import { useCopyNumber } from '../hooks/useCopyNumber';
import type { IconName } from '../Icon';
import { openCalculator } from '../navigation';

interface EntryAction {
  name: 'useResult' | 'copy' | 'delete';
  label: string;
  icon: IconName;
  run: () => void;
}

/** The actions of an entry's long-press sheet, which are also its accessibility actions. */
export function useEntryActions(entry: HistoryEntry): EntryAction[] {
  const { t } = useTranslation();
  const { calculator, history } = useStores();
  const copyNumber = useCopyNumber();

  function insertResult(): void {
    calculator.getState().insertResult(entry);
    openCalculator();
  }

  return [
    {
      name: 'useResult',
      label: t('history.useResult'),
      icon: 'calculator-variant-outline',
      run: insertResult,
    },
    {
      name: 'copy',
      label: t('common.copy'),
      icon: 'content-copy',
      run: () => copyNumber(entry.result),
    },
    {
      name: 'delete',
      label: t('history.delete'),
      icon: 'trash-can-outline',
      run: () => history.getState().deleteEntry(entry.id),
    },
  ];
}
