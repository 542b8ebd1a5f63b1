import { useValue } from '@legendapp/state/react';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ShowRow } from '@/components/ShowRow';
import { Touchable } from '@/components/Touchable';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import { MAX_SLIDE_MATCH_COUNT, type SearchResults } from '@/systems/search/searchStore';
import type { ShowSummary, SlideMatch, TagSummary } from '@/types/entities';
import { IncludeLockedSwitch } from './IncludeLockedSwitch';
import { SlideResultRow } from './SlideResultRow';
import { TagResultRow } from './TagResultRow';

type Result = ShowSummary | TagSummary | SlideMatch;

function getSections({ shows, tags, slides }: SearchResults) {
  const slidesTitle =
    slides.length < MAX_SLIDE_MATCH_COUNT ? 'Slides' : `First ${MAX_SLIDE_MATCH_COUNT} slides`;
  const sections: { key: string; data: readonly Result[] }[] = [
    { key: 'Shows', data: shows },
    { key: 'Tags', data: tags },
    { key: slidesTitle, data: slides },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

function getResultKey(result: Result): string {
  if ('slideId' in result) {
    return result.slideId;
  }
  return 'title' in result ? result.id : result.name;
}

function renderEmptyState(query: string): ReactElement {
  return query.trim() === '' ? (
    <EmptyState
      icon={Tags}
      message="Type to search titles and captions. Tags that you add to slides appear here."
      title="No tags yet"
    />
  ) : (
    <EmptyState
      icon={SearchX}
      message={`Nothing matches “${query.trim()}”. Try another word.`}
      title="No results"
    />
  );
}

export function SearchResultList() {
  const { search } = useStores();
  const { openEditor } = useShowNavigation();
  const { bottom } = useSafeAreaInsets();
  const results = useValue(search.getResults);

  function renderResult(result: Result): ReactElement {
    if ('slideId' in result) {
      return <SlideResultRow match={result} />;
    }
    if ('title' in result) {
      return (
        <Touchable label={`Open ${result.title}`} onPress={() => openEditor(result.id)}>
          <ShowRow show={result} />
        </Touchable>
      );
    }
    return <TagResultRow onSearch={search.setQuery} tag={result} />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <SectionList
        contentContainerStyle={{
          flexGrow: 1,
          width: '100%',
          maxWidth: 640,
          alignSelf: 'center',
          paddingBottom: bottom + 16,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={getResultKey}
        ListEmptyComponent={results ? renderEmptyState(results.query) : undefined}
        ListHeaderComponent={IncludeLockedSwitch}
        renderItem={({ item }) => renderResult(item)}
        renderSectionHeader={({ section }) => (
          <AppText
            className="px-4 pt-5 pb-1"
            role="heading"
            size="footnote"
            tone="muted"
            weight="medium"
          >
            {section.key}
          </AppText>
        )}
        sections={results ? getSections(results) : []}
        stickySectionHeadersEnabled={false}
        windowSize={5}
      />
    </KeyboardAvoidingView>
  );
}
