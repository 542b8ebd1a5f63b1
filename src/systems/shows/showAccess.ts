import { selectSlidesOfShow } from '@/database/slideQueries';
import { selectTagSummaries } from '@/database/tags';
import type { AppStateStore } from '@/systems/app/appStateStore';
import type { ToastStore } from '@/systems/app/toastStore';
import type { AuthenticationStore } from '@/systems/lock/authenticationStore';
import type { LibraryWriter } from './libraryWriter';
import type { OpenShowStore } from './openShowStore';
import type { ShowListStore } from './showListStore';
import type { SlideRemoval } from './slideRemoval';

interface Dependencies {
  appState: AppStateStore;
  authentication: AuthenticationStore;
  openShow: OpenShowStore;
  removal: SlideRemoval;
  showList: ShowListStore;
  toasts: ToastStore;
  writer: LibraryWriter;
}

export type ShowAccess = ReturnType<typeof createShowAccess>;

/** Decides which shows' content may be read. Access to a locked show lasts while it is open. */
export function createShowAccess(dependencies: Dependencies) {
  const { appState, authentication, openShow, removal, showList, toasts, writer } = dependencies;
  let backgroundCount = 0;
  appState.onBackground(() => {
    backgroundCount += 1;
  });

  function isShowAccessible(showId: string): boolean {
    return showId === openShow.getShowId() || showList.getShow(showId)?.isLocked === false;
  }

  async function authorizeShow(showId: string, promptMessage: string): Promise<boolean> {
    return isShowAccessible(showId) || authentication.authenticate(promptMessage);
  }

  function closeShow(): void {
    removal.commitPendingRemoval();
    if (openShow.getShow()?.isLocked) {
      // A toast can quote one of the show's tags.
      toasts.dismissToast();
    }
    openShow.unloadSlides();
  }

  /** Makes `showId` the open show. Resolves false if authentication or reading fails. */
  async function loadShow(showId: string): Promise<boolean> {
    removal.commitPendingRemoval();
    if (showId === openShow.getShowId()) {
      return true;
    }
    const needsAuthentication = !isShowAccessible(showId);
    if (!showList.getShow(showId) || !(await authorizeShow(showId, 'Open this show'))) {
      return false;
    }
    const initialBackgroundCount = backgroundCount;

    const isLoaded = await toasts.runOrShowError("Couldn't open that show", () =>
      writer.runExclusive(async (sql) => {
        const slides = await selectSlidesOfShow(sql, showId);
        // The show can have been locked or deleted, or the app left, while the read was queued.
        const isAuthenticated = needsAuthentication && backgroundCount === initialBackgroundCount;
        if (!showList.getShow(showId) || !(isAuthenticated || isShowAccessible(showId))) {
          return false;
        }
        openShow.loadSlides(showId, slides);
        return true;
      }),
    );
    return isLoaded ?? false;
  }

  /** Tag names for suggestions and recognizer hints, most used first. Empty if reading fails. */
  async function getAccessibleTagNames(): Promise<string[]> {
    const tags = await writer
      .runExclusive((sql) =>
        selectTagSummaries(sql, showList.getShowIds().filter(isShowAccessible)),
      )
      .catch(() => []);
    return tags.map(({ name }) => name);
  }

  return { isShowAccessible, authorizeShow, loadShow, closeShow, getAccessibleTagNames };
}
