import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustrationPanel } from './IllustrationPanel';
import { PERMISSION_ICONS } from '../../Icon';
import { NotificationCard } from '../../NotificationCard';

export function AfterCallIllustration(): ReactNode {
  const { t } = useTranslation();

  return (
    <IllustrationPanel watermarkIcon={PERMISSION_ICONS.phone}>
      <NotificationCard
        title={t('afterCall.title')}
        body={t('afterCall.body')}
        actionLabel={t('afterCall.action')}
      />
    </IllustrationPanel>
  );
}
