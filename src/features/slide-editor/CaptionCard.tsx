import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GrowingTextInput } from '@/components/GrowingTextInput';
import { useDraft } from '@/hooks/useDraft';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import { MAX_CAPTION_LENGTH, type Slide } from '@/types/entities';
import { getCaptionDraftKey } from '@/utils/draftKeys';
import { countCodePoints } from '@/utils/text';

export function CaptionCard({ slide }: { slide: Slide }) {
  const { slideActions } = useStores();
  const hasLargeText = useHasLargeText();
  const draft = useDraft({
    key: getCaptionDraftKey(slide.id),
    storedText: slide.caption,
    save: (text) => slideActions.setCaption(slide.id, text),
  });
  const length = countCodePoints(draft.text);

  return (
    <View className={`rounded-card bg-surface ${hasLargeText ? '' : 'flex-row items-end'}`}>
      <View className={hasLargeText ? '' : 'flex-1'}>
        <GrowingTextInput
          label="Caption"
          maxCodePoints={MAX_CAPTION_LENGTH}
          onBlur={draft.finish}
          onChangeText={draft.setText}
          placeholder="Add a caption"
          textClassName="py-4 pr-2 pl-4 font-regular text-body"
          value={draft.text}
        />
      </View>
      <AppText
        aria-label={`${length} of ${MAX_CAPTION_LENGTH} characters`}
        className="pr-4 pb-4 text-right"
        isTabular
        size="footnote"
        tone={length >= MAX_CAPTION_LENGTH ? 'danger' : 'muted'}
      >
        {`${length}/${MAX_CAPTION_LENGTH}`}
      </AppText>
    </View>
  );
}
