import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { AppTextInput } from '@/components/AppTextInput';
import { TagChip } from '@/components/TagChip';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';
import { TagSuggestions } from './TagSuggestions';
import { useTagDraft } from './useTagDraft';

/** Longer than one tag: a list can be pasted, and an overlong tag is refused rather than cut. */
const MAX_INPUT_LENGTH = 200;
const MIN_INPUT_WIDTH = 96;
/** Pressing a suggestion can blur the field first, which must not add the half-typed name. */
const BLUR_DELAY_MS = 400;

export function TagCard({ slide }: { slide: Slide }) {
  const { slideActions } = useStores();
  const { text, changeText, submitText, finish } = useTagDraft(slide.id);
  const fontScale = useFontScale();
  const input = useRef<TextInput>(null);
  const [focusState, setFocusState] = useState<'focused' | 'blurring' | 'blurred'>('blurred');

  useEffect(() => {
    if (focusState === 'blurring') {
      const timer = setTimeout(() => {
        setFocusState('blurred');
        finish();
      }, BLUR_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [finish, focusState]);

  function addSuggestion(name: string): void {
    input.current?.focus();
    void submitText(name);
  }

  return (
    <View className="rounded-card bg-surface py-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2 px-4">
        {/* Keyed by index, so that a double tap cannot also remove the tag that moves up. */}
        {slide.tagNames.map((name, index) => (
          <TagChip
            icon={X}
            key={index}
            label={`Remove tag ${name}`}
            name={name}
            onPress={() => slideActions.removeTag(slide.id, name)}
          />
        ))}
        <AppTextInput
          autoCapitalize="none"
          autoCorrect={false}
          className="min-h-11 grow p-0"
          label="Add a tag"
          maxCodePoints={MAX_INPUT_LENGTH}
          onBlur={() => setFocusState('blurring')}
          onChangeText={changeText}
          onFocus={() => setFocusState('focused')}
          onSubmitEditing={() => submitText(text)}
          placeholder="Add a tag"
          ref={input}
          returnKeyType="done"
          style={{ width: MIN_INPUT_WIDTH * fontScale }}
          // Return keeps the keyboard for the next tag, and closes it on an empty field.
          submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
          value={text}
        />
      </View>
      {(focusState !== 'blurred' || text !== '') && (
        <TagSuggestions
          excludedNames={slide.tagNames}
          key={slide.id}
          onSelect={addSuggestion}
          text={text}
        />
      )}
    </View>
  );
}
