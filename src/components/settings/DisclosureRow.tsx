import type { ReactNode } from 'react';

import { usePalette } from '@/theme';

import { useLocale } from '../hooks/useLocale';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

/** A row that opens a sheet or a screen. */
export function DisclosureRow(props: ListRowProps): ReactNode {
  const palette = usePalette();
  const chevron = useLocale().direction === 'rtl' ? 'chevron-left' : 'chevron-right';

  return (
    <ListRow
      accessory={<Icon name={chevron} size={22} color={palette.secondaryText} />}
      {...props}
    />
  );
}
