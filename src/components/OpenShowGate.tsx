import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { useStores } from '@/hooks/useStores';
import { Screen } from './Screen';

/** Renders a show's screen only while the show that it was opened for is the open show. */
export function OpenShowGate({ children }: { children: ReactNode }) {
  const { openShow } = useStores();
  const [initialShowId] = useState(openShow.getShowId);
  const isOpen = useValue(() => initialShowId !== null && openShow.getShow()?.id === initialShowId);
  return isOpen ? children : <Screen />;
}
