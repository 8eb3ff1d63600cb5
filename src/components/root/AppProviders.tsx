import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StoresContext } from '@/state/hooks';
import type { Stores } from '@/state/stores';

import { LocalizationProvider } from './LocalizationProvider';
import { PaletteProvider } from './PaletteProvider';

interface AppProvidersProps {
  stores: Stores;
  children: ReactNode;
}

export function AppProviders({ stores, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <StoresContext value={stores}>
        <PaletteProvider>
          <LocalizationProvider>{children}</LocalizationProvider>
        </PaletteProvider>
      </StoresContext>
    </GestureHandlerRootView>
  );
}
