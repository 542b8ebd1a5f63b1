import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { useColors, useScheme } from '@/theme/ThemeProvider';
import { truncateCodePoints } from '@/utils/text';

interface Props extends Omit<TextInputProps, 'maxLength' | 'onChangeText'> {
  label: string;
  /** The platforms' own `maxLength` counts UTF-16 units and can split a character. */
  maxCodePoints: number;
  onChangeText: (text: string) => void;
  /** The font and size classes. */
  textClassName?: string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  maxCodePoints,
  onChangeText,
  textClassName = 'font-regular text-body',
  className = '',
  ...props
}: Props) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      className={`min-w-0 text-foreground outline-none ${textClassName} ${className}`}
      cursorColor={colors.link}
      disableFullscreenUI
      importantForAutofill="no"
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onChangeText={(text) => onChangeText(truncateCodePoints(text, maxCodePoints))}
      placeholderTextColor={colors.muted}
      {...props}
    />
  );
}
