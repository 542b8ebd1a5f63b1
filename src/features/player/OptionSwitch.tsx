import { useValue } from '@legendapp/state/react';
import type { LucideIcon } from 'lucide-react-native';
import { MenuItem } from '@/components/MenuItem';
import { Toggle } from '@/components/Toggle';
import { useStores } from '@/hooks/useStores';

interface Props {
  setting: 'loopEnabled' | 'shuffleEnabled' | 'panAndZoomEnabled';
  icon: LucideIcon;
  label: string;
  disabledReason?: string;
}

/** A playback option, which is remembered for every show. */
export function OptionSwitch({ setting, icon, label, disabledReason }: Props) {
  const { settings } = useStores();
  const isDisabled = disabledReason !== undefined;
  const isOn = useValue(settings.values$[setting]) && !isDisabled;
  return (
    <MenuItem
      aria-checked={isOn}
      detail={disabledReason}
      disabled={isDisabled}
      icon={icon}
      label={label}
      onPress={() => settings.saveSettings({ [setting]: !isOn })}
      role="switch"
      trailing={<Toggle isDisabled={isDisabled} isOn={isOn} />}
    />
  );
}
