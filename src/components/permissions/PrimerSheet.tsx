import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionKind } from '@/domain/permissions';
import { usePermissionStore } from '@/state/hooks';

import { BottomSheet } from '../BottomSheet';
import { ButtonGroup } from '../ButtonGroup';
import { PERMISSION_ICONS } from '../Icon';
import { SheetHeader } from '../SheetHeader';
import { PrimerActions } from './PrimerActions';
import { PrimerDetails } from './PrimerDetails';
import { useIsToggleOn } from './useIsToggleOn';

interface PrimerSheetProps {
  kind: PermissionKind;
  onOpenPrimer: (kind: PermissionKind) => void;
  onClose: () => void;
}

export function PrimerSheet({ kind, onOpenPrimer, onClose }: PrimerSheetProps): ReactNode {
  const { t } = useTranslation();
  const requestPermission = usePermissionStore((state) => state.requestPermission);
  const areNotificationsOn = useIsToggleOn('notifications');

  async function allowPermission(): Promise<void> {
    const status = await requestPermission(kind);
    if (status === null) return;
    // Phone access is of no use without notifications, so their primer follows it.
    if (kind === 'phone' && status === 'granted' && !areNotificationsOn)
      onOpenPrimer('notifications');
    else onClose();
  }

  return (
    <BottomSheet onClose={onClose}>
      <SheetHeader
        icon={PERMISSION_ICONS[kind]}
        title={t(`permissions.${kind}.title`)}
        body={t(`permissions.${kind}.body`)}
      />
      <PrimerDetails kind={kind} />
      <ButtonGroup>
        <PrimerActions kind={kind} onAllow={allowPermission} onSkip={onClose} />
      </ButtonGroup>
    </BottomSheet>
  );
}
