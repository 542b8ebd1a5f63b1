import type { PermissionName, PermissionStatus } from '@/types/device';
import type { FakeAppStateMonitor } from './appStateMonitor.fake';
import type { FakePlatform } from './platform';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;
export type FakePermissions = ReturnType<typeof createFakePermissions>;

export function createFakePermissions(platform: FakePlatform, appState: FakeAppStateMonitor) {
  const statuses: PermissionStatuses = {
    photos: 'granted',
    microphone: 'granted',
    speech: 'granted',
  };
  const dialogAnswers: PermissionStatuses = { ...statuses };

  function getStatus(name: PermissionName): PermissionStatus {
    return platform === 'android' && name !== 'microphone' ? 'granted' : statuses[name];
  }

  const permissions = {
    /** The state in the system settings. */
    statuses,
    /** What the user chooses when an `undetermined` permission is requested. */
    dialogAnswers,
    requestedNames: [] as PermissionName[],
    openSettingsCount: 0,
    selectMorePhotosCount: 0,
    getStatus,
    async check(name: PermissionName): Promise<PermissionStatus> {
      const status = getStatus(name);
      return platform === 'android' && status === 'denied' ? 'undetermined' : status;
    },
    async request(name: PermissionName) {
      permissions.requestedNames.push(name);
      if (getStatus(name) === 'undetermined') {
        statuses[name] = dialogAnswers[name];
        appState.closeSystemDialog();
      }
      return getStatus(name);
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
    async selectMorePhotos() {
      if (getStatus('photos') !== 'limited') {
        throw new Error(`selectMorePhotos: status is ${getStatus('photos')}, not limited`);
      }
      permissions.selectMorePhotosCount += 1;
    },
  };
  return permissions;
}
