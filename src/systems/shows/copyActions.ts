import {
  type CopySource,
  selectSourcesById,
  selectSourcesByTag,
  selectSourcesOfShow,
} from '@/database/slideCopies';
import { selectMatchingTag } from '@/database/tags';
import type { ShowSummary } from '@/types/entities';
import { createId } from '@/utils/createId';
import { getTagKey } from '@/utils/tagName';
import { UserFacingError } from '@/utils/UserFacingError';
import type { ActionRunner } from './actionRunner';
import type { LibraryWriter } from './libraryWriter';
import type { ShowAccess } from './showAccess';
import type { ShowListStore } from './showListStore';
import { assertSlideCount, getDefaultTitle, getDuplicateTitle, parseTagName } from './showRules';
import type { SlideCopier } from './slideCopier';

interface Dependencies {
  actions: ActionRunner;
  copier: SlideCopier;
  showAccess: ShowAccess;
  showList: ShowListStore;
  writer: LibraryWriter;
}

function keepFirstOfEachPhoto(sources: readonly CopySource[]): CopySource[] {
  const sourcesByAssetId = new Map<string, CopySource>();
  for (const source of sources) {
    if (!sourcesByAssetId.has(source.photoAssetId)) {
      sourcesByAssetId.set(source.photoAssetId, source);
    }
  }
  return Array.from(sourcesByAssetId.values());
}

/** Duplicate, copy and group. A slide of a locked show never ends up in an unlocked one. */
export function createCopyActions({ actions, copier, showAccess, showList, writer }: Dependencies) {
  function requireShow(showId: string): ShowSummary {
    const show = showList.getShow(showId);
    if (!show) {
      throw new Error(`requireShow: showId ${showId} does not exist`);
    }
    return show;
  }

  function hasLockedSource(sources: readonly CopySource[]): boolean {
    return sources.some(({ showId }) => requireShow(showId).isLocked);
  }

  /** Resolves to the new show. */
  function duplicateShow(sourceShowId: string): Promise<ShowSummary | null> {
    return actions.runPaidAction("Couldn't duplicate that show", async () => {
      if (!(await showAccess.authorizeShow(sourceShowId, 'Duplicate this show'))) {
        return null;
      }
      return writer.runExclusive(async (sql, commit) => {
        const { title, isLocked, coverSlideId } = requireShow(sourceShowId);
        const showId = createId();
        await copier.copySlides(commit, {
          sources: await selectSourcesOfShow(sql, sourceShowId),
          showId,
          newShow: { title: getDuplicateTitle(title), isLocked, coverSlideId, sourceTag: null },
          includesTags: true,
        });
        return requireShow(showId);
      });
    });
  }

  /** Resolves to the identifier of the new slide, which follows the original. */
  function duplicateSlide(slideId: string): Promise<string | null> {
    return actions.runPaidAction("Couldn't duplicate that slide", () =>
      writer.runExclusive(async (sql, commit) => {
        const [source] = await selectSourcesById(sql, [slideId]);
        if (!source) {
          throw new Error(`duplicateSlide: slideId ${slideId} does not exist`);
        }
        assertSlideCount(requireShow(source.showId).slideCount + 1);
        const [copyId] = await copier.copySlides(commit, {
          sources: [source],
          showId: source.showId,
          afterSlideId: slideId,
          includesTags: true,
        });
        return copyId ?? null;
      }),
    );
  }

  /** Resolves to the target show. A null `targetShowId` creates one. */
  function copySlidesToShow(
    slideIds: readonly string[],
    targetShowId: string | null,
  ): Promise<ShowSummary | null> {
    return actions.runPaidAction("Couldn't copy those slides", async () => {
      if (targetShowId && !(await showAccess.authorizeShow(targetShowId, 'Add to this show'))) {
        return null;
      }
      return writer.runExclusive(async (sql, commit) => {
        const sources = await selectSourcesById(sql, slideIds);
        const isLocked = hasLockedSource(sources);
        const target = targetShowId ? requireShow(targetShowId) : null;
        if (isLocked && target && !target.isLocked) {
          throw new UserFacingError('Slides of a locked show can only go into a locked show');
        }
        assertSlideCount((target?.slideCount ?? 0) + sources.length);
        const showId = target?.id ?? createId();
        const newShow = { title: getDefaultTitle(), isLocked, coverSlideId: null, sourceTag: null };
        await copier.copySlides(commit, {
          sources,
          showId,
          newShow: target ? undefined : newShow,
          includesTags: true,
        });
        return requireShow(showId);
      });
    });
  }

  /** Resolves to the new show. It never prompts, so that it works hands-free. */
  function groupByTag(input: string): Promise<ShowSummary | null> {
    return actions.runPaidAction("Couldn't create that show", () =>
      writer.runExclusive(async (sql, commit) => {
        const name = parseTagName(input);
        const title = (await selectMatchingTag(sql, name, null))?.name ?? name;
        const sources = keepFirstOfEachPhoto(await selectSourcesByTag(sql, getTagKey(name)));
        if (sources.length === 0) {
          throw new UserFacingError(`No slides tagged '${name}'`);
        }
        assertSlideCount(sources.length);
        const showId = createId();
        const isLocked = hasLockedSource(sources);
        await copier.copySlides(commit, {
          sources,
          showId,
          newShow: { title, isLocked, coverSlideId: null, sourceTag: title },
          includesTags: false,
        });
        return requireShow(showId);
      }),
    );
  }

  return { duplicateShow, duplicateSlide, copySlidesToShow, groupByTag };
}
