import type { LucideIcon } from 'lucide-react-native';
import { useColors } from '@/theme/ThemeProvider';
import type { Tone } from './AppText';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

export function useToneColor(tone: Tone): string {
  const colors = useColors();
  return tone === 'white' || tone === 'black' ? tone : colors[tone];
}

export function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled = false }: Props) {
  const color = useToneColor(tone);
  return (
    <Glyph
      aria-hidden
      color={color}
      fill={isFilled ? color : 'none'}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
}
