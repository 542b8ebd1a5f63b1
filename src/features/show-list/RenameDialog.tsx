import { useState } from 'react';
import { AppTextInput } from '@/components/AppTextInput';
import { Dialog } from '@/components/Dialog';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { normalizeTitle } from '@/systems/shows/showRules';
import { MAX_TITLE_LENGTH, type ShowSummary } from '@/types/entities';
import { getTitleDraftKey } from '@/utils/draftKeys';

export function RenameDialog({ show }: { show: ShowSummary }) {
  const { drafts, showActions } = useStores();
  const overlay = useOverlay();
  const [text, setText] = useState(show.title);

  // After a failure the dialog stays open, so that the typed title is not lost.
  async function saveTitle(): Promise<void> {
    const title = normalizeTitle(text);
    if (title === '' || title === show.title || (await showActions.renameShow(show.id, title))) {
      // A title that the editor failed to save must not replace this one later.
      drafts.discardDraft(getTitleDraftKey(show.id));
      overlay.dismiss();
    }
  }

  return (
    <Dialog confirmTitle="Save" onConfirm={saveTitle} staysOpen title="Rename show">
      <AppTextInput
        autoFocus
        className="mt-2 min-h-12 rounded-cover bg-control px-4"
        label="Title"
        maxCodePoints={MAX_TITLE_LENGTH}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
        placeholder={show.title}
        returnKeyType="done"
        selectTextOnFocus
        value={text}
      />
    </Dialog>
  );
}
