import { touchShowsOfSlides } from '@/database/shows';
import { deleteSlides, repairShow } from '@/database/slideWrites';
import type { Toast, ToastStore } from '@/systems/app/toastStore';
import { formatCount } from '@/utils/format';
import type { LibraryWriter } from './libraryWriter';
import type { OpenShowStore } from './openShowStore';

export type SlideRemoval = ReturnType<typeof createSlideRemoval>;

/** Removed slides are only hidden while Undo is on offer, so Undo has nothing to restore. */
export function createSlideRemoval(
  writer: LibraryWriter,
  openShow: OpenShowStore,
  toasts: ToastStore,
) {
  let undoToast: Toast | null = null;

  async function commitRemoval(slideIds: readonly string[]): Promise<void> {
    const errorMessage = `Couldn't remove ${slideIds.length === 1 ? 'that slide' : 'those slides'}`;
    await toasts.runOrShowError(errorMessage, () =>
      writer.commit(async (transaction) => {
        const showIds = await touchShowsOfSlides(transaction, slideIds);
        const releasedFiles = await deleteSlides(transaction, slideIds);
        for (const showId of showIds) {
          await repairShow(transaction, showId);
        }
        return { showIds, releasedFiles, hasNewOrder: true, hasPhotoChanges: true };
      }),
    );
    openShow.setSlidesHidden(slideIds, false);
  }

  function removeSlides(slideIds: readonly string[]): void {
    const visibleIds = new Set(openShow.getSlideIds());
    const removedIds = slideIds.filter((slideId) => visibleIds.has(slideId));
    if (removedIds.length === 0) {
      return;
    }
    openShow.setSlidesHidden(removedIds, true);
    undoToast = {
      message: `${removedIds.length === 1 ? 'Slide' : formatCount(removedIds.length, 'slide')} removed`,
      action: { label: 'Undo', run: () => openShow.setSlidesHidden(removedIds, false) },
      onExpire: () => commitRemoval(removedIds),
    };
    toasts.showToast(undoToast);
  }

  /** Ends the Undo offer. The deletion is queued ahead of any write that follows. */
  function commitPendingRemoval(): void {
    if (undoToast && toasts.getToast() === undoToast) {
      toasts.dismissToast();
    }
  }

  return { removeSlides, commitPendingRemoval };
}
