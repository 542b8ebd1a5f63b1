import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type AudioClient = 'player' | 'recorder' | 'recognizer';

/** Owns the iOS audio session and the Android audio focus, which the three clients share. */
export interface Spec extends TurboModule {
  /**
   * Pauses other apps' audio and configures the device for `client`. Call it before each start or
   * resume, since an interruption deactivates the session. Rejects during a call.
   */
  activate(client: AudioClient): Promise<void>;
  /** Other apps' audio resumes after the last client. Does nothing if `client` is inactive. */
  deactivate(client: AudioClient): void;
  /** Keeps the events coming while no client is active, without pausing other apps' audio. */
  setMonitoringEnabled(isEnabled: boolean): void;
  /** Rejects if the file at `path` is not readable audio. */
  getDurationMs(path: string): Promise<number>;
  /** A call or another app took the audio. One call can fire it more than once. */
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
  readonly onHeadphonesDisconnect: CodegenTypes.EventEmitter<void>;
}

export const NativeAudioSession = TurboModuleRegistry.getEnforcing<Spec>('AudioSession');
