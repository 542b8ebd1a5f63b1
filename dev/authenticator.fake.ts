import type { FakeAppStateMonitor } from './appStateMonitor.fake';
import { type FaultInjector, waitForever } from './faultInjector';
import { createSystemPrompt } from './systemPrompt';

/** `deny` is the user's cancel, `error` a failure or lockout, and `hang` never settles. */
export type AuthenticationResult = 'approve' | 'deny' | 'error' | 'hang';
export type PasscodeState = 'set' | 'removed' | 'error';

export function createFakeAuthenticator(faults: FaultInjector, appState: FakeAppStateMonitor) {
  const prompt = createSystemPrompt<string, AuthenticationResult>();
  faults.subscribeToKill(prompt.abandon);

  const authenticator = {
    prompt,
    passcodeState: 'set' as PasscodeState,
    async authenticate(promptMessage: string): Promise<boolean> {
      if (authenticator.passcodeState === 'removed') {
        throw new Error('authenticate: no passcode is set');
      }
      const result = await prompt.open(promptMessage);
      if (result === 'hang') {
        return waitForever();
      }
      // Face ID delivers its result first and reactivates the app afterwards.
      setTimeout(appState.closeSystemDialog, 0);
      if (result === 'error') {
        throw new Error('authenticate: biometry is locked out');
      }
      return result === 'approve';
    },
    async hasPasscode(): Promise<boolean> {
      if (authenticator.passcodeState === 'error') {
        throw new Error('hasPasscode: the keychain is unavailable');
      }
      return authenticator.passcodeState === 'set';
    },
  };
  return authenticator;
}
