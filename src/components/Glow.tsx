import { useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '@/theme/ThemeProvider';

const RADIUS = 340;

/** A soft accent light behind the app icon. `centerRatio` is its height on screen, from 0 to 1. */
export function Glow({ centerRatio }: { centerRatio: number }) {
  const gradientId = useId();
  const { primary } = useColors();
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden" pointerEvents="none">
      <Svg height={height} width={width}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={primary} stopOpacity="0.2" />
            <Stop offset="0.5" stopColor={primary} stopOpacity="0.08" />
            <Stop offset="1" stopColor={primary} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Circle cx={width / 2} cy={height * centerRatio} fill={`url(#${gradientId})`} r={RADIUS} />
      </Svg>
    </View>
  );
}
