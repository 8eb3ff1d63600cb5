import { PermissionsAndroid, type PermissionStatus as AndroidResult } from 'react-native';

import type { PermissionStatus } from '@/domain/permissions';

import type { SystemPermission } from './systemPermission';

const READ_PHONE_STATE = 'android.permission.READ_PHONE_STATE';

const STATUS_BY_RESULT: Record<AndroidResult, PermissionStatus> = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
};

export const phonePermission: SystemPermission = {
  getStatus: async () => ((await PermissionsAndroid.check(READ_PHONE_STATE)) ? 'granted' : null),
  requestPermission: async () =>
    STATUS_BY_RESULT[await PermissionsAndroid.request(READ_PHONE_STATE)],
};
