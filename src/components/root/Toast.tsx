import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EXPRESSION_LENGTH } from '@/domain/calculator';
import { useToastStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { TopBar } from '../TopBar';

export function Toast(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const message = useToastStore((state) => state.message);

  if (message === null) return null;
  return (
    <TopBar
      icon={message === 'copied' ? 'check' : 'information-outline'}
      message={t(`toasts.${message}`, { limit: MAX_EXPRESSION_LENGTH })}
      color={palette.text}
    />
  );
}
