import { Platform } from 'react-native';
import {
  check,
  type PermissionStatus as LibraryStatus,
  openPhotoPicker,
  openSettings,
  PERMISSIONS,
  type Permission,
  request,
} from 'react-native-permissions';
import type { PermissionName, PermissionStatus, Permissions } from '@/types/device';

/** Null means that the platform needs no permission. */
type PermissionTable = Record<PermissionName, Permission | null>;

const IOS_PERMISSIONS: PermissionTable = {
  photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
  microphone: PERMISSIONS.IOS.MICROPHONE,
  speech: PERMISSIONS.IOS.SPEECH_RECOGNITION,
};

const ANDROID_PERMISSIONS: PermissionTable = {
  photos: null,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  speech: null,
};

/** The library's `denied` means that a request can still prompt. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

export function createPermissions(): Permissions {
  const permissions = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;

  return {
    async check(name) {
      const permission = permissions[name];
      return permission ? STATUSES[await check(permission)] : 'granted';
    },
    async request(name) {
      const permission = permissions[name];
      if (!permission) return 'granted';
      const status = STATUSES[await request(permission)];
      // Android could prompt again after a first refusal, but the user did refuse.
      return status === 'undetermined' ? 'denied' : status;
    },
    openSettings: () => openSettings('application'),
    selectMorePhotos: () => openPhotoPicker(),
  };
}
