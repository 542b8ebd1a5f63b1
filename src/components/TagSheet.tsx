import { useState } from 'react';
import { View } from 'react-native';
import { useOverlay } from '@/hooks/useOverlay';
import { useTagSuggestions } from '@/hooks/useTagSuggestions';
import { MAX_TAG_LENGTH } from '@/types/entities';
import { normalizeTagName } from '@/utils/tagName';
import { AppTextInput } from './AppTextInput';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TagChip } from './TagChip';

interface Props {
  title: string;
  submitTitle: string;
  /** Runs for each normalized name: pasted text can hold several. */
  onSubmit: (name: string) => void;
}

/** Asks for a tag name, typed or chosen from the suggestions. */
export function TagSheet({ title, submitTitle, onSubmit }: Props) {
  const overlay = useOverlay();
  const [text, setText] = useState('');
  const suggestions = useTagSuggestions(text);

  function submitNames(input: string): void {
    for (const name of input.split(',').map(normalizeTagName).filter(Boolean)) {
      overlay.dismiss();
      onSubmit(name);
    }
  }

  return (
    <Sheet title={title}>
      <View className="gap-2 px-4 pb-2">
        <AppTextInput
          autoCapitalize="none"
          className="min-h-12 rounded-cover bg-control px-4"
          label="Tag name"
          maxCodePoints={MAX_TAG_LENGTH}
          onChangeText={(input) => (input.includes(',') ? submitNames(input) : setText(input))}
          onSubmitEditing={() => submitNames(text)}
          placeholder="Tag name"
          returnKeyType="done"
          value={text}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((name) => (
            <TagChip key={name} label={name} name={name} onPress={() => submitNames(name)} />
          ))}
        </View>
        <Button
          disabled={normalizeTagName(text) === ''}
          onPress={() => submitNames(text)}
          title={submitTitle}
        />
      </View>
    </Sheet>
  );
}
