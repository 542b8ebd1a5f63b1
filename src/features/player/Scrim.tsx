import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Darkens the photo behind a bar of controls, and fades out past the bar's inner edge. */
export function Scrim({ edge }: { edge: 'top' | 'bottom' }) {
  const isTop = edge === 'top';
  return (
    <View
      aria-hidden
      className={`absolute inset-x-0 ${isTop ? 'top-0 -bottom-12' : '-top-12 bottom-0'}`}
      pointerEvents="none"
    >
      <Svg height="100%" width="100%">
        <Defs>
          <LinearGradient id={edge} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0} stopColor="black" stopOpacity={0.7} />
            <Stop offset={0.55} stopColor="black" stopOpacity={0.55} />
            <Stop offset={0.8} stopColor="black" stopOpacity={0.18} />
            <Stop offset={1} stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${edge})`} height="100%" width="100%" />
      </Svg>
    </View>
  );
}
