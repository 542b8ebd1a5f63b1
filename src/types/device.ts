export type Unsubscribe = () => void;

export type PermissionName = 'photos' | 'microphone' | 'speech';

/** `undetermined` means that a request can still prompt. */
export type PermissionStatus = 'granted' | 'limited' | 'undetermined' | 'denied';

export interface Permissions {
  /**
   * Android needs neither `photos` nor `speech` and reports both as granted. It reports a refused
   * `microphone` as `undetermined`; only `request` returns `denied` there.
   */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Lets the user extend limited photo access. Rejects under any other status. */
  selectMorePhotos(): Promise<void>;
}

export interface Authenticator {
  /**
   * Prompts for biometrics with passcode fallback. Resolves false on cancel and rejects on failure
   * or lockout. A prompt started around backgrounding may never settle.
   */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Resolves false only on a definite answer from the OS, and rejects on any error. */
  hasPasscode(): Promise<boolean>;
}

/**
 * `background`: the app really left the screen, which a face prompt or permission dialog does not
 * cause. `active`: the app is interactive again, with or without a preceding `background`.
 */
export type AppStateEvent = 'background' | 'active';

export interface AppStateMonitor {
  subscribe(listener: (event: AppStateEvent) => void): Unsubscribe;
  /** Removes the app-switcher cover. Call it after each `active` event has rendered. */
  revealContent(): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export type HapticType = 'tick' | 'impact' | 'success';

export interface Haptics {
  trigger(type: HapticType): void;
}

export interface Accessibility {
  isScreenReaderEnabled(): Promise<boolean>;
  subscribeToScreenReader(listener: (isEnabled: boolean) => void): Unsubscribe;
  announce(message: string): void;
  /** The system text size as a multiplier. */
  getFontScale(): number;
}

/** Android's back button. */
export interface BackButton {
  /** The latest listener runs first, and consumes the press by returning true. */
  subscribe(listener: () => boolean): Unsubscribe;
  /** What the button does on the first screen. */
  leaveApp(): void;
}
