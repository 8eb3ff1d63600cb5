import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isToggleOn, type PermissionKind } from '@/domain/permissions';
import { usePermissionStore, useSettingsStore } from '@/state/hooks';

import { Button } from '../Button';

interface PrimerActionsProps {
  kind: PermissionKind;
  onAllow: () => void;
  /** Leaves the primer without making a request. */
  onSkip: () => void;
}

export function PrimerActions({ kind, onAllow, onSkip }: PrimerActionsProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const { statuses, pendingKind, unblockPermission } = usePermissionStore((state) => state);
  const status = statuses[kind];
  const isPending = pendingKind !== null;

  const isFeatureOn = kind === 'home' ? status === 'granted' : isToggleOn(kind, settings, statuses);
  if (isFeatureOn) return <Button label={t('common.continue')} onPress={onSkip} />;

  return (
    <>
      {status === 'blocked' ? (
        <Button
          icon="open-in-new"
          label={t('permissions.openSystemSettings')}
          disabled={isPending}
          onPress={() => unblockPermission(kind)}
        />
      ) : (
        <Button
          label={t(status === 'granted' ? 'permissions.turnOn' : 'permissions.allow')}
          isBusy={isPending}
          disabled={isPending}
          onPress={onAllow}
        />
      )}
      <Button
        variant="tinted"
        label={t('permissions.notNow')}
        disabled={isPending}
        onPress={onSkip}
      />
    </>
  );
}
