import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { Mode } from '@/domain/calculator';
import type { PermissionKind } from '@/domain/permissions';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

export const MODE_ICONS: Record<Mode, IconName> = {
  Plain: 'calculator-variant-outline',
  Fill: 'gas-station-outline',
  Range: 'gauge',
  Cost: 'receipt-text-outline',
};

export const PERMISSION_ICONS: Record<PermissionKind, IconName> = {
  notifications: 'bell-outline',
  phone: 'phone-outline',
  home: 'home-outline',
};

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon(props: IconProps): ReactNode {
  return <MaterialCommunityIcons {...props} aria-hidden />;
}
