import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GrowingTextInput } from '@/components/GrowingTextInput';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useDraft } from '@/hooks/useDraft';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import { normalizeTitle } from '@/systems/shows/showRules';
import { MAX_TITLE_LENGTH, type ShowSummary } from '@/types/entities';
import { getTitleDraftKey } from '@/utils/draftKeys';
import { countCodePoints } from '@/utils/text';

/** A longer title is set in the smaller size, so that it leaves room for the slides. */
const MAX_LARGE_TITLE_LENGTH = 32;

/** The title, which turns into a field when tapped. */
export function ShowTitle({ show }: { show: ShowSummary }) {
  const { showActions, subscription } = useStores();
  const [isEditing, setIsEditing] = useState(false);
  // An emptied title reverts to this one, not to a remnant that a pause in deleting has saved.
  const [originalTitle, setOriginalTitle] = useState(show.title);
  const draft = useDraft({
    key: getTitleDraftKey(show.id),
    storedText: show.title,
    save: (text) => showActions.renameShow(show.id, normalizeTitle(text) || originalTitle),
  });
  const title = normalizeTitle(draft.text) || originalTitle;
  const hasLargeText = useHasLargeText();
  const isLarge = !hasLargeText && countCodePoints(title) <= MAX_LARGE_TITLE_LENGTH;

  async function beginEditing(): Promise<void> {
    if (await subscription.requireEntitlement()) {
      setOriginalTitle(show.title);
      setIsEditing(true);
    }
  }

  function endEditing(): void {
    draft.finish();
    setIsEditing(false);
  }

  if (isEditing) {
    return (
      <View className="min-h-11 justify-center">
        <GrowingTextInput
          autoFocus
          label="Title"
          maxCodePoints={MAX_TITLE_LENGTH}
          onBlur={endEditing}
          onChangeText={(text) => draft.setText(text.replaceAll('\n', ' '))}
          placeholder={originalTitle}
          selectTextOnFocus
          textClassName={`py-0 pr-7 pl-0 font-semibold ${isLarge ? 'text-title' : 'text-heading'}`}
          value={draft.text}
        />
      </View>
    );
  }
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-2"
      label={`Rename ${title}`}
      onPress={beginEditing}
    >
      <AppText
        className="shrink"
        role="heading"
        size={isLarge ? 'title' : 'heading'}
        weight="semibold"
      >
        {title}
      </AppText>
      <View>
        <Icon icon={Pencil} tone="muted" />
      </View>
    </Touchable>
  );
}
