import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, usePalette } from '@/theme';

/** A plain card. */
export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const { surface, shadow } = usePalette();

  return (
    <View
      style={[{ backgroundColor: surface, borderRadius: RADII.card, boxShadow: shadow }, style]}
      {...viewProps}
    />
  );
}
