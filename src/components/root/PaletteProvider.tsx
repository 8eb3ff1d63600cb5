import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/state/hooks';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from '@/theme';

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettingsStore((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <PaletteContext value={scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
}
