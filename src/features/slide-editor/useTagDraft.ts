import { useDraft } from '@/hooks/useDraft';
import { useStores } from '@/hooks/useStores';
import { getTagDraftKey } from '@/utils/draftKeys';
import { normalizeTagName } from '@/utils/tagName';

/** The tag field's text. A comma ends a tag, and a tag that was refused returns to the field. */
export function useTagDraft(slideId: string) {
  const { drafts, slideActions } = useStores();
  const key = getTagDraftKey(slideId);

  /** Resolves to those of the comma-separated names in `text` that could not be added. */
  async function addTags(text: string): Promise<string[]> {
    const refusedNames: string[] = [];
    for (const name of text.split(',')) {
      if (normalizeTagName(name) !== '' && !(await slideActions.addTag([slideId], name))) {
        refusedNames.push(name.trim());
      }
    }
    return refusedNames;
  }

  const draft = useDraft({
    key,
    storedText: '',
    save: async (text) => (await addTags(text)).length === 0,
    isSavedOnPause: false,
  });

  /** The field is cleared ahead of the write, so that the next tag can be typed at once. */
  async function submitText(finishedText: string, remainingText = ''): Promise<void> {
    draft.setText(remainingText);
    const refusedNames = await addTags(finishedText);
    if (refusedNames.length > 0) {
      draft.setText([...refusedNames, drafts.getText(key)].filter(Boolean).join(', '));
    }
  }

  function changeText(text: string): void {
    const commaIndex = text.lastIndexOf(',');
    if (commaIndex < 0) {
      draft.setText(text);
    } else {
      void submitText(text.slice(0, commaIndex), text.slice(commaIndex + 1).trimStart());
    }
  }

  return { text: draft.text, changeText, submitText, finish: draft.finish };
}
