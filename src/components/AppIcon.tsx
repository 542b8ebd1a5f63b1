import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The drawing in assets/app-icon.svg. */
export function AppIcon({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden height={size} viewBox="0 0 120 120" width={size}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" x2="1" y1="0" y2="1">
          <Stop offset="0" stopColor="#2b9bff" />
          <Stop offset="1" stopColor="#0a4fc4" />
        </LinearGradient>
      </Defs>
      <Rect fill={`url(#${gradientId})`} height="120" rx="27" width="120" />
      <Rect fill="#fff" height="20" opacity="0.3" rx="6" width="40" x="40" y="22" />
      <Rect fill="#fff" height="20" opacity="0.5" rx="7" width="54" x="33" y="29" />
      <Rect fill="#fff" height="60" rx="11" width="68" x="26" y="37" />
      <Circle cx="60" cy="61" fill="#1670de" r="9" />
      <Path d="M56 66h8l3 16H53z" fill="#1670de" />
    </Svg>
  );
}
