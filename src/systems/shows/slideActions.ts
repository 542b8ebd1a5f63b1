import { replaceNarration } from '@/database/narrations';
import { touchShowsOfSlides, updateShowCover } from '@/database/shows';
import { selectSlideOrder } from '@/database/slideQueries';
import { updateSlideCaption, updateSlideDurations, updateSlideOrder } from '@/database/slideWrites';
import { deleteSlideTag, insertSlideTags } from '@/database/tags';
import { MAX_CAPTION_LENGTH, type Narration } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';
import { moveItems } from '@/utils/arrays';
import { clampDurationSec } from '@/utils/duration';
import { getNarrationFile } from '@/utils/narrationFiles';
import { truncateCodePoints } from '@/utils/text';
import type { ActionRunner } from './actionRunner';
import type { LibraryWrite, LibraryWriter } from './libraryWriter';
import { parseTagName } from './showRules';

/** Each action resolves to true once it is committed, whatever the number of slides. */
export function createSlideActions(actions: ActionRunner, writer: LibraryWriter) {
  async function commit(write: LibraryWrite): Promise<true> {
    await writer.commit(write);
    return true;
  }

  function editSlides(
    errorMessage: string,
    slideIds: readonly string[],
    write: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<true | null> {
    return actions.runPaidAction(errorMessage, () =>
      commit(async (transaction) => {
        await write(transaction);
        return { showIds: await touchShowsOfSlides(transaction, slideIds), slideIds };
      }),
    );
  }

  function setCaption(slideId: string, caption: string): Promise<true | null> {
    return editSlides("Couldn't save that caption", [slideId], (transaction) =>
      updateSlideCaption(transaction, slideId, truncateCodePoints(caption, MAX_CAPTION_LENGTH)),
    );
  }

  function setDuration(slideIds: readonly string[], durationSec: number): Promise<true | null> {
    return editSlides("Couldn't save that duration", slideIds, (transaction) =>
      updateSlideDurations(transaction, slideIds, clampDurationSec(durationSec)),
    );
  }

  /** `input` is the name as typed or spoken. A slide that has the tag keeps it once. */
  function addTag(slideIds: readonly string[], input: string): Promise<true | null> {
    return editSlides("Couldn't add that tag", slideIds, (transaction) =>
      insertSlideTags(transaction, slideIds, parseTagName(input)),
    );
  }

  function removeTag(slideId: string, name: string): Promise<true | null> {
    return editSlides("Couldn't remove that tag", [slideId], (transaction) =>
      deleteSlideTag(transaction, slideId, name),
    );
  }

  function setCover(slideId: string): Promise<true | null> {
    return editSlides("Couldn't change the cover", [slideId], (transaction) =>
      updateShowCover(transaction, slideId),
    );
  }

  /** The first moved slide lands at `toIndex`; an index past the end moves them to the end. */
  function moveSlides(slideIds: readonly string[], toIndex: number): Promise<true | null> {
    const errorMessage = `Couldn't move ${slideIds.length === 1 ? 'that slide' : 'those slides'}`;
    return actions.runPaidAction(errorMessage, () =>
      commit(async (transaction) => {
        const showIds = await touchShowsOfSlides(transaction, slideIds);
        for (const showId of showIds) {
          const slideOrder = await selectSlideOrder(transaction, showId);
          await updateSlideOrder(transaction, showId, moveItems(slideOrder, slideIds, toIndex));
        }
        return { showIds, hasNewOrder: true };
      }),
    );
  }

  /**
   * Replaces the slide's narration with a reserved, finished file, or with none. It needs no
   * entitlement, so that a recording that outlasts the trial is kept.
   */
  function setNarration(slideId: string, narration: Narration | null): Promise<true | null> {
    const errorMessage = `Couldn't ${narration ? 'save' : 'delete'} that narration`;
    return actions.runFreeAction(errorMessage, () =>
      commit(async (transaction) => {
        const releasedFiles = await replaceNarration(transaction, slideId, narration);
        return {
          showIds: await touchShowsOfSlides(transaction, [slideId]),
          slideIds: [slideId],
          claimedFiles: narration ? [getNarrationFile(narration.fileName)] : [],
          releasedFiles,
        };
      }),
    );
  }

  return { setCaption, setDuration, addTag, removeTag, setCover, moveSlides, setNarration };
}
