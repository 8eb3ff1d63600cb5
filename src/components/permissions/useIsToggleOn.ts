import { isToggleOn, type ToggledPermissionKind } from '@/domain/permissions';
import { usePermissionStore, useSettingsStore } from '@/state/hooks';

export function useIsToggleOn(kind: ToggledPermissionKind): boolean {
  const statuses = usePermissionStore((state) => state.statuses);
  return useSettingsStore((state) => isToggleOn(kind, state.settings, statuses));
}
