import type { Settings } from './settings';

export const PERMISSION_KINDS = ['notifications', 'phone', 'home'] as const;
export const PERMISSION_STATUSES = ['notAsked', 'granted', 'denied', 'blocked'] as const;

/** `home` is granted while Android does not restrict the app's background use. */
export type PermissionKind = (typeof PERMISSION_KINDS)[number];
export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

/** A permission that does not apply on this device has no entry. */
export type PermissionState = Partial<Record<PermissionKind, PermissionStatus>>;

/** The setting that each permission gates. Home access has no toggle. */
export const PERMISSION_TOGGLES = {
  notifications: 'notificationsEnabled',
  phone: 'afterCallEnabled',
} as const;

export type ToggledPermissionKind = keyof typeof PERMISSION_TOGGLES;

/** A toggle is on only while its setting is on and its permission is granted. */
export function isToggleOn(
  kind: ToggledPermissionKind,
  settings: Settings,
  permissions: PermissionState,
): boolean {
  return settings[PERMISSION_TOGGLES[kind]] && permissions[kind] === 'granted';
}

export function isAfterCallCardEnabled(settings: Settings, permissions: PermissionState): boolean {
  return (
    isToggleOn('notifications', settings, permissions) && isToggleOn('phone', settings, permissions)
  );
}

export function isHomeAccessRestricted({ home }: PermissionState): boolean {
  return home !== undefined && home !== 'granted';
}

export function isHomeAccessNeeded(permissions: PermissionState): boolean {
  return permissions.phone === 'granted' && isHomeAccessRestricted(permissions);
}
