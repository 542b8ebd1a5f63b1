import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';

const SIZE_CLASSES = {
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  callout: 'text-callout',
  footnote: 'text-footnote',
  caption: 'text-caption',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger',
  white: 'text-white',
  black: 'text-black',
};

export type Tone = keyof typeof TONE_CLASSES;

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };

interface Props extends Omit<TextProps, 'style'> {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
  /** Gives digits equal widths, so that a changing number does not jitter. */
  isTabular?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'foreground',
  isTabular = false,
  className = '',
  ...props
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...props}
    />
  );
}
