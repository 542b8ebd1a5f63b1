import type { OpenShowStore } from '@/systems/shows/openShowStore';
import type { Slide } from '@/types/entities';

function shuffleItems<Item>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Decides which of the open show's slides play, and in what order. */
export function createSlideQueue(openShow: OpenShowStore) {
  const skippedSlideIds = new Set<string>();
  let shuffledSlideIds: readonly string[] = [];

  function isPlayable({ id, photoStatus }: Slide): boolean {
    // A pending photo is still being copied, which the player treats as a slow decode.
    return (photoStatus === 'ready' || photoStatus === 'pending') && !skippedSlideIds.has(id);
  }

  /** Slides that an import adds after the shuffle follow the shuffled ones. */
  function getOrderedSlideIds(): string[] {
    return [...new Set([...shuffledSlideIds, ...openShow.getSlideIds()])];
  }

  function getSlides(): Slide[] {
    return getOrderedSlideIds()
      .flatMap((slideId) => openShow.getSlide(slideId) ?? [])
      .filter(isPlayable);
  }

  /** A shuffled order begins with `firstSlideId`, so that every other slide still follows it. */
  function resetOrder(isShuffled: boolean, firstSlideId?: string): void {
    const slideIds = openShow.getSlideIds();
    shuffledSlideIds = isShuffled
      ? [
          ...slideIds.filter((slideId) => slideId === firstSlideId),
          ...shuffleItems(slideIds.filter((slideId) => slideId !== firstSlideId)),
        ]
      : [];
  }

  /** The index in `getSlides()` of the first playable slide from `slideId` on, or else 0. */
  function findStartIndex(slideId: string | undefined): number {
    const slideIds = getOrderedSlideIds();
    const earlierIds = new Set(slideIds.slice(0, Math.max(slideIds.indexOf(slideId ?? ''), 0)));
    return Math.max(
      getSlides().findIndex(({ id }) => !earlierIds.has(id)),
      0,
    );
  }

  return {
    getSlides,
    resetOrder,
    findStartIndex,
    skipSlide: (slideId: string): void => void skippedSlideIds.add(slideId),
  };
}
