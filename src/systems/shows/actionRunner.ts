import type { ToastStore } from '@/systems/app/toastStore';
import type { SubscriptionStore } from '@/systems/subscription/subscriptionStore';
import type { SlideRemoval } from './slideRemoval';

export type ActionRunner = ReturnType<typeof createActionRunner>;

/** Runs the user's actions. Each resolves to null if it failed or the paywall was declined. */
export function createActionRunner(
  removal: SlideRemoval,
  subscription: SubscriptionStore,
  toasts: ToastStore,
) {
  /** For deleting and locking, which never need a subscription. */
  function runFreeAction<Result>(
    errorMessage: string,
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    removal.commitPendingRemoval();
    return toasts.runOrShowError(errorMessage, work);
  }

  /** For creating and editing. */
  async function runPaidAction<Result>(
    errorMessage: string,
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    return (await subscription.requireEntitlement()) ? runFreeAction(errorMessage, work) : null;
  }

  return { runFreeAction, runPaidAction };
}
