import { ObservableHint, observable } from '@legendapp/state';
import type { ShowSummary } from '@/types/entities';
import { areArraysEqual } from '@/utils/arrays';

interface ShowList {
  /** Most recently edited first. */
  showIds: readonly string[];
  showsById: ReadonlyMap<string, ShowSummary>;
}

export type ShowListStore = ReturnType<typeof createShowListStore>;

/**
 * The summaries of all shows, as an immutable snapshot in which unchanged values keep their
 * identity. A `useValue` selector over these getters re-renders only when its own result changes.
 */
export function createShowListStore(initialShows: readonly ShowSummary[]) {
  const list$ = observable(
    ObservableHint.opaque<ShowList>({
      showIds: initialShows.map(({ id }) => id),
      showsById: new Map(initialShows.map((show) => [show.id, show])),
    }),
  );

  /** Replaces the summaries of `showIds`. An identifier without a summary is a deleted show. */
  function replaceShows(showIds: readonly string[], shows: readonly ShowSummary[]): void {
    if (showIds.length === 0) {
      return;
    }
    const previous = list$.peek();
    const showsById = new Map(previous.showsById);
    for (const showId of showIds) {
      showsById.delete(showId);
    }
    for (const show of shows) {
      showsById.set(show.id, show);
    }
    const editedIds = shows
      .filter(({ id, updatedAt }) => updatedAt !== previous.showsById.get(id)?.updatedAt)
      .map(({ id }) => id);
    const sortedIds = editedIds.concat(
      previous.showIds.filter((showId) => showsById.has(showId) && !editedIds.includes(showId)),
    );
    const isSameOrder = areArraysEqual(sortedIds, previous.showIds);
    list$.set(
      ObservableHint.opaque({ showIds: isSameOrder ? previous.showIds : sortedIds, showsById }),
    );
  }

  function getShows(): ShowSummary[] {
    const { showIds, showsById } = list$.get();
    return showIds.flatMap((showId) => showsById.get(showId) ?? []);
  }

  return {
    getShowIds: (): readonly string[] => list$.get().showIds,
    getShow: (showId: string): ShowSummary | undefined => list$.get().showsById.get(showId),
    getShows,
    onChange: (listener: () => void) => list$.onChange(listener),
    replaceShows,
  };
}
