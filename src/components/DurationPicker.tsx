import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { View } from 'react-native';
import { useColors, useScheme } from '@/theme/ThemeProvider';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/types/entities';
import { clampDurationSec } from '@/utils/duration';
import { formatCount } from '@/utils/format';
import { AppText } from './AppText';
import { DurationStepper } from './DurationStepper';

interface Props {
  durationSec: number;
  /** `isFinal` is false while the slider is being dragged. */
  onChange: (durationSec: number, isFinal: boolean) => void;
}

/** A stepper for exact values above a slider for large changes. */
export function DurationPicker({ durationSec, onChange }: Props) {
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const isSliding = useRef(false);

  function handleSlidingComplete(value: number): void {
    isSliding.current = false;
    onChange(clampDurationSec(value), true);
  }

  return (
    <View className="select-none">
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText>Duration</AppText>
        <DurationStepper durationSec={durationSec} onChange={(value) => onChange(value, true)} />
      </View>
      <Slider
        accessibilityLabel="Duration"
        accessibilityRole="adjustable"
        accessible
        aria-valuetext={formatCount(durationSec, 'second')}
        maximumTrackTintColor={colors.control}
        maximumValue={MAX_DURATION_SEC}
        minimumTrackTintColor={colors.primary}
        minimumValue={MIN_DURATION_SEC}
        onSlidingComplete={handleSlidingComplete}
        onSlidingStart={() => {
          isSliding.current = true;
        }}
        // A screen reader changes the value without sliding.
        onValueChange={(value) => onChange(clampDurationSec(value), !isSliding.current)}
        step={1}
        style={{ height: 44 }}
        tapToSeek
        thumbTintColor={isDark ? colors.foreground : colors.primary}
        value={durationSec}
      />
    </View>
  );
}
