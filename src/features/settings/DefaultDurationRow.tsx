import { useValue } from '@legendapp/state/react';
import Timer from 'lucide-react-native/icons/timer';
import { useWindowDimensions, View } from 'react-native';
import { DurationStepper } from '@/components/DurationStepper';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import { SettingsRow } from './SettingsRow';

/** The narrowest screen, at the default text size, on which the stepper fits beside the title. */
const MIN_INLINE_WIDTH = 360;

export function DefaultDurationRow() {
  const { settings } = useStores();
  const durationSec = useValue(settings.values$.defaultDurationSec);
  const isInline = useWindowDimensions().width / useFontScale() >= MIN_INLINE_WIDTH;
  const stepper = (
    <DurationStepper
      durationSec={durationSec}
      onChange={(defaultDurationSec) => settings.saveSettings({ defaultDurationSec })}
    />
  );

  return (
    <>
      <SettingsRow icon={Timer} title="Default slide duration">
        {isInline && <View className="-mr-2 -ml-3">{stepper}</View>}
      </SettingsRow>
      {!isInline && <View className="pb-2 pl-14">{stepper}</View>}
    </>
  );
}
