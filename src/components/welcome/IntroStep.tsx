import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isHomeAccessRestricted, PERMISSION_KINDS } from '@/domain/permissions';
import { usePermissionStore, useWelcomeStore } from '@/state/hooks';

import { Button } from '../Button';
import { FeatureList, type Feature } from '../FeatureList';
import { PERMISSION_ICONS } from '../Icon';
import { HelpersIllustration } from './illustrations/HelpersIllustration';
import { StepFrame } from './StepFrame';

export function IntroStep(): ReactNode {
  const { t } = useTranslation();
  const statuses = usePermissionStore((state) => state.statuses);
  const completeStep = useWelcomeStore((state) => state.completeStep);

  const upcomingPermissions = PERMISSION_KINDS.filter((kind) =>
    kind === 'home' ? isHomeAccessRestricted(statuses) : statuses[kind] !== undefined,
  );
  const features: Feature[] =
    upcomingPermissions.length > 0
      ? upcomingPermissions.map((kind) => ({
          icon: PERMISSION_ICONS[kind],
          text: t(`permissions.${kind}.intro`),
        }))
      : [
          { icon: 'cloud-off-outline', text: t('welcome.introOffline') },
          { icon: 'shield-check-outline', text: t('welcome.introNoPermissions') },
        ];

  return (
    <StepFrame
      illustration={<HelpersIllustration />}
      title={t('welcome.introTitle')}
      body={t('welcome.introBody')}
      showsPolicyLink
      actions={<Button label={t('common.continue')} onPress={() => completeStep('intro')} />}
    >
      <FeatureList features={features} />
    </StepFrame>
  );
}
