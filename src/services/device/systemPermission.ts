import type { PermissionStatus } from '@/domain/permissions';

/** One permission, as the operating system reports it. */
export interface SystemPermission {
  /** Null when the permission is missing and the system does not say whether it was refused. */
  getStatus(): Promise<PermissionStatus | null>;
  /** Settles when the system prompt closes. */
  requestPermission(): Promise<PermissionStatus>;
}
