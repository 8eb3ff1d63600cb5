import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWelcomeSteps, type WelcomeStep } from '@/domain/welcome';
import { usePermissionStore, useWelcomeStore } from '@/state/hooks';

import { BackButton } from '../BackButton';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useContentInsets } from '../hooks/useContentInsets';
import { Screen } from '../Screen';
import { StorageFaultBar } from '../StorageFaultBar';
import { AdConsentStep } from './AdConsentStep';
import { FinishStep } from './FinishStep';
import { IntroStep } from './IntroStep';
import { LanguageStep } from './LanguageStep';
import { PrimerStep } from './PrimerStep';
import { StepProgress } from './StepProgress';
import { StepTransition } from './StepTransition';

export function WelcomeView(): ReactNode {
  const { paddingHorizontal } = useContentInsets();
  const { step, lastOffset, goBack } = useWelcomeStore((state) => state);
  const { statuses, pendingKind } = usePermissionStore((state) => state);
  const steps = listWelcomeSteps(step, statuses);
  const stepIndex = steps.indexOf(step);
  useAndroidBackButton(stepIndex > 0 ? goBack : null);

  return (
    <Screen>
      <View style={[styles.header, { paddingHorizontal }]}>
        {stepIndex > 0 && <BackButton disabled={pendingKind !== null} onPress={goBack} />}
        <StepProgress stepNumber={stepIndex + 1} stepCount={steps.length} />
      </View>
      <StepTransition key={step} isForward={lastOffset === 1}>
        <StepContent step={step} />
      </StepTransition>
      <StorageFaultBar />
    </Screen>
  );
}

function StepContent({ step }: { step: WelcomeStep }): ReactNode {
  switch (step) {
    case 'language':
      return <LanguageStep />;
    case 'adConsent':
      return <AdConsentStep />;
    case 'intro':
      return <IntroStep />;
    case 'finish':
      return <FinishStep />;
    default:
      return <PrimerStep kind={step} />;
  }
}

const styles = StyleSheet.create({
  header: { height: 60, flexDirection: 'row', alignItems: 'center', gap: 14 },
});
