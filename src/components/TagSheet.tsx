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
  /** Receives the normalized name, after the sheet has closed. */
  onSubmit: (name: string) => void;
}

/** Asks for one tag name, typed or chosen from the suggestions. */
export function TagSheet({ title, submitTitle, onSubmit }: Props) {
  const overlay = useOverlay();
  const [text, setText] = useState('');
  const suggestions = useTagSuggestions(text);

  function submitName(input: string): void {
    const name = normalizeTagName(input);
    if (name !== '') {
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
          onChangeText={(input) =>
            input.includes(',') ? submitName(input.replaceAll(',', ' ')) : setText(input)
          }
          onSubmitEditing={() => submitName(text)}
          placeholder="Tag name"
          returnKeyType="done"
          value={text}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((name) => (
            <TagChip key={name} label={name} name={name} onPress={() => submitName(name)} />
          ))}
        </View>
        <Button
          disabled={normalizeTagName(text) === ''}
          onPress={() => submitName(text)}
          title={submitTitle}
        />
      </View>
    </Sheet>
  );
}
