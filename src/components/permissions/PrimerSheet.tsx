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

interface PrimerSheetProps {
  kind: PermissionKind;
  onClose: () => void;
}

export function PrimerSheet({ kind, onClose }: PrimerSheetProps): ReactNode {
  const { t } = useTranslation();
  const requestPermission = usePermissionStore((state) => state.requestPermission);

  async function allowPermission(): Promise<void> {
    if ((await requestPermission(kind)) !== null) onClose();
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
