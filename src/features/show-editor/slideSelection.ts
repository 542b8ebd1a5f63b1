import { ObservableHint, observable } from '@legendapp/state';
import type { OpenShowStore } from '@/systems/shows/openShowStore';

export type SlideSelection = ReturnType<typeof createSlideSelection>;

/** The state of Select mode. Each row subscribes to its own membership, so a tap renders one row. */
export function createSlideSelection(openShow: OpenShowStore) {
  const isActive$ = observable(false);
  const selected$ = observable(ObservableHint.opaque({ slideIds: new Set<string>() }));

  function selectSlides(slideIds: Iterable<string>): void {
    selected$.set(ObservableHint.opaque({ slideIds: new Set(slideIds) }));
  }

  function isSelected(slideId: string): boolean {
    return selected$.get().slideIds.has(slideId);
  }

  /** In the show's order, without slides that were removed since. */
  function getSelectedIds(): string[] {
    const { slideIds } = selected$.get();
    return openShow.getSlideIds().filter((slideId) => slideIds.has(slideId));
  }

  function toggleSlide(slideId: string): void {
    const slideIds = new Set(selected$.peek().slideIds);
    if (!slideIds.delete(slideId)) {
      slideIds.add(slideId);
    }
    selectSlides(slideIds);
  }

  function endSelection(): void {
    isActive$.set(false);
    selectSlides([]);
  }

  return {
    isActive$,
    isSelected,
    getSelectedIds,
    selectSlides,
    toggleSlide,
    beginSelection: (): void => isActive$.set(true),
    endSelection,
  };
}
