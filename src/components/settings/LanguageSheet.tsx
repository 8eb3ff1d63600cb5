import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '@/state/hooks';

import { BottomSheet } from '../BottomSheet';
import { LanguageList } from '../LanguageList';
import { SheetHeader } from '../SheetHeader';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <BottomSheet onClose={onClose}>
      <SheetHeader title={t('settings.language')} />
      <LanguageList
        onSelect={(language) => {
          updateSettings({ language });
          onClose();
        }}
      />
    </BottomSheet>
  );
}
