import type { ComponentType } from 'react';
import type { AudioPlayer, AudioRecorder, Recognizer } from './audio';
import type { Billing } from './billing';
import type {
  Accessibility,
  AppStateMonitor,
  Authenticator,
  BackButton,
  Haptics,
  KeepAwake,
  Permissions,
} from './device';
import type { PhotoLibrary } from './photoLibrary';
import type { Database, FileSystem } from './storage';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  database: Database;
  fileSystem: FileSystem;
  photoLibrary: PhotoLibrary;
  permissions: Permissions;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  recognizer: Recognizer;
  authenticator: Authenticator;
  appStateMonitor: AppStateMonitor;
  billing: Billing;
  keepAwake: KeepAwake;
  haptics: Haptics;
  accessibility: Accessibility;
  backButton: BackButton;
  /** Fills its parent and blurs what lies behind it. Decoration only: it may draw no blur. */
  BlurView: ComponentType;
}
