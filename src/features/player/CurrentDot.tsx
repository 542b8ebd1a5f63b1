import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { useSlideProgress } from './useSlideProgress';

const WIDTH = 26;
const FILL_STYLE = { flex: 1, backgroundColor: 'white' };

interface Props {
  playback: PlaybackController;
  slideId: string;
}

/** The current slide's dot: a bar that fills as the slide plays. */
export function CurrentDot({ playback, slideId }: Props) {
  const progress = useSlideProgress(playback, slideId);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * WIDTH }],
  }));
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-white/35" style={{ width: WIDTH }}>
      <Animated.View style={[FILL_STYLE, progressStyle]} />
    </View>
  );
}
