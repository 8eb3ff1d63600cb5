import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/theme';

import { openCalculator } from '../navigation';
import { MessageScreen } from './MessageScreen';

export function NotFoundView(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <MessageScreen
      icon="sign-direction"
      tone={palette.accent}
      title={t('notFound.title')}
      body={t('notFound.body')}
      actionLabel={t('common.goToKeypad')}
      onAction={openCalculator}
    />
  );
}
