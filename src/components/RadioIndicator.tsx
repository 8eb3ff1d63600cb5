import type { ReactNode } from 'react';

import { usePalette } from '@/theme';

import { Icon } from './Icon';

export function RadioIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  const palette = usePalette();

  return isChecked ? (
    <Icon name="check-circle" size={24} color={palette.accent.strong} />
  ) : (
    <Icon name="circle-outline" size={24} color={palette.secondaryText} />
  );
}
