import { ObservableHint, observable } from '@legendapp/state';
import { selectSlideMatches } from '@/database/search';
import { selectTagSummaries } from '@/database/tags';
import type { AppStateStore } from '@/systems/app/appStateStore';
import type { ToastStore } from '@/systems/app/toastStore';
import type { AuthenticationStore } from '@/systems/lock/authenticationStore';
import type { LibraryWriter } from '@/systems/shows/libraryWriter';
import type { ShowListStore } from '@/systems/shows/showListStore';
import type { ShowSummary, SlideMatch, TagSummary } from '@/types/entities';
import { getTagKey } from '@/utils/tagName';
import { getSearchKey } from '@/utils/text';

export const MAX_SLIDE_MATCH_COUNT = 200;

export interface SearchResults {
  query: string;
  shows: readonly ShowSummary[];
  tags: readonly TagSummary[];
  slides: readonly SlideMatch[];
}

interface Dependencies {
  appState: AppStateStore;
  authentication: AuthenticationStore;
  showList: ShowListStore;
  toasts: ToastStore;
  writer: LibraryWriter;
}

/** Searches titles, captions and tags. Locked shows match by title only, unless included. */
export function createSearchStore(dependencies: Dependencies) {
  const { appState, authentication, showList, toasts, writer } = dependencies;
  const includesLocked$ = observable(false);
  const current$ = observable(
    ObservableHint.opaque<{ results: SearchResults | null }>({ results: null }),
  );
  /** Null while no search is open. */
  const query$ = observable<string | null>(null);
  /** Counting tags reads every tagged slide, so it is done once and not for each keystroke. */
  let cachedTags: readonly TagSummary[] | null = null;
  let searchedShowIds: readonly string[] = [];
  let hasIncludedLocked = false;
  let requestCount = 0;

  function setResults(results: SearchResults | null): void {
    current$.set(ObservableHint.opaque({ results }));
  }

  function getSearchableShowIds(): string[] {
    return showList
      .getShows()
      .filter(({ isLocked }) => !isLocked || includesLocked$.peek())
      .map(({ id }) => id);
  }

  async function setQuery(query: string): Promise<void> {
    query$.set(query);
    requestCount += 1;
    const requestNumber = requestCount;
    const words = getSearchKey(query).split(' ').filter(Boolean);

    await toasts.runOrShowError("Couldn't search your shows", () =>
      writer.runExclusive(async (sql) => {
        if (requestNumber !== requestCount) {
          return;
        }
        const showIds = getSearchableShowIds();
        const allTags = cachedTags ?? (await selectTagSummaries(sql, showIds));
        const slides =
          words.length > 0
            ? await selectSlideMatches(sql, showIds, words, MAX_SLIDE_MATCH_COUNT)
            : [];
        if (requestNumber !== requestCount) {
          return;
        }
        cachedTags = allTags;
        searchedShowIds = showIds;
        const tagKeys = words.map(getTagKey);
        const tags = allTags.filter(({ name }) => containsAll(getTagKey(name), tagKeys));
        const shows = showList
          .getShows()
          .filter(({ title }) => words.length > 0 && containsAll(getSearchKey(title), words));
        setResults({ query, shows, tags, slides });
      }),
    );
  }

  async function restartSearch(): Promise<void> {
    requestCount += 1;
    cachedTags = null;
    const searchableIds = new Set(getSearchableShowIds());
    // Results from a show that has just been locked cannot wait for their replacement.
    if (!searchedShowIds.every((showId) => searchableIds.has(showId))) {
      setResults(null);
    }
    const query = query$.peek();
    if (query !== null) {
      await setQuery(query);
    }
  }

  async function setIncludesLocked(includesLocked: boolean): Promise<void> {
    if (!includesLocked || (await authentication.authenticate('Search locked shows'))) {
      includesLocked$.set(includesLocked && query$.peek() !== null);
      hasIncludedLocked ||= includesLocked$.peek();
      await restartSearch();
    }
  }

  function closeSearch(): void {
    query$.set(null);
    hasIncludedLocked = false;
    setResults(null);
    void setIncludesLocked(false);
  }

  showList.onChange(() => {
    if (query$.peek() !== null) {
      void restartSearch();
    }
  });
  appState.onBackground(() => {
    if (hasIncludedLocked) {
      // The query can be a tag of a locked show.
      query$.set('');
      setResults(null);
      hasIncludedLocked = false;
      void setIncludesLocked(false);
    }
  });

  return {
    includesLocked$,
    getResults: (): SearchResults | null => current$.get().results,
    query$,
    setQuery,
    setIncludesLocked,
    closeSearch,
  };
}

function containsAll(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}
