import { ObservableHint, observable } from '@legendapp/state';
import { UserFacingError } from '@/utils/UserFacingError';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
  /** Runs when the toast goes away for any reason other than its action. */
  onExpire?: () => void;
}

export type ToastStore = ReturnType<typeof createToastStore>;

/** One toast at a time: a new one replaces the current one. */
export function createToastStore() {
  const current$ = observable(ObservableHint.opaque<{ toast: Toast | null }>({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function replaceToast(toast: Toast | null): Toast | null {
    clearTimeout(timer);
    const previousToast = current$.peek().toast;
    current$.set(ObservableHint.opaque({ toast }));
    return previousToast;
  }

  function dismissToast(): void {
    replaceToast(null)?.onExpire?.();
  }

  function showToast(toast: Toast): void {
    replaceToast(toast)?.onExpire?.();
    const durationMs = toast.action || toast.isError ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    timer = setTimeout(dismissToast, durationMs);
  }

  function showError(message: string): void {
    showToast({ message, isError: true });
  }

  /** Resolves to the result of `work`, or to null after showing an error toast. */
  async function runOrShowError<Result>(
    errorMessage: string,
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await work();
    } catch (error) {
      showError(error instanceof UserFacingError ? error.message : errorMessage);
      return null;
    }
  }

  return {
    getToast: (): Toast | null => current$.get().toast,
    showToast,
    showError,
    dismissToast,
    runToastAction: (): void => replaceToast(null)?.action?.run(),
    runOrShowError,
    dispose: (): void => clearTimeout(timer),
  };
}
