import type { PermissionKind, PermissionStatus } from '@/domain/permissions';
import type { KeyValueStorage } from '@/services';

type Refusal = 'denied' | 'blocked';

const KEY_PREFIX = 'tanksum.permissionRefusal.';

/** Resolves with null when no refusal is stored or `storage` cannot be read. */
export async function loadRefusal(
  storage: KeyValueStorage,
  kind: PermissionKind,
): Promise<Refusal | null> {
  const storedValue = await storage.getItem(KEY_PREFIX + kind).catch(() => null);
  return isRefusal(storedValue) ? storedValue : null;
}

/** Stores `status` if it is a refusal, and removes the stored refusal otherwise. Never rejects. */
export async function updateRefusal(
  storage: KeyValueStorage,
  kind: PermissionKind,
  status: PermissionStatus,
): Promise<void> {
  const key = KEY_PREFIX + kind;
  try {
    await (isRefusal(status) ? storage.setItem(key, status) : storage.removeItem(key));
  } catch {
    // Without the stored refusal the primer offers Allow again, so a failed write is harmless.
  }
}

function isRefusal(value: string | null): value is Refusal {
  return value === 'denied' || value === 'blocked';
}
