import { type ReactNode, useEffect, useState } from 'react';
import { MotionView } from '@/components/MotionView';
import { FADE } from '@/theme/effects';

interface Props {
  isVisible: boolean;
  className?: string;
  children: ReactNode;
}

/** Fades `children` in and out. Once hidden they are unmounted, so they cost nothing. */
export function FadeView({ isVisible, className, children }: Props) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isVisible) {
      const timer = setTimeout(() => setIsMounted(false), FADE.duration);
      return () => clearTimeout(timer);
    }
  }, [isVisible]);

  return (
    isMounted && (
      <MotionView
        animate={{ opacity: isVisible ? 1 : 0 }}
        aria-hidden={!isVisible}
        className={className}
        initial={{ opacity: 0 }}
        pointerEvents={isVisible ? 'box-none' : 'none'}
        transition={FADE}
      >
        {children}
      </MotionView>
    )
  );
}
