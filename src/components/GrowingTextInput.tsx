import type { ComponentProps } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { AppTextInput } from './AppTextInput';

interface Props extends Omit<ComponentProps<typeof AppTextInput>, 'className'> {
  /** The font, size and padding classes. */
  textClassName: string;
}

/** One paragraph that wraps and is always fully visible. Return ends the editing. */
export function GrowingTextInput(props: Props) {
  return (
    <View>
      {/* An invisible copy sets the height, in the same frame as the text changes. */}
      <Text
        aria-hidden
        className={`opacity-0 ${props.textClassName}`}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // Android's default strategy for Text breaks lines differently from an input.
        textBreakStrategy="simple"
      >
        {`${props.value || props.placeholder} `}
      </Text>
      <AppTextInput
        className="absolute inset-0 overflow-hidden"
        multiline
        // A hardware keyboard's Enter key.
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Enter' && Keyboard.dismiss()}
        returnKeyType="done"
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        textAlignVertical="top"
        {...props}
      />
    </View>
  );
}
