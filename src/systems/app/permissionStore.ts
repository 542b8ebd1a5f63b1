import { observable } from '@legendapp/state';
import type { SettingsStore } from '@/systems/settings/settingsStore';
import type { PermissionName, PermissionStatus, Permissions } from '@/types/device';
import type { ToastStore } from './toastStore';

const PERMISSION_NAMES: readonly PermissionName[] = ['photos', 'microphone', 'speech'];

export type PermissionStore = ReturnType<typeof createPermissionStore>;

export function createPermissionStore(
  permissions: Permissions,
  settings: SettingsStore,
  toasts: ToastStore,
) {
  const statuses$ = observable<Record<PermissionName, PermissionStatus>>({
    photos: 'undetermined',
    microphone: 'undetermined',
    speech: 'undetermined',
  });

  function getStatus(name: PermissionName): PermissionStatus {
    const status = statuses$[name].get();
    const isRefused = name === 'microphone' && settings.values$.microphoneRefused.get();
    return status === 'undetermined' && isRefused ? 'denied' : status;
  }

  async function storeStatus(name: PermissionName, status: PermissionStatus): Promise<void> {
    statuses$[name].set(status);
    if (name === 'microphone' && status !== 'undetermined') {
      await settings.cacheSettings({ microphoneRefused: status === 'denied' });
    }
  }

  /** A failed check keeps the last known status. */
  async function refreshStatuses(): Promise<void> {
    await Promise.allSettled(
      PERMISSION_NAMES.map(async (name) => storeStatus(name, await permissions.check(name))),
    );
  }

  /** Prompts only if the OS still allows it. */
  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await permissions.request(name);
    await storeStatus(name, status);
    return status;
  }

  async function openSettings(): Promise<void> {
    await toasts.runOrShowError("Couldn't open Settings", () => permissions.openSettings());
  }

  return { getStatus, refreshStatuses, requestPermission, openSettings };
}
