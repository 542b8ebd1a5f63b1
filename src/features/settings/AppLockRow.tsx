import { useValue } from '@legendapp/state/react';
import Lock from 'lucide-react-native/icons/lock';
import { Toggle } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/hooks/useStores';
import { PASSCODE_REQUIRED_MESSAGE } from '@/systems/lock/authenticationStore';
import { SettingsRow } from './SettingsRow';

export function AppLockRow() {
  const { authentication, lock, services, settings } = useStores();
  const isEnabled = useValue(settings.values$.appLockEnabled);
  const isPasscodeMissing = useValue(authentication.isPasscodeMissing$);
  const detail = isPasscodeMissing ? PASSCODE_REQUIRED_MESSAGE : 'Face or passcode to open';

  async function toggleAppLock(): Promise<void> {
    if (await lock.setAppLockEnabled(!isEnabled)) {
      services.haptics.trigger('success');
    }
  }

  return (
    <Touchable
      accessibilityHint={detail}
      aria-checked={isEnabled}
      disabled={isPasscodeMissing}
      isDimmedWhenDisabled={false}
      label="App lock"
      onPress={toggleAppLock}
      role="switch"
    >
      <SettingsRow detail={detail} icon={Lock} title="App lock">
        <Toggle isDisabled={isPasscodeMissing} isOn={isEnabled} />
      </SettingsRow>
    </Touchable>
  );
}
