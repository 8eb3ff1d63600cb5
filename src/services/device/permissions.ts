import { Linking, Platform } from 'react-native';

import { PERMISSION_KINDS, type PermissionKind, type PermissionStatus } from '@/domain/permissions';
import type { KeyValueStorage, PermissionService } from '@/services';

import { homePermission } from './homePermission';
import { notificationPermission } from './notificationPermission';
import { phonePermission } from './phonePermission';
import { loadRefusal, updateRefusal } from './refusalStorage';
import type { SystemPermission } from './systemPermission';

const SYSTEM_PERMISSIONS: Record<PermissionKind, SystemPermission> = {
  notifications: notificationPermission,
  phone: phonePermission,
  home: homePermission,
};

/**
 * `storage` holds the last refusal of each permission, because Android reports a refusal only in
 * the answer to a request. A grant is never stored: the system can revoke it at any time.
 */
export function createDevicePermissionService(storage: KeyValueStorage): PermissionService {
  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    const status = await SYSTEM_PERMISSIONS[kind].getStatus();
    if (status === null) {
      return (await loadRefusal(storage, kind)) ?? 'notAsked';
    }
    await updateRefusal(storage, kind, status);
    return status;
  }

  async function requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    const status = await SYSTEM_PERMISSIONS[kind].requestPermission();
    await updateRefusal(storage, kind, status);
    return status;
  }

  return {
    // Every permission serves the after-call card, which exists only on Android.
    applicableKinds: Platform.OS === 'android' ? PERMISSION_KINDS : [],
    getStatus,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
  };
}
