import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app or the open show is locked. They keep their state beneath it. */
export function LockGuard({ children }: { children: ReactNode }) {
  const { authentication, lock, showAccess } = useStores();
  const isLocked = useValue(lock.isLocked);
  const isAppLocked = useValue(lock.state$.isAppLocked);
  const isShowLocked = useValue(lock.state$.isShowLocked);
  const isNoticeVisible = useValue(authentication.isPasscodeNoticeVisible$);
  const isCovered = isLocked || isNoticeVisible;
  const [contentKey, setContentKey] = useState(0);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  function closeLockedShow(): void {
    // Remounting returns to the list without a back animation, which would display the show.
    setContentKey(contentKey + 1);
    showAccess.closeShow();
  }

  return (
    <>
      <View
        aria-hidden={isCovered}
        className="flex-1"
        collapsable={false}
        key={contentKey}
        pointerEvents={isCovered ? 'none' : 'auto'}
        style={{ opacity: isCovered ? 0 : 1 }}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <LockScreen
          message={isAppLocked ? 'Your shows are locked' : 'This show is locked'}
          onClose={isShowLocked ? closeLockedShow : undefined}
          onUnlock={lock.unlock}
        />
      )}
      {!isLocked && isNoticeVisible && (
        <LockScreen
          onClose={() => authentication.closePasscodeNotice(false)}
          onUnlock={() => authentication.closePasscodeNotice(true)}
        />
      )}
    </>
  );
}
