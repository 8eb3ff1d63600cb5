import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from './hooks/useLocale';
import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress: () => void;
  disabled?: boolean;
}

export function BackButton(props: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const icon = useLocale().direction === 'rtl' ? 'chevron-right' : 'chevron-left';

  return <IconButton icon={icon} label={t('common.back')} {...props} />;
}
