import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionKind } from '@/domain/permissions';
import { usePermissionStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { Icon, PERMISSION_ICONS } from '../Icon';
import { ListRow } from '../ListRow';

export function BlockedPermissionRow({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const unblockPermission = usePermissionStore((state) => state.unblockPermission);

  return (
    <ListRow
      icon={PERMISSION_ICONS[kind]}
      label={t(`permissions.${kind}.name`)}
      callToAction={t('permissions.openSystemSettings')}
      accessory={<Icon name="open-in-new" size={20} color={accent.strong} />}
      onPress={() => unblockPermission(kind)}
    />
  );
}
