import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useOverlay } from '@/hooks/useOverlay';
import { AppText } from './AppText';
import { Button } from './Button';
import { OverlayPanel } from './OverlayPanel';

interface Props {
  title: string;
  message?: string;
  confirmTitle: string;
  isDestructive?: boolean;
  /** The dialog closes first, unless `staysOpen` leaves that to the caller. */
  onConfirm: () => void;
  staysOpen?: boolean;
  children?: ReactNode;
}

/** A question with Cancel and one action, to pass to `useOverlay().present`. */
export function Dialog(props: Props) {
  const { title, message, confirmTitle, isDestructive, onConfirm, staysOpen, children } = props;
  const overlay = useOverlay();

  function handleConfirm(): void {
    if (!staysOpen) {
      overlay.dismiss();
    }
    onConfirm();
  }

  return (
    <OverlayPanel
      className="mb-4 w-11/12 max-w-dialog rounded-sheet"
      justifyContent="center"
      travelDistance={24}
    >
      <ScrollView
        bounces={false}
        contentContainerClassName="gap-2 p-5"
        keyboardShouldPersistTaps="handled"
      >
        <AppText role="heading" size="heading" weight="semibold">
          {title}
        </AppText>
        {message && (
          <AppText size="callout" tone="muted">
            {message}
          </AppText>
        )}
        {children}
        <View className="mt-3 flex-row flex-wrap gap-3">
          <Button className="grow" onPress={overlay.dismiss} title="Cancel" variant="secondary" />
          <Button
            className="grow"
            onPress={handleConfirm}
            title={confirmTitle}
            variant={isDestructive ? 'destructive' : 'primary'}
          />
        </View>
      </ScrollView>
    </OverlayPanel>
  );
}
