import { LockSwitch } from '@/components/LockSwitch';
import { useShowLock } from '@/hooks/useShowLock';
import type { ShowSummary } from '@/types/entities';

export function ShowLockSwitch({ show }: { show: ShowSummary }) {
  const { toggleLock, disabledReason } = useShowLock(show);
  return (
    <LockSwitch
      disabledReason={disabledReason}
      isOn={show.isLocked}
      label="Lock this show"
      onToggle={toggleLock}
    />
  );
}
