import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isHomeAccessNeeded,
  PERMISSION_TOGGLES,
  type PermissionKind,
  type ToggledPermissionKind,
} from '@/domain/permissions';
import { usePermissionStore, useSettingsStore } from '@/state/hooks';

import { PERMISSION_ICONS } from '../Icon';
import { ListGroup } from '../ListGroup';
import type { ListRowProps } from '../ListRow';
import { BlockedPermissionRow } from '../permissions/BlockedPermissionRow';
import { useIsToggleOn } from '../permissions/useIsToggleOn';
import { SectionTitle } from '../SectionTitle';
import { DisclosureRow } from './DisclosureRow';
import { SwitchRow } from './SwitchRow';

interface AfterCallSectionProps {
  onOpenPrimer: (kind: PermissionKind) => void;
}

/** Lists only the permissions that apply on this device, and is absent when none does. */
export function AfterCallSection({ onOpenPrimer }: AfterCallSectionProps): ReactNode {
  const { t } = useTranslation();
  const statuses = usePermissionStore((state) => state.statuses);
  const areNotificationsOn = useIsToggleOn('notifications');
  const isAfterCallOn = useIsToggleOn('phone');

  function describeAfterCall(): string {
    if (statuses.phone !== 'granted') return t('settings.needsPhone');
    return t(areNotificationsOn ? 'settings.afterCallDescription' : 'settings.needsNotifications');
  }

  if (!statuses.notifications && !statuses.phone) return null;
  return (
    <>
      <SectionTitle>{t('settings.afterCall')}</SectionTitle>
      <ListGroup>
        {statuses.notifications && (
          <PermissionSwitchRow kind="notifications" onOpenPrimer={onOpenPrimer} />
        )}
        {statuses.phone && (
          <PermissionSwitchRow
            kind="phone"
            description={describeAfterCall()}
            onOpenPrimer={onOpenPrimer}
          />
        )}
        {isAfterCallOn && isHomeAccessNeeded(statuses) && (
          <DisclosureRow
            icon={PERMISSION_ICONS.home}
            label={t('permissions.home.name')}
            callToAction={t('settings.homeDescription')}
            onPress={() => onOpenPrimer('home')}
          />
        )}
      </ListGroup>
    </>
  );
}

interface PermissionSwitchRowProps
  extends AfterCallSectionProps, Pick<ListRowProps, 'description'> {
  kind: ToggledPermissionKind;
}

function PermissionSwitchRow({
  kind,
  onOpenPrimer,
  ...rowProps
}: PermissionSwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const status = usePermissionStore((state) => state.statuses[kind]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const isOn = useIsToggleOn(kind);

  function changeToggle(nextIsOn: boolean): void {
    if (status === 'granted') updateSettings({ [PERMISSION_TOGGLES[kind]]: nextIsOn });
    else onOpenPrimer(kind);
  }

  if (status === 'blocked') return <BlockedPermissionRow kind={kind} />;
  return (
    <SwitchRow
      icon={PERMISSION_ICONS[kind]}
      label={t(`permissions.${kind}.name`)}
      isOn={isOn}
      onChange={changeToggle}
      {...rowProps}
    />
  );
}
