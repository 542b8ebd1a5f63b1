import { observable, observe } from '@legendapp/state';
import type { AppStateStore } from '@/systems/app/appStateStore';
import type { ToastStore } from '@/systems/app/toastStore';
import type { SettingsStore } from '@/systems/settings/settingsStore';
import type { OpenShowStore } from '@/systems/shows/openShowStore';
import type { AuthenticationStore } from './authenticationStore';

interface Dependencies {
  appState: AppStateStore;
  authentication: AuthenticationStore;
  openShow: OpenShowStore;
  settings: SettingsStore;
  toasts: ToastStore;
}

/** Decides when the lock screen covers the app. */
export function createLockStore(dependencies: Dependencies) {
  const { appState, authentication, openShow, settings, toasts } = dependencies;
  const state$ = observable({
    isAppLocked: settings.values$.appLockEnabled.peek(),
    isShowLocked: false,
    hasFailed: false,
  });
  let attemptCount = 0;

  function engageLocks(): void {
    state$.assign({
      isAppLocked: settings.values$.appLockEnabled.peek(),
      isShowLocked: openShow.getShow()?.isLocked ?? false,
      hasFailed: false,
    });
  }

  appState.onBackground(engageLocks);
  // A lock that was committed while the app was in the background applies on return.
  appState.onForeground(engageLocks);

  // A lock ends with its reason. A prompt that covers the app engages the very lock that it was
  // shown to remove, and the lock screen's Close closes the show.
  observe(() => {
    if (!settings.values$.appLockEnabled.get()) {
      state$.isAppLocked.set(false);
    }
    if (!openShow.getShow()?.isLocked) {
      state$.isShowLocked.set(false);
    }
  });

  /** Runs from the lock screen's button. One authentication clears both locks. */
  async function unlock(): Promise<void> {
    attemptCount += 1;
    const attemptNumber = attemptCount;
    const isNoticeVisible = authentication.isPasscodeMissing$.peek();
    state$.hasFailed.set(false);

    const isPasscodeMissing = await authentication.refreshPasscodeStatus();
    if (isPasscodeMissing && !isNoticeVisible) {
      // The lock screen now explains that locks need a passcode, and offers Continue.
      return;
    }
    if (isPasscodeMissing || (await authentication.promptUser('Unlock Stillroom'))) {
      state$.assign({ isAppLocked: false, isShowLocked: false });
    } else if (attemptNumber === attemptCount) {
      state$.hasFailed.set(true);
    }
  }

  async function setAppLockEnabled(appLockEnabled: boolean): Promise<boolean | null> {
    return toasts.runOrShowError("Couldn't change the app lock", async () => {
      if (appLockEnabled) {
        await authentication.assertPasscode();
      }
      const promptMessage = `Turn ${appLockEnabled ? 'on' : 'off'} the app lock`;
      return (
        (await authentication.authenticate(promptMessage)) &&
        settings.saveSettings({ appLockEnabled })
      );
    });
  }

  return {
    state$,
    isLocked: (): boolean => state$.isAppLocked.get() || state$.isShowLocked.get(),
    unlock,
    setAppLockEnabled,
  };
}
