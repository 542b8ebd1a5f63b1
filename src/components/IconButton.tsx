import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_TARGET_SIZE = 44;

const VARIANTS = {
  surface: { className: 'bg-surface', tone: 'foreground' },
  control: { className: 'bg-control', tone: 'foreground' },
  primary: { className: 'bg-primary', tone: 'white' },
  white: { className: 'bg-white', tone: 'black' },
  overPhoto: { className: 'border border-white/15 bg-neutral-900/70', tone: 'white' },
  plain: { className: '', tone: 'muted' },
} satisfies Record<string, { className: string; tone: Tone }>;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  iconSize?: number;
  isIconFilled?: boolean;
  /** The diameter of the circle. The touch target is never smaller than 44 points. */
  size?: number;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  iconSize = 20,
  isIconFilled,
  size = MIN_TARGET_SIZE,
  variant = 'surface',
  className = '',
  ...props
}: Props) {
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Touchable className={`min-h-11 min-w-11 items-center justify-center ${className}`} {...props}>
      <View
        className={`items-center justify-center rounded-full ${variantClassName}`}
        style={{ width: size, height: size }}
      >
        <Icon icon={icon} isFilled={isIconFilled} size={iconSize} tone={tone} />
      </View>
    </Touchable>
  );
}
