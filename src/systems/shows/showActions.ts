import * as showRows from '@/database/shows';
import { selectSlideOrder } from '@/database/slideQueries';
import { deleteSlides } from '@/database/slideWrites';
import type { AuthenticationStore } from '@/systems/lock/authenticationStore';
import type { ActionRunner } from './actionRunner';
import type { LibraryWriter } from './libraryWriter';
import type { ShowAccess } from './showAccess';
import { normalizeTitle } from './showRules';

interface Dependencies {
  actions: ActionRunner;
  authentication: AuthenticationStore;
  showAccess: ShowAccess;
  writer: LibraryWriter;
}

/** Each action resolves to true if it took effect. */
export function createShowActions({ actions, authentication, showAccess, writer }: Dependencies) {
  /** A blank title changes nothing. */
  function renameShow(showId: string, input: string): Promise<boolean | null> {
    // Access is decided now: a draft is also saved as its editor closes, which ends the access.
    const isAccessible = showAccess.isShowAccessible(showId);
    return actions.runPaidAction("Couldn't rename that show", async () => {
      const title = normalizeTitle(input);
      if (
        title === '' ||
        !(isAccessible || (await authentication.authenticate('Rename this show')))
      ) {
        return false;
      }
      await writer.commit(async (transaction) => {
        await showRows.updateShowTitle(transaction, showId, title);
        return { showIds: [showId] };
      });
      return true;
    });
  }

  /** Unlocking needs fresh authentication, even inside the open show. */
  function setShowLocked(showId: string, isLocked: boolean): Promise<boolean | null> {
    return actions.runFreeAction(`Couldn't ${isLocked ? 'lock' : 'unlock'} that show`, async () => {
      if (isLocked) {
        await authentication.assertPasscode();
      } else if (!(await authentication.authenticate('Unlock this show'))) {
        return false;
      }
      await writer.commit(async (transaction) => {
        await showRows.updateShowLock(transaction, showId, isLocked);
        return { showIds: [showId] };
      });
      return true;
    });
  }

  function deleteShow(showId: string): Promise<boolean | null> {
    return actions.runFreeAction("Couldn't delete that show", async () => {
      if (!(await showAccess.authorizeShow(showId, 'Delete this show'))) {
        return false;
      }
      await writer.commit(async (transaction) => {
        const slideIds = await selectSlideOrder(transaction, showId);
        const releasedFiles = await deleteSlides(transaction, slideIds);
        await showRows.deleteShow(transaction, showId);
        return { showIds: [showId], releasedFiles, hasNewOrder: true, hasPhotoChanges: true };
      });
      return true;
    });
  }

  return { renameShow, setShowLocked, deleteShow };
}
