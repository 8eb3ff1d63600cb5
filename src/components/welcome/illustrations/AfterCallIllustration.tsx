import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/theme';

import { IllustrationPanel } from './IllustrationPanel';
import { IconBox } from '../../IconBox';
import { NotificationCard } from '../../NotificationCard';

export function AfterCallIllustration(): ReactNode {
  const { t } = useTranslation();
  const { accent, onStrong } = usePalette();

  return (
    <IllustrationPanel watermarkIcon="clock-outline">
      <IconBox
        icon="phone-hangup-outline"
        size={56}
        tone={{ strong: onStrong, tint: accent.strong }}
      />
      <NotificationCard
        title={t('afterCall.title')}
        body={t('afterCall.body')}
        actionLabel={t('afterCall.action')}
      />
    </IllustrationPanel>
  );
}
