import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AD_CONSENT_ANSWERS } from '@/domain/settings';
import { useAdStore, useSettingsStore, useWelcomeStore } from '@/state/hooks';

import { Button } from '../Button';
import { FeatureList } from '../FeatureList';
import { BannerIllustration } from './illustrations/BannerIllustration';
import { StepFrame } from './StepFrame';

export function AdConsentStep(): ReactNode {
  const { t } = useTranslation();
  const savedAnswer = useSettingsStore((state) => state.settings.adConsent);
  const chooseConsent = useAdStore((state) => state.chooseConsent);
  const completeStep = useWelcomeStore((state) => state.completeStep);

  const actions = AD_CONSENT_ANSWERS.map((answer) => (
    <Button
      key={answer}
      variant="tinted"
      label={t(`ads.answers.${answer}`)}
      icon={answer === savedAnswer ? 'check' : undefined}
      aria-selected={answer === savedAnswer}
      onPress={() => {
        chooseConsent(answer);
        completeStep('adConsent');
      }}
    />
  ));

  return (
    <StepFrame
      illustration={<BannerIllustration />}
      title={t('ads.title')}
      body={t('ads.body')}
      showsPolicyLink
      actions={actions}
    >
      <FeatureList
        features={[
          { icon: 'lock-outline', text: t('ads.neverUsed') },
          { icon: 'tune-variant', text: t('ads.changeLater') },
        ]}
      />
    </StepFrame>
  );
}
