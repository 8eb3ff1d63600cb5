import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToggledPermissionKind } from '@/domain/permissions';
import { LANGUAGE_NAMES } from '@/i18n';
import { usePermissionStore, useSettingsStore } from '@/state/hooks';

import { Button } from '../Button';
import { useLocale } from '../hooks/useLocale';
import { PERMISSION_ICONS } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Logo } from '../Logo';
import { BlockedPermissionRow } from '../permissions/BlockedPermissionRow';
import { useIsToggleOn } from '../permissions/useIsToggleOn';
import { IllustrationPanel } from './illustrations/IllustrationPanel';
import { StepFrame } from './StepFrame';

export function FinishStep(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const statuses = usePermissionStore((state) => state.statuses);
  const { settings, updateSettings } = useSettingsStore((state) => state);

  return (
    <StepFrame
      illustration={
        <IllustrationPanel watermarkIcon="check-circle-outline">
          <Logo size={120} />
        </IllustrationPanel>
      }
      title={t('welcome.finishTitle')}
      body={t('welcome.finishBody')}
      actions={
        <Button
          label={t('welcome.finish')}
          onPress={() => updateSettings({ onboardingDone: true })}
        />
      }
    >
      <ListGroup>
        <ListRow icon="translate" label={t('settings.language')} value={LANGUAGE_NAMES[language]} />
        <ListRow
          icon="tune-variant"
          label={t('ads.name')}
          value={t(`ads.values.${settings.adConsent}`)}
        />
        {statuses.notifications && <PermissionSummaryRow kind="notifications" />}
        {statuses.phone && <PermissionSummaryRow kind="phone" />}
      </ListGroup>
    </StepFrame>
  );
}

function PermissionSummaryRow({ kind }: { kind: ToggledPermissionKind }): ReactNode {
  const { t } = useTranslation();
  const isBlocked = usePermissionStore((state) => state.statuses[kind] === 'blocked');
  const isOn = useIsToggleOn(kind);
  const areNotificationsOn = useIsToggleOn('notifications');

  if (isBlocked) return <BlockedPermissionRow kind={kind} />;
  return (
    <ListRow
      icon={PERMISSION_ICONS[kind]}
      label={t(`permissions.${kind}.name`)}
      value={t(isOn ? 'common.on' : 'common.off')}
      description={isOn && !areNotificationsOn ? t('settings.needsNotifications') : undefined}
    />
  );
}
