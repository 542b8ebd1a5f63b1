import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';
import { TagChip } from '@/components/TagChip';
import { useTagSuggestions } from '@/hooks/useTagSuggestions';

interface Props {
  text: string;
  excludedNames: readonly string[];
  onSelect: (name: string) => void;
}

/** A single line, so that it fits between the tag field and the keyboard. */
export function TagSuggestions({ text, excludedNames, onSelect }: Props) {
  const names = useTagSuggestions(text, excludedNames);
  if (names.length === 0) {
    return null;
  }
  return (
    <View className="mt-1 border-divider border-t pt-1">
      <ScrollView
        contentContainerClassName="gap-2 px-4"
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {/* Keyed by index, so that a double tap cannot also add the name that moves up. */}
        {names.map((name, index) => (
          <TagChip
            icon={Plus}
            key={index}
            label={`Add tag ${name}`}
            name={name}
            onPress={() => onSelect(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
