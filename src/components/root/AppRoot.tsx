import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Stores } from '@/state/stores';

import { AppProviders } from './AppProviders';

const routeContext = require.context('../../../app');

// `RootNavigator` hides the splash screen once the first frame can have the right theme and font.
void preventAutoHideAsync();

interface AppRootProps {
  stores: Stores;
  /** Drawn over every screen. */
  children?: ReactNode;
}

export function AppRoot({ stores, children }: AppRootProps): ReactNode {
  return (
    <AppProviders stores={stores}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
