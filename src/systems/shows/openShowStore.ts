import { ObservableHint, observable } from '@legendapp/state';
import type { ShowSummary, Slide } from '@/types/entities';
import type { ShowListStore } from './showListStore';

interface ShowContent {
  showId: string | null;
  storedSlideIds: readonly string[];
  /** Slides that the user removed and whose deletion has not been committed. */
  hiddenSlideIds: ReadonlySet<string>;
  visibleSlideIds: readonly string[];
  slidesById: ReadonlyMap<string, Slide>;
}

const NO_CONTENT: ShowContent = {
  showId: null,
  storedSlideIds: [],
  hiddenSlideIds: new Set(),
  visibleSlideIds: [],
  slidesById: new Map(),
};

export type OpenShowStore = ReturnType<typeof createOpenShowStore>;

/**
 * The slides of the one show that the editors and the player display, as an immutable snapshot in
 * which unchanged values keep their identity. No other show's slides are in memory.
 */
export function createOpenShowStore(showList: ShowListStore) {
  const content$ = observable(ObservableHint.opaque({ ...NO_CONTENT }));

  function updateContent(changes: Partial<ShowContent>): void {
    const content = { ...content$.peek(), ...changes };
    if (changes.storedSlideIds || changes.hiddenSlideIds) {
      content.visibleSlideIds = content.storedSlideIds.filter(
        (slideId) => !content.hiddenSlideIds.has(slideId),
      );
    }
    content$.set(ObservableHint.opaque(content));
  }

  function loadSlides(showId: string, slides: readonly Slide[]): void {
    updateContent({
      showId,
      storedSlideIds: slides.map(({ id }) => id),
      slidesById: new Map(slides.map((slide) => [slide.id, slide])),
    });
  }

  /** `slideOrder` is given only if slides were added, deleted or moved. */
  function replaceSlides(slides: readonly Slide[], slideOrder: readonly string[] | null): void {
    const slidesById = new Map(content$.peek().slidesById);
    for (const slide of slides) {
      slidesById.set(slide.id, slide);
    }
    if (!slideOrder) {
      updateContent({ slidesById });
      return;
    }
    const remainingIds = new Set(slideOrder);
    for (const slideId of content$.peek().storedSlideIds) {
      if (!remainingIds.has(slideId)) {
        slidesById.delete(slideId);
      }
    }
    updateContent({ slidesById, storedSlideIds: slideOrder });
  }

  function setSlidesHidden(slideIds: readonly string[], isHidden: boolean): void {
    const hiddenSlideIds = new Set(content$.peek().hiddenSlideIds);
    for (const slideId of slideIds) {
      if (isHidden) {
        hiddenSlideIds.add(slideId);
      } else {
        hiddenSlideIds.delete(slideId);
      }
    }
    updateContent({ hiddenSlideIds });
  }

  function getShow(): ShowSummary | undefined {
    const { showId } = content$.get();
    return showId === null ? undefined : showList.getShow(showId);
  }

  /** Returns a new array on each call, so a selector should reduce it to a primitive. */
  function getSlides(): Slide[] {
    const { visibleSlideIds, slidesById } = content$.get();
    return visibleSlideIds.flatMap((slideId) => slidesById.get(slideId) ?? []);
  }

  return {
    getShowId: (): string | null => content$.get().showId,
    getShow,
    getSlideIds: (): readonly string[] => content$.get().visibleSlideIds,
    getSlide: (slideId: string): Slide | undefined => content$.get().slidesById.get(slideId),
    getSlides,
    loadSlides,
    replaceSlides,
    setSlidesHidden,
    unloadSlides: (): void => updateContent(NO_CONTENT),
  };
}
