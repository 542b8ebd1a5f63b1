import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/types/entities';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  durationSec: number;
  onChange: (durationSec: number) => void;
}

export function DurationStepper({ durationSec, onChange }: Props) {
  const buttonProps = { iconSize: 16, isRepeatable: true, size: 36, variant: 'control' } as const;
  return (
    <View className="flex-row items-center">
      <IconButton
        {...buttonProps}
        disabled={durationSec <= MIN_DURATION_SEC}
        icon={Minus}
        label="Decrease duration"
        onPress={() => onChange(durationSec - 1)}
      />
      <AppText aria-live="polite" className="min-w-10 text-center" isTabular weight="semibold">
        {`${durationSec} s`}
      </AppText>
      <IconButton
        {...buttonProps}
        disabled={durationSec >= MAX_DURATION_SEC}
        icon={Plus}
        label="Increase duration"
        onPress={() => onChange(durationSec + 1)}
      />
    </View>
  );
}
