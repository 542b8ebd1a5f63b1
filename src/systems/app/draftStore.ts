import { observable } from '@legendapp/state';

/** Resolves to true once `text` is stored, and reports its own failure to the user. */
export type SaveText = (text: string) => Promise<boolean | null>;

interface Draft {
  text: string;
  save: SaveText;
  /** The write of `text` that is under way or has succeeded. */
  result?: ReturnType<SaveText>;
}

/** Text that is being typed. A draft outlives its field until it is saved, so a failure loses none. */
export function createDraftStore() {
  const texts$ = observable<Record<string, string | undefined>>({});
  const drafts = new Map<string, Draft>();

  function setDraft(key: string, text: string, save: SaveText): void {
    drafts.set(key, { text, save });
    texts$[key]?.set(text);
  }

  /** Writes each text once, unless the write fails. */
  async function saveDraft(key: string): Promise<boolean> {
    const draft = drafts.get(key);
    if (!draft) {
      return true;
    }
    draft.result ??= draft.save(draft.text);
    if (await draft.result) {
      return true;
    }
    draft.result = undefined;
    return false;
  }

  function discardDraft(key: string): void {
    drafts.delete(key);
    texts$[key]?.delete();
  }

  /** Saves the draft and deletes it, so that its field displays the stored text again. */
  async function finishDraft(key: string): Promise<void> {
    const draft = drafts.get(key);
    if (draft && (await saveDraft(key)) && drafts.get(key) === draft) {
      discardDraft(key);
    }
  }

  return {
    getText: (key: string): string | undefined => texts$[key]?.get(),
    setDraft,
    saveDraft,
    finishDraft,
    discardDraft,
  };
}
