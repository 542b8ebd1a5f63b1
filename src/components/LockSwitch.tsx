import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  /** Disables the switch and explains why. */
  disabledReason?: string;
  onToggle: () => void;
}

export function LockSwitch({ label, isOn, disabledReason, onToggle }: Props) {
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      accessibilityHint={disabledReason}
      aria-checked={isOn}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-surface px-4 py-2"
      disabled={isDisabled}
      isDimmedWhenDisabled={false}
      label={label}
      onPress={onToggle}
      role="switch"
    >
      <Icon icon={Lock} size={18} />
      <View className="flex-1">
        <AppText>{label}</AppText>
        {isDisabled && (
          <AppText size="footnote" tone="muted">
            {disabledReason}
          </AppText>
        )}
      </View>
      <Toggle isDisabled={isDisabled} isOn={isOn} />
    </Touchable>
  );
}
