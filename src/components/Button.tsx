import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { AppText, type Tone } from './AppText';
import { Icon, useToneColor } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'white' },
  secondary: { className: 'bg-control', tone: 'foreground' },
  surface: { className: 'bg-surface', tone: 'foreground' },
  destructive: { className: 'bg-destructive', tone: 'white' },
  white: { className: 'bg-white', tone: 'black' },
  translucent: { className: 'border border-white/20 bg-white/15', tone: 'white' },
  link: { className: '', tone: 'link' },
  danger: { className: '', tone: 'danger' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZE_CLASSES = {
  large: 'min-h-13 px-5 py-2',
  small: 'min-h-11 px-4 py-1',
  inline: 'min-h-11 min-w-11 py-1',
};

interface Props extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  /** Defaults to `title`. */
  label?: string;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isBusy?: boolean;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
}

export function Button({
  title,
  label = title,
  icon,
  isIconFilled,
  isBusy = false,
  variant = 'primary',
  size = 'large',
  className = '',
  ...props
}: Props) {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const spinnerColor = useToneColor(tone);
  return (
    <Touchable
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full ${SIZE_CLASSES[size]} ${variantClassName} ${className}`}
      label={label}
      {...props}
    >
      {isBusy && <ActivityIndicator color={spinnerColor} />}
      {icon && !isBusy && (
        <Icon icon={icon} isFilled={isIconFilled} size={isIconFilled ? 16 : 20} tone={tone} />
      )}
      <AppText
        className="shrink text-center"
        size={size === 'large' ? 'body' : 'callout'}
        tone={tone}
        weight="semibold"
      >
        {title}
      </AppText>
    </Touchable>
  );
}
