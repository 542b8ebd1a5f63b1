import { useValue } from '@legendapp/state/react';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { NarrationController } from '@/systems/narration/narrationController';
import type { Narration } from '@/types/entities';
import { formatDuration } from '@/utils/format';

interface Props {
  narration: Narration;
  controller: NarrationController;
}

export function NarrationPlayback({ narration, controller }: Props) {
  const isPlaying = useValue(controller.isPlaying$);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.value}%` }));
  const { durationMs } = narration;

  useEffect(() => {
    // The bar reports a position, so Reduce Motion must not make it jump to the end.
    const config = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.value = isPlaying ? withTiming(1, config) : 0;
  }, [durationMs, isPlaying, progress]);

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={isPlaying ? Square : Play}
        iconSize={16}
        isIconFilled
        label={isPlaying ? 'Stop narration' : 'Play narration'}
        onPress={isPlaying ? controller.stopAudio : () => controller.startPreview(narration)}
        variant="primary"
      />
      <View className="h-1 flex-1 overflow-hidden rounded-full bg-control">
        <Animated.View style={fillStyle}>
          <View className="h-1 rounded-full bg-link" />
        </Animated.View>
      </View>
      <AppText isTabular size="footnote" tone="muted">
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}
