import { useValue } from '@legendapp/state/react';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Glow } from '@/components/Glow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useStores } from '@/hooks/useStores';

const FAILURE_MESSAGE = 'Not unlocked, try again';
const NO_PASSCODE_MESSAGE =
  'Locks need a passcode, and this device no longer has one. They apply again as soon as you set one.';

interface Props {
  /** The explanation replaces it while the device has no passcode. */
  message?: string;
  onUnlock: () => void;
  onClose?: () => void;
}

export function LockScreen({ message, onUnlock, onClose }: Props) {
  const { authentication, lock, services } = useStores();
  const isPasscodeMissing = useValue(authentication.isPasscodeMissing$);
  const hasFailed = useValue(lock.state$.hasFailed);
  const isShort = useIsShortWindow();
  useBackButton(true, onClose ?? services.backButton.leaveApp);

  useEffect(() => {
    if (hasFailed) {
      services.accessibility.announce(FAILURE_MESSAGE);
    }
  }, [hasFailed, services]);

  return (
    <View aria-modal className="absolute inset-0">
      <Screen backdrop={<Glow centerRatio={0.38} />}>
        <ScrollContent className="items-center">
          <View className="max-w-dialog grow items-center justify-center px-2 py-4">
            <AppIcon size={isShort ? 64 : 104} />
            <AppText className="mt-5" role="heading" size="title" weight="semibold">
              Stillroom
            </AppText>
            <AppText className="mt-1 text-center" size="callout" tone="muted">
              {isPasscodeMissing ? NO_PASSCODE_MESSAGE : message}
            </AppText>
          </View>
          <View className="w-full max-w-dialog gap-2 px-2">
            <View className="min-h-7">
              {hasFailed && (
                <AppText className="text-center" size="callout" tone="danger">
                  {FAILURE_MESSAGE}
                </AppText>
              )}
            </View>
            {isPasscodeMissing ? (
              <Button onPress={onUnlock} title="Continue" />
            ) : (
              <Button icon={ScanFace} onPress={onUnlock} title="Unlock" />
            )}
            {onClose && <Button onPress={onClose} title="Close" variant="link" />}
          </View>
        </ScrollContent>
      </Screen>
    </View>
  );
}
