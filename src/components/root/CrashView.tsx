import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/theme';

import { MessageScreen } from './MessageScreen';
import { SystemBars } from './SystemBars';

/** The root error boundary. The stores live outside React, so trying again loses no state. */
export function CrashView({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <>
      <MessageScreen
        icon="car-wrench"
        tone={palette.danger}
        title={t('crash.title')}
        body={t('crash.body')}
        actionLabel={t('crash.tryAgain')}
        onAction={retry}
      />
      <SystemBars />
    </>
  );
}
