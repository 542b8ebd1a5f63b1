import { observable, when } from '@legendapp/state';
import type { AppStateStore } from '@/systems/app/appStateStore';
import type { Authenticator } from '@/types/device';
import { UserFacingError } from '@/utils/UserFacingError';

/** How long after an approval the app may return to the foreground for it to still count. */
const APPROVAL_TIMEOUT_MS = 1000;

export const PASSCODE_REQUIRED_MESSAGE = 'Set a passcode on this device to use locks';

export type AuthenticationStore = ReturnType<typeof createAuthenticationStore>;

/** The one authentication check that every lock goes through. */
export function createAuthenticationStore(authenticator: Authenticator, appState: AppStateStore) {
  /** True only on a definite answer from the OS. */
  const isPasscodeMissing$ = observable(false);
  /** Whether an action is waiting for the user to read that locks need a passcode. */
  const isPasscodeNoticeVisible$ = observable(false);
  let resolvePasscodeNotice: ((isAccepted: boolean) => void) | null = null;
  let attemptCount = 0;

  async function refreshPasscodeStatus(): Promise<boolean> {
    const isMissing = !(await authenticator.hasPasscode().catch(() => true));
    isPasscodeMissing$.set(isMissing);
    return isMissing;
  }

  async function assertPasscode(): Promise<void> {
    if (await refreshPasscodeStatus()) {
      throw new UserFacingError(PASSCODE_REQUIRED_MESSAGE);
    }
  }

  function closePasscodeNotice(isAccepted: boolean): void {
    resolvePasscodeNotice?.(isAccepted);
    resolvePasscodeNotice = null;
    isPasscodeNoticeVisible$.set(false);
  }

  function showPasscodeNotice(): Promise<boolean> {
    closePasscodeNotice(false);
    isPasscodeNoticeVisible$.set(true);
    return new Promise((resolve) => {
      resolvePasscodeNotice = resolve;
    });
  }

  /** Shows the system prompt. A newer attempt voids an older one, which may never settle. */
  async function promptUser(promptMessage: string): Promise<boolean> {
    attemptCount += 1;
    const attemptNumber = attemptCount;
    if (!(await authenticator.authenticate(promptMessage).catch(() => false))) {
      return false;
    }
    // An approval that arrives as the user leaves must not let the next person in. Some Android
    // passcode prompts cover the app, and report just before it returns.
    const approvedAtMs = Date.now();
    await when(appState.isForeground$);
    return attemptNumber === attemptCount && Date.now() - approvedAtMs < APPROVAL_TIMEOUT_MS;
  }

  /** Without a device passcode nothing can be verified, so the user is told and may continue. */
  async function authenticate(promptMessage: string): Promise<boolean> {
    return (await refreshPasscodeStatus()) ? showPasscodeNotice() : promptUser(promptMessage);
  }

  appState.onBackground(() => closePasscodeNotice(false));

  return {
    isPasscodeMissing$,
    isPasscodeNoticeVisible$,
    refreshPasscodeStatus,
    assertPasscode,
    closePasscodeNotice,
    promptUser,
    authenticate,
  };
}
