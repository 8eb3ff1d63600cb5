import {
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
} from 'expo-notifications';

import type { PermissionStatus } from '@/domain/permissions';

import type { SystemPermission } from './systemPermission';

/**
 * The notification channel exists before any request: `AfterCallService.setConfiguration` creates
 * it at launch, under its translated name.
 */
export const notificationPermission: SystemPermission = {
  getStatus: async () => mapResponse(await getPermissionsAsync()),
  requestPermission: async () => mapResponse(await requestPermissionsAsync()) ?? 'denied',
};

function mapResponse(response: NotificationPermissionsStatus): PermissionStatus | null {
  const { status, canAskAgain, ios } = response;

  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) {
    return 'granted';
  }
  if (status === 'undetermined') {
    return 'notAsked';
  }
  // Android 13+ reports denied with canAskAgain both before the first request and after a refusal.
  return canAskAgain ? null : 'blocked';
}
