import { useValue } from '@legendapp/state/react';
import { PASSCODE_REQUIRED_MESSAGE } from '@/systems/lock/authenticationStore';
import type { ShowSummary } from '@/types/entities';
import { useStores } from './useStores';

/** `disabledReason` is set while the device has no passcode, without which no lock works. */
export function useShowLock({ id, isLocked }: Pick<ShowSummary, 'id' | 'isLocked'>) {
  const { authentication, services, showActions } = useStores();
  const isPasscodeMissing = useValue(authentication.isPasscodeMissing$);

  async function toggleLock(): Promise<void> {
    if (await showActions.setShowLocked(id, !isLocked)) {
      services.haptics.trigger('success');
    }
  }

  return { toggleLock, disabledReason: isPasscodeMissing ? PASSCODE_REQUIRED_MESSAGE : undefined };
}
