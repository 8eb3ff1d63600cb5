import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionKind } from '@/domain/permissions';
import { useWelcomeStore } from '@/state/hooks';

import { PrimerActions } from '../permissions/PrimerActions';
import { PrimerDetails } from '../permissions/PrimerDetails';
import { AfterCallIllustration } from './illustrations/AfterCallIllustration';
import { HomeIllustration } from './illustrations/HomeIllustration';
import { NotificationIllustration } from './illustrations/NotificationIllustration';
import { StepFrame } from './StepFrame';

const ILLUSTRATIONS: Record<PermissionKind, ReactNode> = {
  notifications: <NotificationIllustration />,
  phone: <AfterCallIllustration />,
  home: <HomeIllustration />,
};

export function PrimerStep({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation();
  const allowPermission = useWelcomeStore((state) => state.allowPermission);
  const completeStep = useWelcomeStore((state) => state.completeStep);

  return (
    <StepFrame
      illustration={ILLUSTRATIONS[kind]}
      title={t(`permissions.${kind}.title`)}
      body={t(`permissions.${kind}.body`)}
      actions={
        <PrimerActions
          kind={kind}
          onAllow={() => allowPermission(kind)}
          onSkip={() => completeStep(kind)}
        />
      }
    >
      <PrimerDetails kind={kind} />
    </StepFrame>
  );
}
