import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { SaveText } from '@/systems/app/draftStore';
import { useStores } from './useStores';

const SAVE_DELAY_MS = 600;

interface Options {
  /** Identifies the edited value across screens. */
  key: string;
  storedText: string;
  save: SaveText;
  /** False if a pause in typing does not mean that the text is complete. */
  isSavedOnPause?: boolean;
}

/**
 * The text of a field that saves itself: after a pause in typing, when `key` changes, and when the
 * screen or the app is left. The field calls `finish` on blur.
 */
export function useDraft({ key, storedText, save, isSavedOnPause = true }: Options) {
  const { appState, drafts, subscription } = useStores();
  const text = useValue(() => drafts.getText(key)) ?? storedText;
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function setText(newText: string): void {
    drafts.setDraft(key, newText, save);
    clearTimeout(saveTimer.current);
    if (!subscription.isEntitled()) {
      void subscription.requireEntitlement();
    } else if (isSavedOnPause) {
      saveTimer.current = setTimeout(() => drafts.saveDraft(key), SAVE_DELAY_MS);
    }
  }

  const finish = useCallback((): void => {
    clearTimeout(saveTimer.current);
    // If the trial has just ended, the draft waits: leaving must not open the paywall.
    if (subscription.isEntitled()) {
      void drafts.finishDraft(key);
    }
  }, [drafts, key, subscription]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appState.onBackground(finish);
      return () => {
        unsubscribe();
        finish();
      };
    }, [appState, finish]),
  );

  return { text, setText, finish };
}
