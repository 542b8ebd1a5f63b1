import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  readonly onBackground: CodegenTypes.EventEmitter<void>;
  readonly onActive: CodegenTypes.EventEmitter<void>;
  /** Starts the events and the cover. Later calls have no effect. */
  startObserving(): void;
  /** Has no effect unless the app is active. */
  revealContent(): void;
  /** Resolves false only if the OS states that no passcode is set, and rejects on any error. */
  hasPasscode(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PrivacyScreen');
