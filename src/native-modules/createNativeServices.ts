import type { Services } from '@/types/services';
import { createAccessibility } from './accessibility';
import { createAppStateMonitor } from './appStateMonitor';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createAuthenticator } from './authenticator';
import { BlurView } from './BlurView';
import { createBackButton } from './backButton';
import { createBilling } from './billing';
import { createDatabase } from './database';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createPermissions } from './permissions';
import { createPhotoLibrary } from './photoLibrary';
import { createRecognizer } from './recognizer';

export function createNativeServices(): Services {
  return {
    database: createDatabase(),
    fileSystem: createFileSystem(),
    photoLibrary: createPhotoLibrary(),
    permissions: createPermissions(),
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    recognizer: createRecognizer(),
    authenticator: createAuthenticator(),
    appStateMonitor: createAppStateMonitor(),
    billing: createBilling(),
    keepAwake: createKeepAwake(),
    haptics: createHaptics(),
    accessibility: createAccessibility(),
    backButton: createBackButton(),
    BlurView,
  };
}
