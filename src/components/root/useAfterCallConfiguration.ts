import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isAfterCallCardEnabled } from '@/domain/permissions';
import { usePermissionStore, useSettingsStore, useStores } from '@/state/hooks';
import { ignoreRejection } from '@/state/ignoreRejection';

/** Sends the after-call card's enabled flag and translated text at launch and on each change. */
export function useAfterCallConfiguration(): void {
  const { t } = useTranslation();
  const { afterCall } = useStores().services;
  const { settings, isLoaded: areSettingsLoaded } = useSettingsStore((state) => state);
  const { statuses, isLoaded: areStatusesLoaded } = usePermissionStore((state) => state);
  const isStateLoaded = areSettingsLoaded && areStatusesLoaded;
  const enabled = isAfterCallCardEnabled(settings, statuses);

  useEffect(() => {
    if (!isStateLoaded) return;
    ignoreRejection(
      afterCall.setConfiguration({
        enabled,
        channelName: t('afterCall.channelName'),
        title: t('afterCall.title'),
        body: t('afterCall.body'),
        actionLabel: t('afterCall.action'),
      }),
    );
  }, [afterCall, enabled, isStateLoaded, t]);
}
